import type { Kysely, Selectable } from 'kysely';
import type { AccountTables } from './tables/accounts';
import type { Flag } from './tables/columns';
import type { ContainerTables } from './tables/containers';
import type { CustomerTables } from './tables/customers';
import type { ImportTables } from './tables/imports';
import type { OrderTables } from './tables/orders';
import type { ReportTables } from './tables/reports';

export type Tables = AccountTables &
  CustomerTables &
  ContainerTables &
  OrderTables &
  ReportTables &
  ImportTables;

export type Db = Kysely<Tables>;

export type Row<Table extends keyof Tables> = Selectable<Tables[Table]>;

export function flag(value: boolean): Flag {
  return value ? 1 : 0;
}

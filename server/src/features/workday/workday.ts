import {
  historyStart,
  type AssignedOrder,
  type ReportStatus,
  type StockGroup,
  type Workday,
  type WorkdayParts,
  type WorkdayQuery,
} from '@dispatch/domain';
import { sql } from 'kysely';
import { hash } from 'node:crypto';
import { today, type Scope } from '../../services/scope';
import { identityOf } from '../accounts/sessions';
import { inStatuses } from '../orders/list-key';
import { listOrders } from '../orders/order-list';
import { awaitedPhotoIds, decisions, jobsDoneLate, knownActionIds } from '../reports/phone-records';

const TAG_LENGTH = 16;

/** Leaves out each part that the phone has as it is now. */
export async function readWorkday(scope: Scope, { have, only }: WorkdayQuery): Promise<Workday> {
  const parts: WorkdayParts = {
    stock: await readStock(scope),
    ...(!only && { jobs: await readJobs(scope), reports: await readReportStatus(scope) }),
  };
  const tags: Workday['tags'] = {};
  for (const name of Object.keys(parts) as (keyof WorkdayParts)[]) {
    const tag = hash('sha256', name + JSON.stringify(parts[name]), 'base64url').slice(
      0,
      TAG_LENGTH,
    );
    if (have.split(',').includes(tag)) delete parts[name];
    tags[name] = tag;
  }
  return { ...identityOf(scope), ...parts, tags };
}

async function readJobs(scope: Scope): Promise<AssignedOrder[]> {
  const { items } = await listOrders(scope, {});
  // An order reaches a driver only once it is scheduled, and the reply's schema holds us to that.
  return [...items, ...(await jobsDoneLate(scope))] as AssignedOrder[];
}

async function readReportStatus(scope: Scope): Promise<ReportStatus> {
  return {
    known_ids: await knownActionIds(scope),
    awaited_photo_ids: await awaitedPhotoIds(scope),
    decisions: await decisions(scope),
  };
}

/** A driver learns which containers stand at their own sites, and of the rest only that they are out. */
async function readStock(scope: Scope): Promise<StockGroup[]> {
  const { db, user, company } = scope;
  const unfinished = await db
    .selectFrom('orders')
    .select('site_id')
    .where('company_id', '=', company.id)
    .where('driver_id', '=', user.id)
    .where('date', '>=', historyStart(today(scope)))
    .where(inStatuses('assigned', 'in_progress'))
    .execute();
  const ownSites = unfinished.map(({ site_id }) => site_id);
  const containers = db
    .selectFrom('containers')
    .select(['number', 'type_id', 'state'])
    .select((eb) =>
      eb
        .case()
        .when(ownSites.length > 0 ? eb('current_site_id', 'in', ownSites) : eb.lit(false))
        .then(eb.ref('current_site_id'))
        .end()
        .as('site_id'),
    )
    .where('company_id', '=', company.id);
  // A number is one line of text, so a line break can separate them.
  const alike = db
    .selectFrom(containers.as('stock'))
    .select(['type_id', 'state', 'site_id', sql<string>`string_agg(number, '\n')`.as('numbers')])
    .groupBy(['type_id', 'state', 'site_id']);
  const groups = await db
    .selectFrom(alike.as('alike'))
    .innerJoin('container_types', 'container_types.id', 'alike.type_id')
    .select(['type_id', 'name as type_name', 'state', 'site_id', 'numbers'])
    .orderBy('type_id')
    .orderBy('state')
    .orderBy('site_id')
    .execute();
  return groups.map((group) => ({ ...group, numbers: group.numbers.split('\n').sort() }));
}

import type { MigrationSteps } from './steps';

export const spreadsheets: MigrationSteps = ({ text }) => [
  `create table unfinished_imports (
    company_id ${text} not null references companies, kind ${text} not null,
    file_name text not null, total_rows integer not null, stored_rows integer not null,
    updated_at text not null, primary key (company_id, kind))`,
];

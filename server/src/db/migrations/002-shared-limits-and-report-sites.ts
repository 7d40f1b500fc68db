import type { ColumnTypes } from './column-types';

export const sharedLimitsAndReportSites = ({ text }: ColumnTypes): string[] => [
  `create table request_counts (
    key_hash ${text} primary key, count integer not null, expires_at ${text} not null)`,
  `alter table reports add column site_address text`,
  // Without these, deleting a site, a container or a type reads a whole table to check its keys.
  `create index container_moves_by_site on container_moves (site_id)`,
  `create index photos_by_container on photos (container_id)`,
  `create index orders_by_container_type on orders (container_type_id)`,
];

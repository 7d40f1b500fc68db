import type { MigrationSteps } from './steps';

export const accountsAndUploads: MigrationSteps = () => [
  `alter table invitations add column state text not null default 'sent'`,
  `alter table invitations add column mail_error text`,
  // Former users who were invited again. Whoever holds that link would get their account.
  `update users set status = 'deactivated' where status = 'invited' and last_seen_at is not null`,
];

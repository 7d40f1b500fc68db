import type { DeviceToken, InvitationState, Role, UserStatus } from '@dispatch/domain';
import type { Generated } from 'kysely';

export interface AccountTables {
  secrets: { name: string; value: string };
  companies: {
    id: string;
    name: string;
    time_zone: string;
    created_at: string;
    /** Counts the company's writes. Raising it takes the company's write lock. */
    revision: Generated<number>;
    last_order_number: Generated<number>;
  };
  users: {
    id: string;
    company_id: string;
    auth_subject: string;
    email: string;
    name: string;
    phone: string | null;
    role: Role;
    status: UserStatus;
    password_hash: string | null;
    created_at: string;
    last_seen_at: string | null;
    /** The company's revision at this driver's latest job message. */
    job_revision: Generated<number>;
  };
  sessions: { id: string; user_id: string; token_hash: string; expires_at: string };
  setup_links: { token_hash: string; expires_at: string };
  magic_links: { token_hash: string; user_id: string; expires_at: string };
  invitations: {
    id: string;
    company_id: string;
    user_id: string;
    token_hash: string;
    expires_at: string;
    accepted_at: string | null;
    invited_by: string;
    /** As long as it is neither accepted nor expired. */
    state: Exclude<InvitationState, 'accepted' | 'expired'>;
    mail_error: string | null;
  };
  device_tokens: DeviceToken;
  /** How much of a rate limit is used up, and until when. */
  request_counts: { key_hash: string; count: number; expires_at: string };
}

import { HOUR, MINUTE, type User } from '@dispatch/domain';
import { useCompanyTime } from '../common/use-company-time';

/** Says when a user's phone last reached the server. Work assigned since then is not on it yet. */
export function useLastInTouch(): (user: User) => string {
  const { now, showInstant } = useCompanyTime();
  return ({ last_seen_at }) => {
    if (!last_seen_at) return 'Never in touch';
    const ago = now - Date.parse(last_seen_at);
    if (ago < 2 * MINUTE) return 'In touch just now';
    if (ago < HOUR) return `Last in touch ${Math.floor(ago / MINUTE)} min ago`;
    return `Last in touch ${showInstant(last_seen_at)}`;
  };
}

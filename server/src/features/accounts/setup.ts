import { DAY, isoTime, type Session, type SetupRequest } from '@dispatch/domain';
import { randomUUID } from 'node:crypto';
import type { Db } from '../../db/schema';
import { appLink } from '../../services/app-links';
import { Refusal } from '../../services/refusal';
import { hashToken, newSecretToken } from '../../services/secrets';
import type { Services } from '../../services/services';
import { addCommonTypes } from '../containers/container-types';
import { addAccount, requireFreeAddress } from './accounts';
import { openSession } from './sessions';

const SETUP_LINK_LIFETIME = DAY;

/** Only someone with a shell on the server can make this link, and it founds one company. */
export async function createSetupLink(db: Db, publicUrl: string, now: number): Promise<string> {
  const { token, token_hash } = newSecretToken();
  const expires_at = isoTime(now + SETUP_LINK_LIFETIME);
  await db.insertInto('setup_links').values({ token_hash, expires_at }).execute();
  return appLink(publicUrl, 'setup', token);
}

export function setUpCompany(services: Services, request: SetupRequest): Promise<Session> {
  const { token, company_name, time_zone, name, email, password } = request;
  const now = services.clock();
  return services.db.transaction().execute(async (db) => {
    const link = await db
      .deleteFrom('setup_links')
      .where('token_hash', '=', hashToken(token))
      .where('expires_at', '>', isoTime(now))
      .returning('token_hash')
      .executeTakeFirst();
    if (!link) {
      const message = 'This setup link is no longer valid. Run "container-dispatch setup-link".';
      throw new Refusal('expired', message);
    }
    await requireFreeAddress(db, email);

    const company_id = randomUUID();
    await db
      .insertInto('companies')
      .values({ id: company_id, name: company_name, time_zone, created_at: isoTime(now) })
      .execute();
    await addCommonTypes(db, company_id);
    const password_hash = await services.passwords.hash(password);
    const admin = await addAccount(
      db,
      { company_id, email, name, password_hash, role: 'admin', status: 'active' },
      now,
    );
    return openSession({ ...services, db }, admin.id);
  });
}

import { DAY, isoTime, type Session, type SetupRequest } from '@dispatch/domain';
import { randomUUID } from 'node:crypto';
import type { Db } from '../../db/schema';
import { appLink } from '../../services/app-links';
import { exists } from '../../services/records';
import { Refusal } from '../../services/refusal';
import { hashToken, newSecretToken } from '../../services/secrets';
import type { Services } from '../../services/services';
import { addCommonTypes } from '../containers/container-types';
import { addAccount, requireFreeAddress } from './accounts';
import { openSession } from './sessions';

const SETUP_LINK_LIFETIME = DAY;

const usedUp = (): Refusal =>
  new Refusal(
    'expired',
    'This setup link is no longer valid. If your company is set up, sign in. If not, run "container-dispatch setup-link".',
  );

/** Only someone with a shell on the server can make this link, and it founds one company. */
export async function createSetupLink(db: Db, publicUrl: string, now: number): Promise<string> {
  const { token, token_hash } = newSecretToken();
  const expires_at = isoTime(now + SETUP_LINK_LIFETIME);
  await db.insertInto('setup_links').values({ token_hash, expires_at }).execute();
  return appLink(publicUrl, 'setup', token);
}

export async function requireOpenSetupLink({ db, clock }: Services, token: string): Promise<void> {
  const links = db
    .selectFrom('setup_links')
    .select('token_hash')
    .where('token_hash', '=', hashToken(token))
    .where('expires_at', '>', isoTime(clock()));
  if (!(await exists(links))) throw usedUp();
}

export async function setUpCompany(services: Services, request: SetupRequest): Promise<Session> {
  const { token, company_name, time_zone, name, email, password } = request;
  await requireOpenSetupLink(services, token);
  const password_hash = await services.passwords.hash(password);
  const now = services.clock();
  return services.db.transaction().execute(async (db) => {
    const link = db.deleteFrom('setup_links').where('token_hash', '=', hashToken(token));
    if (!(await link.returning('token_hash').executeTakeFirst())) throw usedUp();
    await requireFreeAddress(db, email);

    const company_id = randomUUID();
    await db
      .insertInto('companies')
      .values({ id: company_id, name: company_name, time_zone, created_at: isoTime(now) })
      .execute();
    await addCommonTypes(db, company_id);
    const admin = await addAccount(
      db,
      { company_id, email, name, password_hash, role: 'admin', status: 'active' },
      now,
    );
    return openSession({ ...services, db }, admin.id);
  });
}

import {
  workChangedSince,
  type AttemptRequest,
  type CompletionRequest,
  type DeclaredPhoto,
  type Report,
  type ReportFlag,
} from '@dispatch/domain';
import type { Scope, Write } from '../../services/scope';
import { holdStamp } from '../../services/stamps';
import { requireAssignment, type OrderRow } from '../orders/order-views';
import {
  blankContent,
  readFacts,
  withNumbers,
  withPhotos,
  type KnownWork,
  type WithPhotos,
} from './report-content';

type Request = Omit<CompletionRequest, 'version'> & Pick<AttemptRequest, 'version'>;

/** What a phone sent, before it is known what becomes of it. */
export interface SentReport extends WithPhotos {
  /** The present address of the site that the phone showed. */
  presentAddress: string | null;
  startedAt: string;
}

export function heldPhotos(photos: DeclaredPhoto[], since: number, now: number): DeclaredPhoto[] {
  return photos.map((photo) => ({ ...photo, taken_at: holdStamp(photo.taken_at, since, now).at }));
}

/** Times are held between the driver's first assignment and now. A resent report keeps its own. */
export async function readSentReport(
  write: Write,
  order: OrderRow,
  kind: Report['kind'],
  request: Request,
): Promise<SentReport> {
  const { user, now } = write;
  const since = request.resent ? 0 : await requireAssignment(write, order.id);
  const { at, adjusted } = holdStamp(request.at, since, now);
  const facts = await readFacts(write, await shownWork(write, order, request));
  const content = {
    ...blankContent(facts, { kind, at, by_user: user.id, material: order.material }),
    completion_id: kind === 'completion' ? request.action_id : null,
    site_address: request.site_address ?? facts.site_address,
    weight_note: request.weight_note ?? null,
    problem: request.problem ?? null,
  };
  const numbered = await withNumbers(write, content, request);
  const photos = heldPhotos(request.photos, since, now);
  const sent = await withPhotos(write, order, numbered, photos, 'driver');

  const flags: ReportFlag[] = [];
  if (content.problem) flags.push({ reason: kind === 'attempt' ? 'not_done' : 'problem' });
  if (adjusted) flags.push({ reason: 'time_adjusted' });
  return {
    ...sent,
    flags: [...flags, ...sent.flags],
    presentAddress: facts.site_address,
    startedAt: holdStamp(request.started_at ?? at, since, now).at,
  };
}

/** An older phone does not say what it showed. Its version and address tell as much as can be known. */
async function shownWork(scope: Scope, order: OrderRow, request: Request): Promise<KnownWork> {
  const { version, site_address } = request;
  const assumed = version !== undefined && workChangedSince(version, order) ? undefined : order;
  const isSiteInDoubt = !request.site_id && (version === undefined || !assumed);
  const siteId = isSiteInDoubt && site_address ? await siteAt(scope, order, site_address) : null;
  return {
    site_id: request.site_id ?? siteId ?? assumed?.site_id ?? null,
    type: request.type ?? assumed?.type ?? null,
    container_type_id: request.container_type_id ?? assumed?.container_type_id ?? null,
  };
}

async function siteAt(
  { db, company }: Scope,
  order: OrderRow,
  address: string,
): Promise<string | undefined> {
  const sites = await db
    .selectFrom('sites')
    .select(['id', 'customer_id'])
    .where('company_id', '=', company.id)
    .where('address', '=', address)
    .execute();
  const site =
    sites.find(({ id }) => id === order.site_id) ??
    sites.find(({ customer_id }) => customer_id === order.customer_id) ??
    (sites.length === 1 ? sites[0] : undefined);
  return site?.id;
}

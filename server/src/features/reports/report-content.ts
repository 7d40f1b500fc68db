import {
  completionErrors,
  isOldPhoto,
  numbersMatch,
  orderTypeLabels,
  slotSchema,
  SLOTS_OF,
  type DeclaredPhoto,
  type FieldErrors,
  type Order,
  type OrderType,
  type ReportFlag,
  type SlotNumbers,
  type Work,
} from '@dispatch/domain';
import { findRecord } from '../../services/records';
import type { Scope, Write } from '../../services/scope';
import { findByNumber } from '../containers/containers';
import type { OrderRow } from '../orders/order-views';
import { declarePhotos } from '../photos/photos';
import type { ReportContent } from './report-log';

// The parts from which every kind of report is put together.

export type KnownWork = Pick<Order, keyof Work>;

type Facts = KnownWork &
  Pick<ReportContent, 'customer_id' | 'customer_name' | 'site_address' | 'container_type_name'>;

/** What the work is called today. A site or type that the company does not have becomes null. */
export async function readFacts(scope: Scope, work: KnownWork): Promise<Facts> {
  const site = await scope.db
    .selectFrom('sites')
    .innerJoin('customers', 'customers.id', 'sites.customer_id')
    .select(['sites.id', 'address', 'customer_id', 'name'])
    .where('sites.id', '=', work.site_id ?? '')
    .where('sites.company_id', '=', scope.company.id)
    .executeTakeFirst();
  const containerType = await findRecord(scope, 'container_types', work.container_type_id ?? '');
  return {
    type: work.type,
    site_id: site?.id ?? null,
    site_address: site?.address ?? null,
    customer_id: site?.customer_id ?? null,
    customer_name: site?.name ?? null,
    container_type_id: containerType?.id ?? null,
    container_type_name: containerType?.name ?? null,
  };
}

/** A report that stands and has no findings yet. */
export function blankContent(
  facts: Facts,
  given: Pick<ReportContent, 'kind' | 'by_user' | 'at' | 'material'>,
): ReportContent {
  return {
    ...facts,
    ...given,
    state: 'standing',
    refusal: null,
    completion_id: null,
    resent: false,
    by_office: false,
    corrected: [],
    placed_container_id: null,
    placed_number: null,
    collected_container_id: null,
    collected_number: null,
    weight_note: null,
    problem: null,
    photo_ids: [],
  };
}

export function workOf({ type, site_id, container_type_id }: KnownWork): Work | undefined {
  return type && site_id && container_type_id ? { type, site_id, container_type_id } : undefined;
}

/** Puts typed numbers into a report, and spells all of its numbers as the inventory does. */
export async function withNumbers(
  scope: Scope,
  content: ReportContent,
  typed: SlotNumbers,
): Promise<ReportContent> {
  const numbered = { ...content };
  for (const slot of slotSchema.options) {
    const given = typed[`${slot}_number`];
    const number = given === undefined ? content[`${slot}_number`] : given;
    const container = number ? await findByNumber(scope, number) : undefined;
    numbered[`${slot}_number`] = container?.number ?? number;
    numbered[`${slot}_container_id`] = container?.id ?? null;
  }
  // Two spellings of one new number are one container too.
  const { placed_number: placed, collected_number: collected } = numbered;
  const isEitherKnown = numbered.placed_container_id ?? numbered.collected_container_id;
  if (placed && collected && !isEitherKnown && numbersMatch(placed, collected)) {
    numbered.collected_number = placed;
  }
  return numbered;
}

export interface WithPhotos {
  content: ReportContent;
  flags: ReportFlag[];
  errors: FieldErrors;
}

/** Declares photos, adds them to a report, and judges whether they can show its work. */
export async function withPhotos(
  write: Write,
  order: OrderRow,
  content: ReportContent,
  declared: DeclaredPhoto[],
  by: 'driver' | 'office',
): Promise<WithPhotos> {
  const added = declared.filter(({ id }) => !content.photo_ids.includes(id));
  const { photos, knownIds, error } = await declarePhotos(write, order, added, by === 'office');
  const flags = await reuseFlags(write, content, knownIds);
  if (photos.some((photo) => isOldPhoto(photo, content.at))) flags.push({ reason: 'old_photo' });
  if (photos.some(({ missing, storage_path }) => missing && !storage_path)) {
    flags.push({ reason: 'photo_missing' });
  }
  return {
    content: { ...content, photo_ids: [...content.photo_ids, ...photos.map(({ id }) => id)] },
    flags,
    errors: error ? { photos: error } : {},
  };
}

async function reuseFlags(
  { db }: Scope,
  { kind, site_id, site_address }: ReportContent,
  photoIds: string[],
): Promise<ReportFlag[]> {
  if (kind !== 'completion' || photoIds.length === 0) return [];
  const earlier = await db
    .selectFrom('report_photos')
    .innerJoin('reports', 'reports.id', 'report_photos.report_id')
    .select(['site_id', 'site_address'])
    .where('photo_id', 'in', photoIds)
    .execute();
  const elsewhere = earlier.find((report) =>
    report.site_id
      ? report.site_id !== site_id
      : report.site_address !== null && report.site_address !== site_address,
  );
  return elsewhere ? [{ reason: 'photo_reused', from: elsewhere.site_address ?? undefined }] : [];
}

/** The rules of a completion, for `photos` of its photos. */
export function findingErrors(
  type: OrderType,
  content: ReportContent,
  photos: readonly unknown[] = content.photo_ids,
): FieldErrors {
  return completionErrors(type, { ...content, photos });
}

/** A number that is put right must be one that this type of order has. */
export function spareNumberErrors(type: OrderType, typed: SlotNumbers): FieldErrors {
  const errors: FieldErrors = {};
  for (const slot of slotSchema.options) {
    if (typed[`${slot}_number`] && !SLOTS_OF[type].includes(slot)) {
      errors[`${slot}_number`] = `${orderTypeLabels[type]} has no ${slot} container`;
    }
  }
  return errors;
}

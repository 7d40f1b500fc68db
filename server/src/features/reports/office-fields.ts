import {
  isEmpty,
  limits,
  NEEDED_TO_SCHEDULE,
  WORK_FIELDS,
  type FieldErrors,
  type RecordRequest,
} from '@dispatch/domain';
import { findRecord } from '../../services/records';
import { invalid } from '../../services/refusal';
import type { Scope, Write } from '../../services/scope';
import { holdStamp } from '../../services/stamps';
import type { OrderRow } from '../orders/order-views';
import {
  findingErrors,
  spareNumberErrors,
  withNumbers,
  withPhotos,
  type WithPhotos,
} from './report-content';
import type { ReportContent } from './report-log';
import { heldPhotos } from './sent-report';

/**
 * Lays the fields that the office gave over a report, under the rules of any completion. It refuses
 * with every error at once, beginning with those that the caller has found.
 */
export async function withOfficeFields(
  write: Write,
  order: OrderRow,
  before: ReportContent,
  request: RecordRequest,
  found: FieldErrors = {},
): Promise<Omit<WithPhotos, 'errors'>> {
  const time = request.at ? holdStamp(request.at, 0, write.now) : undefined;
  const edited = {
    ...(await withNumbers(write, before, request)),
    by_user: request.driver_id ?? before.by_user,
    at: time?.at ?? before.at,
    weight_note: request.weight_note === undefined ? before.weight_note : request.weight_note,
  };
  const photos = heldPhotos(request.photos, 0, write.now);
  const { content, flags, ...pictured } = await withPhotos(write, order, edited, photos, 'office');

  // A confirmed entry has the phone's photos and the office's, which together may be more.
  const counted = content.photo_ids.slice(
    0,
    photos.length > 0 ? undefined : limits.photosPerReport,
  );
  const { type } = content;
  const errors = {
    ...found,
    ...workErrors(content, request),
    ...(content.by_user !== before.by_user && (await driverErrors(write, content.by_user))),
    ...(time?.adjusted && { at: 'Enter a time that has passed' }),
    ...(type && { ...findingErrors(type, content, counted), ...spareNumberErrors(type, request) }),
    ...pictured.errors,
  };
  if (!isEmpty(errors)) throw invalid(errors);
  return { content, flags };
}

function workErrors(content: ReportContent, request: RecordRequest): FieldErrors {
  const errors: FieldErrors = {};
  for (const field of WORK_FIELDS) {
    if (!content[field]) errors[field] = NEEDED_TO_SCHEDULE[field];
    else if (request[field] && request[field] !== content[field]) {
      errors[field] = "The site and the types of the work can't be changed here";
    }
  }
  if (request.report_id && request.type) {
    // The container would stay where it was, although the driver moved it.
    const [dropped] = Object.values(spareNumberErrors(request.type, content));
    if (dropped) errors.type ??= `${dropped}, but the driver reported one`;
  }
  return errors;
}

/** A driver whose phone was lost may have been deactivated because of it. */
async function driverErrors(scope: Scope, id: string): Promise<FieldErrors> {
  const user = await findRecord(scope, 'users', id);
  const couldDrive = user?.role === 'driver' && user.status !== 'invited';
  return couldDrive ? {} : { driver_id: 'Choose a driver from the list' };
}

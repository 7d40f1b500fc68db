import { photoSchema, SECOND, type Photo, type PhotoReference } from '@dispatch/domain';
import type { PhotoUpload } from '../device';
import type { Call } from './transport';

const UPLOAD_GRACE = 90 * SECOND;
const SLOWEST_UPLOAD_BYTES_PER_SECOND = 2000;

/** Safe to repeat. Only a reply that has this very photo as uploaded counts as success. */
export function photoUploadCall(
  orderId: string,
  photo: PhotoReference,
  file: PhotoUpload,
): Call<Photo> {
  const body = new FormData();
  body.append('id', photo.id);
  body.append('taken_at', photo.taken_at);
  if (photo.source) body.append('source', photo.source);
  if (photo.file_taken_at) body.append('file_taken_at', photo.file_taken_at);
  body.append('file', file.part as Blob);
  return {
    method: 'POST',
    url: `/orders/${orderId}/photos`,
    body,
    expect: photoSchema.refine(({ id, uploaded }) => id === photo.id && uploaded),
    // Buffers swallow a whole photo, so progress can't tell a stall from a slow link.
    timeout: UPLOAD_GRACE + (file.bytes / SLOWEST_UPLOAD_BYTES_PER_SECOND) * SECOND,
  };
}

import { fieldErrorsOf, limits, photoReferenceSchema, type PhotoReference } from '@dispatch/domain';
import type { FastifyMultipartBaseOptions } from '@fastify/multipart';
import type { FastifyRequest } from 'fastify';
import { writeFile } from 'node:fs/promises';
import { megabytes } from '../../http/errors';
import { invalid, Refusal } from '../../services/refusal';

export const uploadLimits: FastifyMultipartBaseOptions['limits'] = {
  fileSize: limits.photoBytes,
  files: 1,
  fields: 10,
  fieldSize: 1000,
};

const tooLarge = (): Refusal =>
  new Refusal('too_large', `A photo can be at most ${megabytes(limits.photoBytes)}`);

/** Writes the photo to `file` as it arrives, so that a slow or stalled upload holds no memory. */
export async function readUploadForm(
  request: FastifyRequest,
  file: string,
): Promise<PhotoReference> {
  // A body that says it is too large is refused before it has crawled over a slow link.
  if (Number(request.headers['content-length']) > limits.photoBytes + limits.bodyBytes) {
    throw tooLarge();
  }
  const fields = new Map<string, unknown>();
  let hasFile = false;

  // What fails in here is the sender's fault. What fails in writing is the server's.
  async function* photoBytes(): AsyncGenerator<Buffer> {
    try {
      for await (const part of request.parts()) {
        if (part.type === 'field') fields.set(part.fieldname, part.value);
        else {
          hasFile = true;
          yield* part.file;
        }
      }
    } catch (error) {
      if (error instanceof request.server.multipartErrors.RequestFileTooLargeError)
        throw tooLarge();
      throw new Refusal('malformed', 'Send a multipart form with id, taken_at and one file');
    }
  }
  try {
    await writeFile(file, photoBytes(), { flush: true });
  } finally {
    // Most clients read no reply until they have sent everything.
    request.raw.unpipe().resume();
  }

  const reference = photoReferenceSchema.safeParse(Object.fromEntries(fields));
  if (reference.error) throw invalid(fieldErrorsOf(reference.error.issues));
  if (!hasFile) throw invalid({ file: 'Attach the photo as a file' });
  return reference.data;
}

import { fieldErrorsOf, limits, photoReferenceSchema } from '@dispatch/domain';
import type { FastifyMultipartBaseOptions } from '@fastify/multipart';
import type { FastifyRequest } from 'fastify';
import { megabytes } from '../../http/errors';
import { invalid, Refusal } from '../../services/refusal';
import type { Upload } from './uploads';

export const uploadLimits: FastifyMultipartBaseOptions['limits'] = {
  fileSize: limits.photoBytes,
  files: 1,
  fields: 10,
  fieldSize: 1000,
};

const tooLarge = (): Refusal =>
  new Refusal('too_large', `A photo can be at most ${megabytes(limits.photoBytes)}`);

export async function readUploadForm(request: FastifyRequest): Promise<Upload> {
  // A body that says it is too large is refused before it has crawled over a slow link.
  if (Number(request.headers['content-length']) > limits.photoBytes + limits.bodyBytes) {
    throw tooLarge();
  }
  const fields = new Map<string, unknown>();
  let bytes: Buffer | undefined;
  try {
    for await (const part of request.parts()) {
      if (part.type === 'file') bytes = await part.toBuffer();
      else fields.set(part.fieldname, part.value);
    }
  } catch (error) {
    if (error instanceof request.server.multipartErrors.RequestFileTooLargeError) throw tooLarge();
    throw new Refusal('malformed', 'Send a multipart form with id, taken_at and one file');
  }

  const reference = photoReferenceSchema.safeParse(Object.fromEntries(fields));
  if (reference.error) throw invalid(fieldErrorsOf(reference.error.issues));
  if (!bytes) throw invalid({ file: 'Attach the photo as a file' });
  return { ...reference.data, bytes };
}

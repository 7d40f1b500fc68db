import { IMPORT_TOO_LARGE, importLimits, limits, tidyLine } from '@dispatch/domain';
import type { FastifyRequest } from 'fastify';
import { invalid, Refusal } from '../../../services/refusal';
import type { ImportFile } from './run-import';

export async function readImportFile(request: FastifyRequest): Promise<ImportFile> {
  const tooLarge = new Refusal('too_large', IMPORT_TOO_LARGE);
  if (Number(request.headers['content-length']) > importLimits.bytes + limits.bodyBytes) {
    throw tooLarge;
  }
  try {
    const part = await request.file();
    if (part) {
      const name = tidyLine((part.filename ?? '').slice(0, limits.nameLength));
      return { name: name || 'a file', bytes: await part.toBuffer() };
    }
  } catch (error) {
    if (error instanceof request.server.multipartErrors.RequestFileTooLargeError) throw tooLarge;
    throw new Refusal('malformed', 'Send a multipart form with one file');
  }
  throw invalid({ file: 'Attach the spreadsheet as a file' });
}

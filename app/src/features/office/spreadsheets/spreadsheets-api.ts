import {
  exportFileName,
  importProgressSchema,
  importResultSchema,
  MEDIA_TYPES,
  MINUTE,
  type DateOrder,
  type Encoding,
  type ExportFormat,
  type ExportKind,
  type ImportField,
  type ImportKind,
  type ImportProgress,
  type ImportResult,
  type WorkQuery,
} from '@dispatch/domain';
import { currentConnection } from '../../../services/account';
import { api } from '../../../services/api';
import type { PickedFile } from '../../../services/document-types';
import { documents } from '../../../services/documents';

/** Enough for the largest file over a slow line. */
const TIMEOUT = 5 * MINUTE;

export const { useImportProgressQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    importProgress: build.query<ImportProgress, ImportKind>({
      query: (kind) => ({ url: `/imports/${kind}`, expect: importProgressSchema }),
    }),
  }),
});

/** What the user has said about how to read a file. */
export interface ReadingChoices {
  encoding?: Encoding;
  date_order?: DateOrder;
  sheet?: string;
  heading_row?: number;
  columns?: (ImportField | null)[];
}

export function sendImport(
  kind: ImportKind,
  file: PickedFile,
  { columns, ...choices }: ReadingChoices,
  mode: { dry_run: true } | { skip_errors: boolean },
): Promise<ImportResult> {
  const body = new FormData();
  body.append('file', file.part as Blob);
  return currentConnection().call({
    method: 'POST',
    url: `/imports/${kind}`,
    params: { ...choices, ...mode, columns: columns?.join() },
    body,
    expect: importResultSchema,
    timeout: TIMEOUT,
  });
}

export async function saveExport(
  kind: ExportKind,
  format: ExportFormat,
  params?: WorkQuery,
): Promise<void> {
  const content = await currentConnection().call<Uint8Array<ArrayBuffer>>({
    url: `/exports/${kind}.${format}`,
    params,
    download: MEDIA_TYPES[format],
    timeout: TIMEOUT,
  });
  await documents.save(exportFileName(kind, format, params), MEDIA_TYPES[format], content);
}

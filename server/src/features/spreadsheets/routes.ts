import {
  exportFileName,
  importKindSchema,
  importLimits,
  importProgressSchema,
  importQuerySchema,
  importResultSchema,
  MEDIA_TYPES,
  workQuerySchema,
  type ExportFormat,
} from '@dispatch/domain';
import multipart from '@fastify/multipart';
import type { FastifyReply } from 'fastify';
import { Readable } from 'node:stream';
import { z } from 'zod';
import { route, type Api, type Routes } from '../../http/api';
import { writeCsv } from './export/csv';
import { containerListing, customerListing } from './export/records';
import type { Listing } from './export/listing';
import { workListing } from './export/work';
import { writeXlsx } from './export/xlsx';
import { readProgress } from './import/progress';
import { runImport } from './import/run-import';
import { readImportFile } from './import/upload';

const WRITERS = { csv: writeCsv, xlsx: writeXlsx };

export const spreadsheetRoutes: Routes = async (api) => {
  await api.register(multipart, { limits: { fileSize: importLimits.bytes, files: 1, fields: 0 } });
  addImportRoutes(api);
  addExportRoutes(api, 'csv');
  addExportRoutes(api, 'xlsx');
};

function addImportRoutes(api: Api): void {
  for (const kind of importKindSchema.options) {
    api.post(
      `/imports/${kind}`,
      route('office', `Import ${kind} from a CSV or xlsx file. Safe to repeat`, {
        querystring: importQuerySchema,
        consumes: ['multipart/form-data'],
        // The form is a stream, which the handler reads, so at this point there is no body.
        body: z.object({ file: z.file() }).nullish(),
        response: { 200: importResultSchema },
      }),
      async (request) =>
        runImport(request.scope, kind, await readImportFile(request), request.query),
    );

    api.get(
      `/imports/${kind}`,
      route('office', `Read how far an import of ${kind} has come, unless it is finished`, {
        response: { 200: importProgressSchema },
      }),
      ({ scope }) => readProgress(scope, kind),
    );
  }
}

function addExportRoutes(api: Api, format: ExportFormat): void {
  const file = { produces: [MEDIA_TYPES[format]], response: { 200: z.unknown() } };
  const send = <Item>(reply: FastifyReply, name: string, listing: Listing<Item>): FastifyReply =>
    reply
      .type(format === 'csv' ? `${MEDIA_TYPES.csv}; charset=utf-8` : MEDIA_TYPES[format])
      .header('content-disposition', `attachment; filename="${name}"`)
      .send(Readable.from(WRITERS[format](listing), { objectMode: false }));

  api.get(
    `/exports/work.${format}`,
    route('office', 'Export the work of some days, or what has changed since a time', {
      ...file,
      querystring: workQuerySchema,
    }),
    async ({ scope, query }, reply) =>
      send(reply, exportFileName('work', format, query), await workListing(scope, query)),
  );

  api.get(
    `/exports/customers.${format}`,
    route('office', 'Export all customers with their sites', file),
    async ({ scope }, reply) =>
      send(reply, exportFileName('customers', format), await customerListing(scope)),
  );

  api.get(
    `/exports/containers.${format}`,
    route('office', 'Export all containers', file),
    async ({ scope }, reply) =>
      send(reply, exportFileName('containers', format), await containerListing(scope)),
  );
}

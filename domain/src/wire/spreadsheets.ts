import { z } from 'zod';
import { day, instant } from './fields';

const MEGABYTE = 1024 * 1024;

export const importLimits = {
  rows: 50_000,
  /** How far down the headings may be. */
  headingRow: 30,
  columns: 100,
  bytes: 10 * MEGABYTE,
  unpackedBytes: 30 * MEGABYTE,
} as const;

export const IMPORT_TOO_LARGE = `A file can be at most ${importLimits.bytes / MEGABYTE} MB`;

export const importKindSchema = z.enum(['customers', 'containers']);
export type ImportKind = z.infer<typeof importKindSchema>;

/** What a column can be taken as. An export heads its columns with these words. */
export const importFieldLabels = {
  customer: 'Customer',
  phone: 'Phone',
  email: 'E-mail',
  address: 'Address',
  postcode: 'Postcode',
  town: 'Town',
  access_notes: 'Access notes',
  archived: 'Archived',
  number: 'Number',
  type: 'Type',
  state: 'State',
  on_site_since: 'On site since',
} as const;
export type ImportField = keyof typeof importFieldLabels;

const importFieldSchema = z.enum(Object.keys(importFieldLabels) as ImportField[]);

const ADDRESS = ['address', 'postcode', 'town'] as const;

/** The first field of each kind names the record, so no file can do without it. */
export const IMPORT_FIELDS = {
  customers: ['customer', 'phone', 'email', ...ADDRESS, 'access_notes', 'archived'],
  containers: ['number', 'type', 'state', 'customer', ...ADDRESS, 'on_site_since'],
} as const satisfies Record<ImportKind, ImportField[]>;

export const encodingLabels = {
  'windows-1252': 'Western European (Windows)',
  'windows-1250': 'Central European (Windows)',
  macintosh: 'Western European (Mac)',
  'utf-16le': 'Unicode text (UTF-16)',
  'utf-8': 'UTF-8',
} as const;
export type Encoding = keyof typeof encodingLabels;

export const dateOrderLabels = { day_first: 'Day first', month_first: 'Month first' } as const;
export type DateOrder = keyof typeof dateOrderLabels;

const oneOf = <Key extends string>(labels: Record<Key, string>) =>
  z.enum(Object.keys(labels) as Key[]);

export const importQuerySchema = z.object({
  dry_run: z.stringbool().default(false),
  skip_errors: z.stringbool().default(false),
  encoding: oneOf(encodingLabels).default('utf-8'),
  date_order: oneOf(dateOrderLabels).optional(),
  sheet: z.string().max(100).optional(),
  /** 0 for a file without headings. */
  heading_row: z.coerce.number<number>().int().min(0).max(importLimits.headingRow).optional(),
  /** A field for each column, from the left, and nothing for one to ignore: `customer,,phone`. */
  columns: z
    .string()
    .transform((list) => list.split(',').map((field) => field.trim() || null))
    .pipe(z.array(importFieldSchema.nullable()))
    .optional(),
});
export type ImportQuery = z.infer<typeof importQuerySchema>;

const rowNoteSchema = z.object({
  /** As the spreadsheet numbers it. */
  row: z.number(),
  /** The column's heading. */
  column: z.string(),
  message: z.string(),
});
export type RowNote = z.infer<typeof rowNoteSchema>;

const countsSchema = z.object({ created: z.number(), updated: z.number(), unchanged: z.number() });
export type ImportCounts = z.infer<typeof countsSchema>;

const importColumnSchema = z.object({
  heading: z.string(),
  field: importFieldSchema.nullable(),
  example: z.string(),
});
export type ImportColumn = z.infer<typeof importColumnSchema>;

export const importResultSchema = countsSchema.extend({
  stored: z.boolean(),
  /** Only for customers. */
  sites: countsSchema.optional(),
  errors: z.array(rowNoteSchema),
  /** What the import changes in records that exist. */
  changes: z.array(rowNoteSchema),
  /** Where the file disagrees with a container that has moved. None of it is applied. */
  differences: z.array(rowNoteSchema),
  /** Only the rows below it are read. */
  heading_row: z.number(),
  columns: z.array(importColumnSchema),
  /** A workbook's sheets, and the one that was read. A CSV file has none. */
  sheets: z.array(z.string()),
  sheet: z.string().nullable(),
});
export type ImportResult = z.infer<typeof importResultSchema>;

export const importProgressSchema = z.object({
  unfinished: z
    .object({
      file_name: z.string(),
      total_rows: z.number(),
      stored_rows: z.number(),
      cut_short: z.boolean(),
    })
    .nullable(),
});
export type ImportProgress = z.infer<typeof importProgressSchema>;

export type ExportKind = ImportKind | 'work';

export const MEDIA_TYPES = {
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  csv: 'text/csv',
} as const;
export type ExportFormat = keyof typeof MEDIA_TYPES;

export const workQuerySchema = z
  .object({
    from: day.optional(),
    to: day.optional(),
    /** A time, or a day, which counts from its start. */
    changed_since: z
      .union([instant, day], 'Enter a date as YYYY-MM-DD, or a time in ISO 8601 form')
      .optional(),
  })
  .check(({ value: { from, to, changed_since }, issues }) => {
    const complain = (field: string, message: string) =>
      issues.push({ code: 'custom', input: undefined, path: [field], message });
    if (!changed_since && !from) complain('from', 'Choose the day to begin with');
    if (!changed_since && !to) complain('to', 'Choose the last day');
    if (from && to && to < from) complain('to', 'The last day lies before the first');
  });
export type WorkQuery = z.infer<typeof workQuerySchema>;

export function exportFileName(
  kind: ExportKind,
  format: ExportFormat,
  { from, to, changed_since }: WorkQuery = {},
): string {
  const changed = changed_since && `changed-since-${changed_since.slice(0, 10)}`;
  return `${[kind, from, to && `to-${to}`, changed].filter(Boolean).join('-')}.${format}`;
}

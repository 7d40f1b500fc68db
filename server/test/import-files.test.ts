import { importLimits, type Container } from '@dispatch/domain';
import { zipSync } from 'fflate';
import { describe, expect, test } from 'vitest';
import { importCall, importFile, placesOf, recordsOf, workbookOf } from './support/spreadsheets';
import { expectInvalid, expectRefusal, yardForEachTest } from './support/yard';

const yard = yardForEachTest();

const HEADINGS = ['Customer', 'Phone', 'Address'];
const ROWS = [
  ['Bäcker’s Yard', '0123 456', '4 Mill Lane, 01234 Nowhere'],
  ['Dummy Decks', '', 'The "Shed", 09876 Elsewhere'],
];
const STORED = [
  'Bäcker’s Yard|0123 456||4 Mill Lane, 01234 Nowhere||No',
  'Dummy Decks|||The "Shed", 09876 Elsewhere||No',
];
const csv = (separator = ',', end = '\n', rows = [HEADINGS, ...ROWS]) =>
  rows.map((row) => row.map((cell) => `"${cell.replaceAll('"', '""')}"`).join(separator)).join(end);

const send = (file: string | Buffer, query = '') =>
  yard.admin.send(importCall('customers', file, query));

describe('the same customers come from', () => {
  test.each<[string, () => string | Promise<Buffer>]>([
    ['a clean file', () => csv()],
    ['semicolons, a byte order mark and Windows line ends', () => `\uFEFF${csv(';', '\r\n')}\r\n`],
    ['tabs and old Mac line ends', () => csv('\t', '\r')],
    ['a space after each comma', () => csv(', ')],
    ['a title with a comma, and blank rows', () => `Customers, May\n\n${csv(';', '\n;;\n')}\n \n`],
    ['a line that names the separator', () => `sep=;\n${csv(';')}`],
    ['headings that are repeated', () => csv(',', '\n', [HEADINGS, ROWS[0]!, HEADINGS, ROWS[1]!])],
    ['accents as separate characters', () => csv().normalize('NFD')],
    [
      'other headings in another order, with the address in parts',
      () =>
        'TOWN;Zip;House no.;Street;Owes; tel. ;Client\nNowhere;01234;4;Mill Lane;9;0123 456;Bäcker’s Yard\nElsewhere;09876;;"The ""Shed""";;;Dummy Decks\n;;;;9',
    ],
    [
      'a workbook with an escaped line break',
      () => workbookOf({ List: [HEADINGS, ROWS[0]!, ROWS[1]!.with(0, 'Dummy_x000D_\nDecks')] }),
    ],
    [
      'a workbook with a sheet of notes first',
      () => workbookOf({ Notes: [['Ask Jo']], List: [['Our customers'], [], HEADINGS, ...ROWS] }),
    ],
  ])('%s', async (_, file) => {
    expect(await importFile(yard.admin, 'customers', await file())).toMatchObject({ errors: [] });
    expect(await recordsOf(yard.admin, 'customers')).toEqual(STORED);
  });
});

test.each([
  ['windows-1252', Buffer.from(csv().replace('’', '\x92'), 'latin1')],
  ['utf-16le', Buffer.from(`\uFEFF${csv('\t')}`, 'utf16le')],
])('a file in %s is read only once that has been chosen', async (encoding, file) => {
  expectInvalid(await send(file), 'encoding');
  await importFile(yard.admin, 'customers', file, `encoding=${encoding}`);
  expect(await recordsOf(yard.admin, 'customers')).toEqual(STORED);
});

test('columns with unknown headings are shown, and taken as the user says', async () => {
  const file = csv(',', '\n', [['Who', 'Ring', 'Where'], ...ROWS]);
  expectInvalid(await send(file), 'heading_row');
  const preview = await importFile(yard.admin, 'customers', file, 'heading_row=1&skip_errors=true');
  expect(preview).toMatchObject({ stored: false, errors: [{ row: 1, column: 'Customer' }] });
  expect(preview.columns[1]).toEqual({ heading: 'Ring', field: null, example: '0123 456' });

  expectInvalid(await send(file, 'columns=number'), 'columns');
  await importFile(yard.admin, 'customers', file, 'heading_row=1&columns=customer,phone,address');
  expect(await recordsOf(yard.admin, 'customers')).toEqual(STORED);
});

test('a file without headings does not lose its first row', async () => {
  const [file, columns] = [csv(';', '\n', ROWS), 'columns=customer,phone,address'];
  expectInvalid(await send(file, columns), 'heading_row');
  expectInvalid(await send(`${file};Mobile`, columns), 'heading_row');
  await importFile(yard.admin, 'customers', file, `heading_row=0&${columns}`);
  expect(await recordsOf(yard.admin, 'customers')).toEqual(STORED);
});

test('of two sheets that look alike, the user chooses one', async () => {
  const file = await workbookOf({ North: [HEADINGS, ROWS[0]!], South: [HEADINGS, ROWS[1]!] });
  expect(await importFile(yard.admin, 'customers', file)).toMatchObject({
    stored: false,
    sheet: null,
    sheets: ['North', 'South'],
  });
  await importFile(yard.admin, 'customers', file, 'sheet=South');
  expect(await recordsOf(yard.admin, 'customers')).toEqual([STORED[1]]);
});

test('rows are numbered as a spreadsheet shows them, and what it has mangled is an error', async () => {
  const file = [
    'A title',
    'Customer,Phone,Address,Access notes',
    'Fine,1,Here,"two\nlines"',
    '',
    'Rounded,4.91712E+11',
    'Looked up,#N/A',
    'M\uFFFDller',
    'Unquoted,1,4 Mill Lane,Nowhere,Ring',
    'Total',
  ].join('\n');
  expect(placesOf(await importFile(yard.admin, 'customers', file))).toEqual([
    '5 Phone',
    '6 Phone',
    '7 Customer',
    '8 Customer',
    '9 Customer',
  ]);
});

test("a workbook's cell is not taken for something else than it shows", async () => {
  const rows = [['Number', 'Type'], [new Date('2023-01-01')], [{ error: '#REF!' }], [101]];
  const file = await workbookOf({
    Skips: rows.map(([number, type = 'Skip 7 m³']) => [number, type]),
  });
  const { errors, created } = await importFile(yard.admin, 'containers', file, 'dry_run=true');
  expect(errors.map(({ message }) => message)).toEqual([
    expect.stringContaining('made a date'),
    expect.stringContaining('#REF!'),
  ]);
  expect(created).toBe(1);
});

test('a number is read with the zeros and the text that its format shows', async () => {
  const formats = ['000', '"SK-"000', '00\\-00', '000', 'General', '#,##0', '000'];
  const numbers = [7, 8, 109, 12345, 5, 6, { formula: 'A2+2', result: 9 }];
  const file = await workbookOf(
    { Skips: [['Number', 'Type'], ...numbers.map((number) => [number, 'Skip 7 m³'])] },
    ({ worksheets: [sheet] }) =>
      formats.forEach((format, index) => (sheet!.getCell(index + 2, 1).numFmt = format)),
  );
  await importFile(yard.admin, 'containers', file);
  const { items } = await yard.admin.get('/containers');
  expect(new Set(items.map(({ number }: Container) => number))).toEqual(
    new Set(['007', 'SK-008', '01-09', '12345', '5', '6', '009']),
  );
});

test.each([
  ['an empty file', '', 'empty'],
  ['an open quotation mark', 'Customer\nFine\n"Open\nNext', 'Row 3'],
  ['an xls file', Buffer.from('d0cf11e0a1b11ae1', 'hex'), 'xls'],
  ['another kind of archive', Buffer.from(zipSync({ 'a.xml': Buffer.from('<a/>') })), 'damaged'],
])('%s is refused with its cause', async (_, file, cause) => {
  expectRefusal(await send(file), 'invalid', { message: expect.stringContaining(cause) });
});

test.each<[string, () => string | Buffer | Promise<Buffer>, string]>([
  ['rows', () => `Customer\n${'A\n'.repeat(importLimits.rows + 1)}`, 'rows'],
  ['bytes', () => Buffer.alloc(importLimits.bytes + 1, 'a'), 'MB'],
  [
    'unpacked bytes',
    () => Buffer.from(zipSync({ 'a.xml': new Uint8Array(importLimits.unpackedBytes + 1) })),
    'unpack',
  ],
  [
    'columns',
    () => workbookOf({ A: [HEADINGS] }, (book) => (book.worksheets[0]!.getCell('XFD9').value = 1)),
    'columns',
  ],
])('a file with too many %s is refused', async (_, file, cause) => {
  expectRefusal(await send(await file()), 'too_large', { message: expect.stringContaining(cause) });
});

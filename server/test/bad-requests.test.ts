import { ERROR_STATUS, errorReplySchema, limits } from '@dispatch/domain';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { jsonCall, type Call, type Reply } from './support/client';
import { exampleRequests } from './support/every-route';
import { expectInvalid, expectRefusal, yardForEachTest } from './support/yard';

const yard = yardForEachTest();

const AWKWARD = [
  ...[
    '',
    ' ',
    '\0',
    'a\0b',
    '\ud800',
    '\u0301',
    '%',
    'ﷺ'.repeat(200),
    '𝕏'.repeat(100),
    'x'.repeat(3000),
    '__proto__',
  ],
  ...[
    '0000-01-01',
    '9999-12-31',
    '2030-02-30',
    '0000-01-01T00:00:00+23:59',
    '9999-12-31T23:59:59.999999999-23:59',
  ],
  ...['00000000-0000-0000-0000-000000000000', 'cancelled', 'at_customer', 'deactivated'],
  ...[-1, 0, 1.5, 5e-324, 2 ** 31 - 1, 2 ** 31, 2 ** 53, 1e308, null, true, [], [null], {}],
];

const anyValue = fc.oneof(
  { arbitrary: fc.constantFrom<unknown>(...AWKWARD), weight: 4 },
  fc.string({ unit: 'binary' }),
  fc.jsonValue({ maxDepth: 2 }),
);

const QUERY_FIELDS =
  'q cursor limit date status type state role driver_id customer_id type_id attention archived expires signature';

const inUrl = (value: unknown) =>
  new URLSearchParams({ v: typeof value === 'string' ? value : JSON.stringify(value) })
    .toString()
    .slice(2);
const asCursor = (values: unknown[]) => Buffer.from(JSON.stringify(values)).toString('base64url');

/** A good request with one thing wrong, which gets further in than pure noise would. */
function spoiled(call: Call, body?: object): fc.Arbitrary<Call> {
  const { method, url } = call;
  const path = url.split('?')[0];
  const ways: fc.Arbitrary<Call>[] = [
    anyValue.map((value) => ({ ...call, url: url.replace(/[0-9a-f-]{36}/, inUrl(value)) })),
    fc
      .tuple(fc.constantFrom(...QUERY_FIELDS.split(' ')), anyValue)
      .map(([field, value]) => ({ ...call, url: `${path}?${field}=${inUrl(value)}` })),
  ];
  if (method === 'GET') {
    ways.push(
      anyValue.map((value) => ({ ...call, url: `${path}?q=${inUrl(value)}` })),
      fc
        .array(anyValue, { maxLength: 2 })
        .map((key) => ({ ...call, url: `${path}?cursor=${asCursor(key)}` })),
    );
  } else {
    const types = fc.constantFrom(
      'application/json',
      'text/plain',
      'multipart/form-data',
      'multipart/form-data; boundary=x',
      ';',
    );
    ways.push(
      fc.tuple(types, fc.uint8Array()).map(([type, bytes]) => ({
        method,
        url,
        headers: { 'content-type': type },
        payload: Buffer.from(bytes),
      })),
      fc.tuple(fc.nat(), fc.nat(255)).map(([place, byte]) => {
        const payload = Buffer.from(call.payload ?? ' ');
        payload[place % payload.length] = byte;
        return { ...call, payload };
      }),
    );
  }
  if (body) {
    const wrongField = fc
      .tuple(fc.constantFrom(...Object.keys(body)), anyValue)
      .map(([field, value]) => jsonCall(method, url, { ...body, [field]: value }));
    ways.push(wrongField, wrongField, wrongField, wrongField);
  }
  return fc.oneof(...ways);
}

function expectOurAnswer({ status, body }: Reply): void {
  expect(status).toBeLessThan(500);
  if (status >= 400) expect(ERROR_STATUS[errorReplySchema.parse(body).code]).toBe(status);
}

test(
  'no spoiled request to any route gets a 500, or an error that the app cannot read',
  { timeout: 900_000 },
  async () => {
    for (const route of Object.keys((await exampleRequests(yard.server)).examples)) {
      const { company, driver, examples } = await exampleRequests(yard.server);
      const { call, body } = examples[route]!;
      const client = /start|complete|attempt|workday/.test(route) ? driver : company.admin;
      await fc.assert(
        fc.asyncProperty(spoiled(call, body), async (request) =>
          expectOurAnswer(await client.send(request)),
        ),
        { numRuns: Number(process.env.FUZZ_RUNS ?? 40) },
      );
    }
  },
);

test('unreadable requests and unknown addresses get our own errors', async () => {
  const post = (payload: string, type = 'application/json') =>
    yard.admin.send({
      method: 'POST',
      url: '/customers',
      headers: { 'content-type': type },
      payload,
    });
  expectRefusal(await post('{"name":'), 'malformed');
  expectRefusal(await post('{"__proto__":{"name":"x"}}'), 'malformed');
  expectRefusal(await post('<name/>', 'application/xml'), 'malformed');
  expectRefusal(await post('[]'), 'invalid');
  expectRefusal(await yard.admin.call('GET', '/%zz'), 'malformed');
  expectRefusal(await yard.admin.call('GET', '/nothing'), 'not_found');
  expectRefusal(await yard.admin.call('GET', '/orders/1'), 'not_found');
});

test('text is taken up to its limit and refused past it', async () => {
  const order = (notes: string) => yard.admin.call('POST', '/orders', { notes });
  expect((await order('ü'.repeat(limits.noteLength))).body.notes).toHaveLength(limits.noteLength);
  expectInvalid(await order('ü'.repeat(limits.noteLength + 1)), 'notes');
  expectRefusal(await order('x'.repeat(limits.bodyBytes)), 'too_large', {
    message: expect.stringContaining('1 MB'),
  });
  expectInvalid(await yard.admin.call('GET', `/orders?limit=${limits.maxPageSize + 1}`), 'limit');
});

test('text comes back as it was typed, less what no database can store', async () => {
  const notes = `<b>"Tür" & 'Tor'</b> 100% \\ $1 ? 🚛\nSecond line`;
  const { id } = await yard.admin.post('/orders', { notes: `${notes}\0\ud800` });
  expect((await yard.admin.get(`/orders/${id}`)).notes).toBe(notes);
});

test('a body cannot set fields that are not its to set', async () => {
  const order = await yard.admin.post('/orders', {
    number: 99,
    version: 7,
    company_id: 'other',
    completed_at: 'now',
  });
  expect(order).toMatchObject({
    number: 1,
    version: 1,
    company_id: yard.admin.user.company_id,
    completed_at: null,
  });
  expectInvalid(
    await yard.admin.call('PATCH', `/orders/${order.id}`, { version: 1, status: 'completed' }),
    'status',
  );
});

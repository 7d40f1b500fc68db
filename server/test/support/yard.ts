import { afterAll, beforeAll, beforeEach, expect } from 'vitest';
import { ERROR_STATUS, type ErrorCode } from '@dispatch/domain';
import { jsonCall, type Client, type Reply } from './client';
import { newCompany, type TestCompany } from './company';
import { startStandIn, type StandIn, type StandInOptions } from './stand-in';

/** A Tuesday, 08:00 in Berlin. */
export const MORNING = '2030-03-12T07:00:00.000Z';

export interface Yard {
  server: StandIn;
  company: TestCompany;
  admin: Client;
  driver: Client;
  /** A request from someone who is not signed in. */
  post(url: string, body: unknown): Promise<Reply>;
}

/** One server for the file. Each test gets a new company with one driver, at `MORNING`. */
export function yardForEachTest(options: StandInOptions = {}): Yard {
  const yard = { post: (url, body) => yard.server.send(jsonCall('POST', url, body)) } as Yard;
  beforeAll(async () => {
    yard.server = await startStandIn({ now: MORNING, ...options });
  });
  afterAll(() => yard.server.close());
  beforeEach(async () => {
    yard.server.clock.set(MORNING);
    yard.company = await newCompany(yard.server);
    yard.admin = yard.company.admin;
    yard.driver = await yard.company.addDriver();
  });
  return yard;
}

export function expectRefusal(
  { status, body }: Reply,
  code: ErrorCode,
  details: object = {},
): void {
  expect({ status, ...body }).toMatchObject({
    status: ERROR_STATUS[code],
    code,
    message: expect.any(String),
    ...details,
  });
}

/** A 422 that names exactly these fields. */
export function expectInvalid(reply: Reply, ...fields: string[]): void {
  expectRefusal(reply, 'invalid');
  expect(Object.keys(reply.body.fields).sort()).toEqual(fields.sort());
}

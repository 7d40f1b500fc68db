import { expect, test, vi } from 'vitest';
import { Client, jsonCall } from './support/client';
import { newCompany, uniqueJpeg } from './support/company';
import { postgresUrl } from './support/postgres';
import { scratchInstall, serveForTest } from './support/scratch-install';

test.runIf(postgresUrl)(
  'two processes on one database and one photo folder behave as one',
  async () => {
    const settings = { ...(await scratchInstall()), LOG_LEVEL: 'info' };
    const [one, two] = await Promise.all([serveForTest(settings), serveForTest(settings)]);
    const company = await newCompany(one);
    const driver = await company.addDriver();
    const [adminAtTwo, driverAtTwo] = [
      new Client(two, company.admin.session),
      new Client(two, driver.session),
    ];

    const drafts = await Promise.all(
      Array.from({ length: 20 }, (_, index) =>
        (index % 2 ? adminAtTwo : company.admin).post('/orders', {}),
      ),
    );
    expect(drafts.map(({ number }) => number).sort((a, b) => a - b)).toEqual(
      drafts.map((_, index) => index + 1),
    );

    const waiting = driverAtTwo.get('/changes?after=0');
    await vi.waitUntil(() => two.output().includes('/changes'), 30_000);
    // The message is the same when the wait runs out, so a deadline well before that tells them apart.
    const heard = vi.fn();
    void waiting.then(heard);
    const job = await company.addJob(driver);
    await vi.waitUntil(() => heard.mock.calls.length > 0, 15_000);
    expect((await waiting).messages).toMatchObject([{ kind: 'job_assigned', order_id: job.id }]);

    const completion = company.completionOf(job);
    const bytes = await uniqueJpeg();
    await Promise.all(
      [driver, driverAtTwo].map(async (client) => {
        await client.post(`/orders/${job.id}/complete`, completion);
        expect((await client.upload(job.id, completion.photos[0]!.id, bytes)).status).toBe(200);
      }),
    );
    const { reports, photos } = await company.readOrder(job);
    expect([reports.length, photos.length]).toEqual([1, 1]);
    for (const server of [one, two])
      expect((await server.send({ method: 'GET', url: photos[0]!.url! })).bytes).toEqual(bytes);

    const guess = jsonCall('POST', '/auth/login', { email: driver.user.email, password: 'wrong' });
    const guesses = await Promise.all(
      Array.from({ length: 14 }, (_, index) => (index % 2 ? one : two).send(guess)),
    );
    expect(guesses.filter(({ status }) => status === 429)).toHaveLength(4);
  },
);

import type { CompletionRequest, Order } from '@dispatch/domain';
import { randomInt, randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect, test, vi } from 'vitest';
import { succeeded, type Server } from './support/client';
import { newCompany } from './support/company';
import { noisyJpeg, withUniqueComment } from './support/photos';
import { scratchInstall, serveForTest } from './support/scratch-install';

const KILLS = 20;
const PHONES = 4;

interface Work {
  job: Order;
  completion: CompletionRequest;
  photos: Map<string, Buffer>;
  /** The action's and the photos' ids, as the server acknowledged them. */
  acknowledged: Set<string>;
}

test(
  `nothing acknowledged is lost or cut short by ${KILLS} kills`,
  { timeout: 600_000 },
  async () => {
    const settings = await scratchInstall();
    let running = await serveForTest(settings);
    const server: Server = { ...running, send: (call) => running.send(call) };
    const company = await newCompany(server);
    const driver = await company.addDriver();
    const picture = await noisyJpeg(800, 600);

    async function newWork(): Promise<Work> {
      const job = await company.addJob(driver);
      const photos = new Map([1, 2].map(() => [randomUUID(), withUniqueComment(picture)]));
      const declared = [...photos.keys()].map((id) => ({ id, taken_at: new Date().toISOString() }));
      return {
        job,
        photos,
        completion: company.completionOf(job, { photos: declared }),
        acknowledged: new Set(),
      };
    }

    async function send({ job, completion, photos, acknowledged }: Work): Promise<void> {
      acknowledged.add((await driver.post(`/orders/${job.id}/complete`, completion)).action_id);
      for (const [id, bytes] of photos)
        acknowledged.add(succeeded(await driver.upload(job.id, id, bytes)).id);
    }

    async function check({ job, completion, photos, acknowledged }: Work): Promise<void> {
      const order = await company.readOrder(job);
      if (acknowledged.has(completion.action_id)) expect(order.status).toBe('completed');
      const counts = [order.reports.length, order.photos.length, order.events.length];
      expect(counts).toEqual(order.status === 'completed' ? [1, 2, 4] : [0, 0, 2]);
      for (const { id, url } of order.photos) {
        if (acknowledged.has(id)) expect(url).not.toBeNull();
        if (url)
          expect((await server.send({ method: 'GET', url })).bytes.equals(photos.get(id)!)).toBe(
            true,
          );
      }
    }

    const everything: Work[] = [];
    let interrupted = 0;
    for (let kill = 0; kill < KILLS; kill++) {
      const round: Work[] = [];
      const phones = Array.from({ length: PHONES }, async () => {
        for (;;) {
          const work = await newWork();
          round.push(work);
          await send(work);
        }
      });
      const cutOff = Promise.allSettled(phones);
      await vi.waitUntil(() => round.some(({ acknowledged }) => acknowledged.size > 0), {
        timeout: 60_000,
        interval: 5,
      });
      await sleep(randomInt(100));
      await running.stop('SIGKILL');
      // Every phone was stopped by the broken connection, and none by a refusal.
      for (const phone of await cutOff)
        expect(phone).toMatchObject({ reason: expect.any(TypeError) });

      running = await serveForTest(settings);
      for (const work of round) await check(work);
      const unfinished = round.filter(({ acknowledged }) => acknowledged.size < 3);
      interrupted += unfinished.length;
      await Promise.all(unfinished.map(send));
      everything.push(...round);
    }

    expect(interrupted).toBeGreaterThanOrEqual(KILLS);
    for (const work of everything) await check(work);
  },
);

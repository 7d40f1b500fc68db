import { randomUUID } from 'node:crypto';
import { request } from 'node:http';
import { expect, test, vi } from 'vitest';
import { uploadCall } from './support/client';
import { noisyJpeg } from './support/photos';
import { MORNING, yardForEachTest } from './support/yard';

const lines: string[] = [];
const yard = yardForEachTest({ listen: true, log: (line) => lines.push(line) });

test('an upload whose connection breaks stores nothing, and can be sent again', async () => {
  const { company, driver, server } = yard;
  const job = await company.addJob(driver);
  const [id, bytes] = [randomUUID(), await noisyJpeg(800, 600)];
  const { url, headers, payload } = uploadCall(job.id, { id, taken_at: MORNING }, bytes);
  const authorization = `Bearer ${driver.session.access_token}`;

  for (const sent of [10, 200, payload!.length >> 1, payload!.length - 5]) {
    lines.length = 0;
    const upload = request(server.url + url, {
      method: 'POST',
      headers: { ...headers, authorization, 'content-length': payload!.length },
    });
    upload.on('error', () => undefined).write(payload!.slice(0, sent));
    await vi.waitUntil(() => lines.join().includes(url), 30_000);
    upload.destroy();
    expect((await company.readOrder(job)).photos).toEqual([]);
    expect(lines.filter((line) => JSON.parse(line).level >= 50)).toEqual([]);
  }
  const { body } = await driver.upload(job.id, id, bytes);
  expect((await driver.call('GET', body.url)).bytes.equals(bytes)).toBe(true);
});

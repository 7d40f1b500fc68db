import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { brotliCompressSync, gzipSync } from 'node:zlib';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startStandIn, type StandIn } from './support/stand-in';

let folder: string;
let server: StandIn;

beforeAll(async () => {
  folder = await mkdtemp(join(tmpdir(), 'dispatch-web-'));
  await mkdir(join(folder, 'dist/_expo'), { recursive: true });
  const files = {
    'private.txt': 'outside the web folder',
    'dist/index.html': 'the page',
    'dist/sw.js': 'the worker',
    'dist/_expo/app-1a2b.js': 'the bundle',
    'dist/_expo/app-1a2b.js.br': brotliCompressSync('the bundle'),
    'dist/_expo/app-1a2b.js.gz': gzipSync('the bundle'),
  };
  for (const [name, content] of Object.entries(files)) await writeFile(join(folder, name), content);
  server = await startStandIn({ webRoot: join(folder, 'dist') });
});

afterAll(async () => {
  await server.close();
  await rm(folder, { recursive: true });
});

const get = (url: string, headers = {}) => server.app.inject({ url, headers });

test('the root leads to the app, and each of its screens gets the page', async () => {
  for (const url of ['/', '/app']) expect((await get(url)).headers.location).toBe('/app/');
  for (const url of ['/app/', '/app/invite?token=a.b', '/app/orders/12']) {
    expect(await get(url)).toMatchObject({
      statusCode: 200,
      body: 'the page',
      headers: { 'cache-control': 'no-cache' },
    });
  }
});

test('fingerprinted files are cached for good and come precompressed, and others are revalidated', async () => {
  for (const [accepted, encoding] of [
    ['gzip, br', 'br'],
    ['gzip', 'gzip'],
    ['identity', undefined],
  ]) {
    const { headers } = await get('/app/_expo/app-1a2b.js', { 'accept-encoding': accepted });
    expect(headers['content-encoding']).toBe(encoding);
    expect(headers).toMatchObject({
      'cache-control': expect.stringContaining('immutable'),
      'content-type': expect.stringContaining('javascript'),
    });
  }
  const { headers } = await get('/app/sw.js');
  expect(headers['cache-control']).toBe('no-cache');
  expect((await get('/app/sw.js', { 'if-none-match': headers.etag })).statusCode).toBe(304);
});

test('a missing file is a 404 that nothing caches, never the page', async () => {
  const { statusCode, headers } = await get('/app/_expo/app-old.js');
  expect([statusCode, headers['cache-control']]).toEqual([404, 'no-store']);
});

test('nothing outside the web folder is served', async () => {
  for (const url of [
    '/app/..%2fprivate.txt',
    '/app/%2e%2e%5cprivate.txt',
    '/app/a%00.js',
    '/app/sw.js/x.js',
  ]) {
    expect([400, 404]).toContain((await get(url)).statusCode);
  }
});

test('pages and replies carry security headers that name no other host', async () => {
  for (const url of ['/app/', '/health', '/nothing']) {
    const { headers } = await get(url);
    expect(headers).toMatchObject({
      'x-content-type-options': 'nosniff',
      'referrer-policy': 'no-referrer',
    });
    expect(headers['content-security-policy']).toContain("default-src 'self'");
    expect(headers['content-security-policy']).not.toMatch(
      /https?:|\*|unsafe-eval|upgrade-insecure/,
    );
  }
});

test('the OpenAPI document describes fields and replies, and all its references resolve', async () => {
  const { body } = await get('/openapi.json');
  const { paths, components } = JSON.parse(body);
  const complete = paths['/orders/{id}/complete'].post;
  expect(complete.requestBody.content['application/json'].schema.required).toEqual([
    'action_id',
    'at',
    'version',
  ]);
  expect(Object.keys(complete.responses)).toEqual(['200', 'default']);
  expect(paths['/orders/{id}/photos'].post.requestBody.content).toHaveProperty([
    'multipart/form-data',
  ]);
  const references = [...body.matchAll(/"\$ref":"#\/components\/schemas\/(\w+)"/g)];
  expect(references.length).toBeGreaterThan(0);
  for (const [, name] of references) expect(components.schemas).toHaveProperty(name!);
});

import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { notFound } from '../services/refusal';

/** Files here have a hash of their content in their name. */
const FINGERPRINTED = /^(_expo|assets)\//;

/** A path whose last part has no dot is one of the app's own screens. */
const SCREEN = /(^|\/)[^./]*$/;

export async function serveWebApp(app: FastifyInstance, { root }: { root: string }): Promise<void> {
  await app.register(fastifyStatic, {
    root,
    serve: false,
    preCompressed: true,
    cacheControl: false,
  });

  for (const url of ['/', '/app']) app.get(url, (_request, reply) => reply.redirect('/app/'));

  app.get<{ Params: { '*': string } }>('/app/*', ({ params: { '*': path } }, reply) => {
    const fingerprinted = FINGERPRINTED.test(path);
    if (fingerprinted && SCREEN.test(path)) throw notFound('file');
    return reply
      .header('cache-control', fingerprinted ? 'public, max-age=31536000, immutable' : 'no-cache')
      .header('vary', 'accept-encoding')
      .sendFile(SCREEN.test(path) ? 'index.html' : path);
  });
}

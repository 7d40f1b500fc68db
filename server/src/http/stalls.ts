import { MINUTE } from '@dispatch/domain';
import type { FastifyInstance } from 'fastify';
import type { Socket } from 'node:net';

/** However slow a link is, it moves a byte in this time. */
const LONGEST_SILENCE = MINUTE;

/** Closes a connection whose client has stopped sending its request, or taking its reply. */
export function closeStalledConnections(app: FastifyInstance): void {
  app.server.setTimeout(LONGEST_SILENCE);
  app.addHook('onRequest', ({ raw: request }, { raw: reply }, done) => {
    reply.on('timeout', (socket: Socket) => {
      const isServersTurn = request.complete && !reply.headersSent;
      if (!isServersTurn) socket.destroy();
    });
    done();
  });
}

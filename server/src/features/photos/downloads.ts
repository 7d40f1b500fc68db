import type { FastifyReply } from 'fastify';
import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { extname } from 'node:path';
import type { Pass } from '../../services/photo-links';
import { notFound, Refusal } from '../../services/refusal';
import type { Services } from '../../services/services';

export async function sendPhoto(
  { db, clock, photoLinks, photoFiles }: Services,
  reply: FastifyReply,
  { id, size, pass }: { id: string; size: 'original' | 'thumbnail'; pass: Pass },
): Promise<FastifyReply> {
  const secondsLeft = photoLinks.requirePass(id, pass, clock());
  const photo = await db
    .selectFrom('photos')
    .select('storage_path')
    .where('id', '=', id)
    .executeTakeFirst();
  if (!photo?.storage_path) throw notFound('photo');
  if (!photoFiles.holds(photo.storage_path)) {
    throw new Refusal('not_found', "This photo's file is missing from the server");
  }

  void reply.header('cache-control', `private, max-age=${secondsLeft}, immutable`);
  if (size === 'thumbnail') {
    const thumbnail = await photoFiles.thumbnail(photo.storage_path);
    return reply.type('image/jpeg').send(thumbnail);
  }
  const file = photoFiles.original(photo.storage_path);
  return reply
    .header('content-length', (await stat(file)).size)
    .type(`image/${extname(file).slice(1)}`)
    .send(createReadStream(file));
}

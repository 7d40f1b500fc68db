import { SECOND } from '@dispatch/domain';
import type { FastifyReply } from 'fastify';
import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { extname } from 'node:path';
import type { PhotoPass } from '../../services/photo-links';
import { notFound, Refusal } from '../../services/refusal';
import type { Services } from '../../services/services';

export async function sendPhoto(
  { db, clock, photoLinks, photoFiles }: Services,
  reply: FastifyReply,
  { id, size, pass }: { id: string; size: 'original' | 'thumbnail'; pass: PhotoPass },
): Promise<FastifyReply> {
  if (!photoLinks.isGenuine(id, pass)) throw new Refusal('forbidden', 'This link is not valid');
  const secondsLeft = Math.floor((pass.expires - clock()) / SECOND);
  if (secondsLeft <= 0) throw new Refusal('expired', 'This link has expired. Reload the order.');
  const photo = await db
    .selectFrom('photos')
    .select('storage_path')
    .where('id', '=', id)
    .executeTakeFirst();
  if (!photo?.storage_path) throw notFound('photo');

  const file = await photoFiles[size](photo.storage_path);
  return reply
    .header('content-length', (await stat(file)).size)
    .header('cache-control', `private, max-age=${secondsLeft}, immutable`)
    .type(`image/${extname(file).slice(1)}`)
    .send(createReadStream(file));
}

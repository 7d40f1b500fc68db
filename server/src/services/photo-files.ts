import { isoTime } from '@dispatch/domain';
import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { writeDurably } from './durable-files';
import { drawThumbnail, type ImageFormat } from './images';

/** Photos on disk, by their storage path. A file is written once and never changed. */
export class PhotoFiles {
  readonly #folder: string;

  constructor(folder: string) {
    this.#folder = folder;
  }

  /** Each upload gets a name of its own, so that two uploads of one photo cannot overwrite each other. */
  async store(bytes: Buffer, format: ImageFormat, now: number): Promise<string> {
    const storagePath = `${isoTime(now).slice(0, 7)}/${randomUUID()}.${format}`;
    await writeDurably(this.original(storagePath), bytes);
    return storagePath;
  }

  original(storagePath: string): string {
    return join(this.#folder, storagePath);
  }

  /** Asked each time, since a file is back as soon as its volume is. */
  holds(storagePath: string): boolean {
    return existsSync(this.original(storagePath));
  }

  /** Drawn when first asked for, which keeps uploads quick. */
  async thumbnail(storagePath: string): Promise<string> {
    const file = this.#thumbnailFile(storagePath);
    if (!existsSync(file))
      await writeDurably(file, await drawThumbnail(this.original(storagePath)));
    return file;
  }

  async remove(storagePath: string): Promise<void> {
    await rm(this.original(storagePath), { force: true });
    await rm(this.#thumbnailFile(storagePath), { force: true });
  }

  #thumbnailFile(storagePath: string): string {
    return join(this.#folder, 'thumbnails', `${storagePath}.jpeg`);
  }
}

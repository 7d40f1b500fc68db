import { isoTime } from '@dispatch/domain';
import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, rm, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { moveDurably, writeDurably } from './durable-files';
import { drawJpeg, type ImageFormat } from './images';
import { Outage, unlessOutage } from './outages';

const THUMBNAIL_EDGE = 400;

const MARKER_TEXT = `Container Service Dispatch keeps its photos here.
Without this file it takes the folder for a volume that is not mounted, and accepts no photos.
`;

/** What an upload that never ended has left behind. */
export interface Leftover {
  file: string;
  /** Set if its bytes had been stored already, so that a row may name them. */
  storagePath?: string;
}

/**
 * Photos on disk, by their storage path. A file is written once and never changed. An upload is
 * received into `incoming`, stored, and confirmed once a row names it. Until then a note stays in
 * `incoming`, so that clearing up never has to guess which stored files are safe to delete.
 */
export class PhotoFiles {
  /** Tells the photos' volume from the empty folder that it is mounted on. */
  readonly marker: string;
  readonly #folder: string;
  readonly #incoming: string;
  readonly #drawing = new Map<string, Promise<Buffer>>();

  constructor(folder: string) {
    this.#folder = folder;
    this.#incoming = join(folder, 'incoming');
    this.marker = join(folder, 'photo-folder.txt');
  }

  isMarked(): boolean {
    return existsSync(this.marker);
  }

  mark(): Promise<void> {
    return writeDurably(this.marker, Buffer.from(MARKER_TEXT));
  }

  /** Hands `work` a name for the bytes of an upload. The file is gone afterwards, unless stored. */
  async withIncoming<Result>(work: (file: string) => Promise<Result>): Promise<Result> {
    if (!this.isMarked()) throw new Outage('photos');
    if (!existsSync(this.#incoming)) await mkdir(this.#incoming, { recursive: true });
    const file = join(this.#incoming, randomUUID());
    try {
      return await work(file);
    } finally {
      if (existsSync(file)) await rm(file, { force: true });
    }
  }

  tryWriting(): Promise<void> {
    return this.withIncoming((file) => writeFile(file, Buffer.alloc(4096)));
  }

  /** Each upload gets a name of its own, so that two uploads of one photo cannot overwrite each other. */
  async store(incoming: string, format: ImageFormat, now: number): Promise<string> {
    const storagePath = `${isoTime(now).slice(0, 7)}/${randomUUID()}.${format}`;
    await writeFile(this.#note(storagePath), '');
    await moveDurably(incoming, this.original(storagePath));
    return storagePath;
  }

  confirm(storagePath: string): Promise<void> {
    return rm(this.#note(storagePath), { force: true });
  }

  async leftovers(untouchedSince: number): Promise<Leftover[]> {
    const leftovers: Leftover[] = [];
    for (const name of existsSync(this.#incoming) ? await readdir(this.#incoming) : []) {
      const file = join(this.#incoming, name);
      const touched = (await stat(file).catch(() => undefined))?.mtimeMs ?? Infinity;
      const storagePath = name.includes('_') ? name.replace('_', '/') : undefined;
      if (touched < untouchedSince) leftovers.push({ file, storagePath });
    }
    return leftovers;
  }

  original(storagePath: string): string {
    return join(this.#folder, storagePath);
  }

  /** Asked each time, since a file is back as soon as its volume is. */
  holds(storagePath: string): boolean {
    return existsSync(this.original(storagePath));
  }

  /** A JPEG. Drawn when first asked for, which keeps uploads quick. */
  thumbnail(storagePath: string): Promise<Buffer> {
    const file = this.#thumbnailFile(storagePath);
    if (existsSync(file)) return readFile(file);
    const drawing =
      this.#drawing.get(file) ??
      this.#drawThumbnail(storagePath, file).finally(() => this.#drawing.delete(file));
    this.#drawing.set(file, drawing);
    return drawing;
  }

  async remove(storagePath: string): Promise<void> {
    await rm(this.original(storagePath), { force: true });
    await rm(this.#thumbnailFile(storagePath), { force: true });
    await this.confirm(storagePath);
  }

  async #drawThumbnail(storagePath: string, file: string): Promise<Buffer> {
    const thumbnail = await drawJpeg(this.original(storagePath), THUMBNAIL_EDGE);
    await unlessOutage(writeDurably(file, thumbnail));
    return thumbnail;
  }

  #thumbnailFile(storagePath: string): string {
    return join(this.#folder, 'thumbnails', `${storagePath}.jpeg`);
  }

  #note(storagePath: string): string {
    return join(this.#incoming, storagePath.replace('/', '_'));
  }
}

import { produce, type Draft } from 'immer';
import { z } from 'zod';
import type { DeviceStorage, Cancel } from '../device';
import { Watched } from '../watched';

/** What is stored is damaged, or was written by a later release. */
export class UnreadableRecord extends Error {
  constructor() {
    super("The work saved on this device can't be read. It has been left as it is.");
  }
}

export class NotSaved extends Error {
  constructor(cause: unknown) {
    super("Couldn't save to this device. Free some storage and try again.", { cause });
  }
}

export interface RecordFormat<Value> {
  /** The record's own, and never a reply's, so that either can change alone. */
  schema: z.ZodType<Value>;
  /** Turns each released format, by its number, into the next. A released step is never edited. */
  upgrades: Partial<Record<number, z.ZodType<object>>>;
  empty: Value;
  /** A record that the server can supply again starts afresh when it is unreadable. */
  replaceable: boolean;
}

const numberedSchema = z.looseObject({ format: z.number() });

/** Happens in memory. The old text stays on disk until the next change replaces it whole. */
function upgrade<Value>(stored: unknown, target: RecordFormat<Value>): Value {
  const { format } = numberedSchema.parse(stored);
  const step = target.upgrades[format];
  return step
    ? upgrade({ ...step.parse(stored), format: format + 1 }, target)
    : target.schema.parse(stored);
}

/**
 * One JSON value under one storage key. A change is a single write, so a crash leaves all of it or
 * none, and listeners hear of it only once it is on disk.
 */
export class StoredRecord<Value> {
  readonly state: Watched<Value>;
  private text: string | null = null;

  constructor(
    private readonly storage: DeviceStorage,
    private readonly key: string,
    private readonly format: RecordFormat<Value>,
  ) {
    this.state = new Watched(format.empty);
  }

  get value(): Value {
    return this.state.value;
  }

  load(): Promise<Value> {
    return this.storage.exclusive(this.key, () => this.read());
  }

  /** Keeps up with other browser tabs. A failure shows at the next change, which reads again. */
  follow(): Cancel {
    return this.storage.onWriteElsewhere((key) => {
      if (key === this.key) this.load().catch(() => undefined);
    });
  }

  /** Changes what is on disk now, which another tab may have written since this one last looked. */
  change(recipe: (draft: Draft<Value>) => void): Promise<{ before: Value; after: Value }> {
    return this.storage.exclusive(this.key, async () => {
      const before = await this.read();
      const after = produce<Value>(before, (draft) => void recipe(draft));
      if (after !== before) await this.write(after);
      return { before, after };
    });
  }

  /** Moves an unreadable value to a key of its own, where it can still be rescued, and starts empty. */
  setAside(label: string): Promise<void> {
    return this.storage.exclusive(this.key, async () => {
      const text = await this.storage.read(this.key);
      if (text === null || this.takeIn(text)) return;
      await this.storage.write(`${this.key}/set-aside/${label}`, text);
      await this.write(this.format.empty);
    });
  }

  private async read(): Promise<Value> {
    const { replaceable } = this.format;
    const text = await this.storage.read(this.key).catch((cause: unknown) => {
      if (replaceable) return this.text;
      throw new Error("Couldn't read this device's storage. Close the app and open it again.", {
        cause,
      });
    });
    if (!this.takeIn(text) && !replaceable) throw new UnreadableRecord();
    return this.value;
  }

  /** Makes stored text the current value. False if it is not in this record's format. */
  private takeIn(text: string | null): boolean {
    if (text === this.text) return true;
    let value = this.format.empty;
    try {
      if (text !== null) value = upgrade(JSON.parse(text), this.format);
    } catch {
      return false;
    }
    this.show(text, value);
    return true;
  }

  private async write(value: Value): Promise<void> {
    const text = JSON.stringify(value);
    await this.storage.write(this.key, text).catch((cause: unknown) => {
      throw new NotSaved(cause);
    });
    this.show(text, value);
  }

  private show(text: string | null, value: Value): void {
    this.text = text;
    this.state.set(value);
  }
}

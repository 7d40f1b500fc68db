import { PASSWORD } from '../../../server/test/support/company';
import { Account, DriverSync } from '../../src';
import { fates, Link } from './link';

const forever = () => new Promise(() => undefined);

/** One run of the app, or one browser tab. Once killed, it never hears from its device again. */
export class RunningApp {
  alive = true;
  sync = null;
  account;
  writeListeners = new Set();
  private releases = new Set();

  constructor(private phone) {
    const { timeline, link, disk, files } = phone;
    const device = {
      newId: () => crypto.randomUUID(),
      network: (config) =>
        this.operate('request', () => link.carry(config, this.account.connection.value?.user.id)),
      clock: {
        now: () => timeline.now + phone.clockError,
        after: (delay, callback) => timeline.after(delay, () => this.alive && callback()),
      },
      storage: {
        read: (key) => this.operate('read', () => disk.get(key) ?? null),
        write: (key, value) => this.operate('write', () => phone.write(key, value, this)),
        exclusive: (name, work) => this.exclusive(name, work),
        onWriteElsewhere: (listener) => {
          this.writeListeners.add(listener);
          return () => this.writeListeners.delete(listener);
        },
      },
      photos: {
        keep: (name, uri) => this.operate('write', () => phone.keepFile(name, uri)),
        remove: (name) => this.operate('write', () => phone.removeFile(name)),
        open: (name) =>
          this.operate('read', () =>
            files.has(name)
              ? {
                  part: new Blob([files.get(name)], { type: 'image/jpeg' }),
                  bytes: files.get(name).length,
                }
              : null,
          ),
      },
    };
    this.account = new Account(device);
    this.account.connection.onChange((connection) => {
      this.sync?.close();
      const sync = (this.sync = connection && new DriverSync(device, connection));
      void sync?.open().then(() => sync.refresh());
    });
  }

  get actions() {
    return this.sync.actions;
  }

  get view() {
    return this.sync.view.value;
  }

  job(orderId) {
    return this.view.jobs.find(({ job }) => job.id === orderId);
  }

  kill() {
    this.alive = false;
    this.phone.apps.delete(this);
    this.releases.forEach((release) => release());
  }

  /** The phone's `diesAt` can end the app just before an operation takes effect, or just after. */
  private async operate(kind, operation) {
    if (this.alive && kind !== 'read' && this.phone.diesAt(kind, 'before')) this.kill();
    if (!this.alive) return forever();
    const outcome = (async () => operation())();
    await outcome.catch(() => undefined);
    if (this.alive && kind !== 'read' && this.phone.diesAt(kind, 'after')) this.kill();
    return this.alive ? outcome : forever();
  }

  private async exclusive(name, work) {
    if (!this.alive) return forever();
    const { locks } = this.phone;
    const previous = locks.get(name);
    let release;
    const held = new Promise((resolve) => (release = resolve));
    locks.set(name, Promise.all([previous, held]));
    this.releases.add(release);
    try {
      await previous;
      return await (this.alive ? work() : forever());
    } finally {
      this.releases.delete(release);
      release();
    }
  }
}

/** A phone's hardware, in memory, under the app's real account and queue. */
export class Phone {
  disk = new Map();
  files = new Map();
  /** The camera's temporary files, which the system may delete. */
  cacheFolder = new Map();
  locks = new Map();
  apps = new Set();
  link;
  clockError = 0;
  diskFull = false;
  diesAt = (_kind, _moment) => false;
  /** Called after each change to what is stored. */
  onStored = () => undefined;

  constructor(
    server,
    public timeline,
  ) {
    this.link = new Link(server, timeline);
  }

  /** The first of the running apps. */
  get app() {
    return [...this.apps][0];
  }

  async launch() {
    const app = new RunningApp(this);
    this.apps.add(app);
    void app.account.load();
    await this.timeline.pass(0);
    return app;
  }

  async restart() {
    this.apps.forEach((app) => app.kill());
    return this.launch();
  }

  async signIn({ user: { email } }) {
    const { account } = this.app;
    await this.timeline.settle(
      account.signIn('https://dispatch.example', '/auth/login', { email, password: PASSWORD }),
    );
    await this.timeline.pass(1000);
  }

  goOffline() {
    this.link.weather = () => fates.offline;
  }

  /** The network is back, and the system says so. */
  goOnline() {
    this.link.weather = () => fates.normal;
    this.apps.forEach((app) => void app.sync?.reconnect());
  }

  shoot(bytes) {
    const uri = `cache/${this.cacheFolder.size}.jpg`;
    this.cacheFolder.set(uri, bytes);
    return uri;
  }

  write(key, value, writer) {
    if (this.diskFull) throw new Error('ENOSPC');
    this.disk.set(key, value);
    this.onStored();
    for (const app of this.apps) {
      if (app !== writer) app.writeListeners.forEach((listener) => listener(key));
    }
  }

  keepFile(name, uri) {
    if (this.diskFull) throw new Error('ENOSPC');
    this.files.set(name, this.cacheFolder.get(uri));
  }

  removeFile(name) {
    this.files.delete(name);
    this.onStored();
  }
}

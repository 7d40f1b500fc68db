import { sessionSchema } from '@dispatch/domain';
import type { Device } from '../device';
import { StoredRecord } from '../stored/stored-record';
import { Watched } from '../watched';
import { Connection } from './connection';
import { ACCOUNT_FORMAT, type AccountRecord, type SignIn } from '../stored/account';
import { Transport } from './transport';

export type SignInRoute =
  '/auth/setup' | '/auth/login' | '/auth/accept-invite' | '/auth/magic-link/redeem';

/** Who is signed in on this device, and at which server. Browser tabs share it. */
export class Account {
  /** Replaced at each sign-in and sign-out. */
  readonly connection = new Watched<Connection | null>(null);
  private readonly stored: StoredRecord<AccountRecord>;

  constructor(private readonly device: Device) {
    this.stored = new StoredRecord(device.storage, 'account', ACCOUNT_FORMAT);
    this.stored.state.onChange((record) => this.connect(record));
    this.stored.follow();
  }

  get record(): Watched<AccountRecord> {
    return this.stored.state;
  }

  /** Reads the stored sign-in. It needs no network and no valid access token. */
  async load(): Promise<void> {
    await this.stored.load();
  }

  async signIn(serverUrl: string, route: SignInRoute, body: object): Promise<void> {
    const { server_time, ...session } = await new Transport(this.device, serverUrl).send({
      method: 'POST',
      url: route,
      body,
      expect: sessionSchema,
    });
    const clock_reading = { server: Date.parse(server_time), device: this.device.clock.now() };
    await this.replaceSignIn({ ...session, id: this.device.newId(), clock_reading }, serverUrl);
  }

  /**
   * Works offline, and leaves the driver's unsent work where it is. The server keeps the session
   * until `lastRequest` has ended, which nobody waits for.
   */
  signOut(lastRequest?: Promise<unknown>): Promise<void> {
    return this.replaceSignIn(null, this.stored.value.server_url, lastRequest);
  }

  private async replaceSignIn(
    sign_in: SignIn | null,
    server_url: string,
    lastRequest?: Promise<unknown>,
  ): Promise<void> {
    const { before } = await this.stored.change((record) =>
      Object.assign(record, { sign_in, server_url, ending: null }),
    );
    if (!before.sign_in) return;
    const body = { refresh_token: before.sign_in.refresh_token };
    // Without signal the token is forgotten all the same, and runs out on the server.
    Promise.allSettled([lastRequest])
      .then(() =>
        new Transport(this.device, before.server_url).send({
          method: 'POST',
          url: '/auth/logout',
          body,
        }),
      )
      .catch(() => undefined);
  }

  private connect({ sign_in, server_url }: AccountRecord): void {
    const previous = this.connection.value;
    if (previous?.signInId === sign_in?.id) return;
    previous?.close();
    this.connection.set(
      sign_in &&
        new Connection(this.device, server_url, sign_in, {
          save: (renewed) => this.amend(sign_in.id, { sign_in: renewed }),
          end: (ending) => this.amend(sign_in.id, { sign_in: null, ending }),
        }),
    );
  }

  /** A failed write loses nothing that the server does not say again. */
  private amend(signInId: string, changes: Partial<AccountRecord>): void {
    this.stored
      .change((record) => record.sign_in?.id === signInId && Object.assign(record, changes))
      .catch(() => undefined);
  }
}

import { companyDay, identitySchema, sessionSchema, userSchema } from '@dispatch/domain';
import type { Clock, Device } from '../device';
import { Watched } from '../watched';
import type { Ending, SignIn } from '../stored/account';
import { NoAnswer, Refusal, Transport, type Call } from './transport';

/** A role or status that this release does not know must not stop the sending of work. */
export const userIfKnown = { user: userSchema.nullable() };

const checkInSchema = identitySchema.extend(userIfKnown);
const renewalSchema = sessionSchema.extend(userIfKnown);
const newsSchema = renewalSchema.partial();

interface SignInKeeper {
  save(signIn: SignIn): void;
  end(reason: Ending): void;
}

/**
 * One sign-in's line to its server. It never carries another sign-in's token, so work that was
 * handed a connection cannot go out under the next user of the device.
 */
export class Connection {
  /** Whether the last request got an answer from our server. */
  readonly reachable = new Watched(true);
  private readonly transport: Transport;
  private readonly clock: Clock;
  private renewal: Promise<unknown> | null = null;
  private closed = false;

  constructor(
    device: Device,
    readonly serverUrl: string,
    private signIn: SignIn,
    private readonly keeper: SignInKeeper,
  ) {
    this.transport = new Transport(device, serverUrl);
    this.clock = device.clock;
  }

  get user(): SignIn['user'] {
    return this.signIn.user;
  }

  get signInId(): string {
    return this.signIn.id;
  }

  /** The server's time, carried forward on the device's clock. */
  now(): number {
    const { server, device } = this.signIn.clock_reading;
    return server + Math.max(0, this.clock.now() - device);
  }

  today(): string {
    return companyDay(this.now(), this.signIn.company.time_zone);
  }

  /** Resolves with the reply, or throws a Refusal or NoAnswer. Renews an expired token on the way. */
  async call<Reply>(call: Call<Reply>): Promise<Reply> {
    const token = this.signIn.access_token;
    try {
      return await this.send(call, token);
    } catch (error) {
      if (!(error instanceof Refusal) || error.reply.code !== 'unauthorized') throw error;
      if (this.signIn.access_token === token) await this.renewToken(call.signal);
      return this.send(call, this.signIn.access_token);
    }
  }

  /** Whether the server answers right now. Also picks up a new name, role or time zone. */
  async checkIn(limits?: Pick<Call, 'timeout' | 'signal'>): Promise<boolean> {
    try {
      await this.call({ url: '/me', expect: checkInSchema, ...limits });
      return true;
    } catch {
      return false;
    }
  }

  close(): void {
    this.closed = true;
  }

  private async send<Reply>(call: Call<Reply>, accessToken?: string): Promise<Reply> {
    if (this.closed) throw new NoAnswer();
    const sentAt = this.clock.now();
    try {
      const reply = await this.transport.send(call, accessToken);
      this.reachable.set(true);
      this.learnFrom(reply, sentAt);
      return reply;
    } catch (error) {
      if (!call.signal?.aborted) this.reachable.set(error instanceof Refusal);
      if (error instanceof Refusal && error.reply.code === 'deactivated') this.end('deactivated');
      throw error;
    }
  }

  /** Takes note of what a reply says about the time, the tokens, the user and the company. */
  private learnFrom(reply: unknown, sentAt: number): void {
    const { server_time, user, ...news } = newsSchema.safeParse(reply).data ?? {};
    if (!server_time) return;
    // The reply may have lain around for its whole round trip, say while the app was suspended.
    // So it corrects our estimate only as far as it proves it wrong.
    const device = this.clock.now();
    const earliest = Date.parse(server_time);
    const latest = earliest + Math.max(0, device - sentAt);
    const server = Math.min(Math.max(this.now(), earliest), latest);
    this.signIn = {
      ...this.signIn,
      ...news,
      user: user ?? this.user,
      clock_reading: { server, device },
    };
    this.keeper.save(this.signIn);
  }

  /** Calls that find the token expired together share one renewal. */
  private renewToken(signal?: AbortSignal): Promise<unknown> {
    const body = { refresh_token: this.signIn.refresh_token };
    this.renewal ??= this.send({
      method: 'POST',
      url: '/auth/refresh',
      body,
      expect: renewalSchema,
      signal,
    })
      .catch((error: unknown) => {
        if (error instanceof Refusal && error.reply.code === 'unauthorized') this.end('expired');
        // Whatever went wrong, it is no verdict on the call that is waiting.
        throw error instanceof Refusal && error.isFinal ? new NoAnswer(error) : error;
      })
      .finally(() => (this.renewal = null));
    return this.renewal;
  }

  private end(reason: Ending): void {
    this.close();
    this.keeper.end(reason);
  }
}

import type { FastifyInstance, FastifyRequest } from 'fastify';
import { setTimeout as sleep } from 'node:timers/promises';

/** Which requests a fault hits. By default, all of them until `clear()`. */
export interface Target {
  /** Tested against "POST /orders/…/complete". */
  match?: RegExp;
  times?: number;
}

interface Answer {
  status: number;
  type: string;
  body: string;
}

type Effect = ({ kind: 'fail' } & Answer) | { kind: 'delay'; ms: number } | { kind: 'drop-reply' };

/** The stand-in's switch. The shipped server has none. */
export class Faults {
  #rules: (Effect & Required<Target>)[] = [];

  constructor(app: FastifyInstance) {
    app.addHook('preParsing', async (request, reply) => {
      const delay = this.#take('delay', request);
      if (delay) await sleep(delay.ms, undefined, { ref: false });
      const failure = this.#take('fail', request);
      if (failure) await reply.code(failure.status).type(failure.type).send(failure.body);
    });
    app.addHook('onSend', (request, reply, _payload, done) => {
      if (this.#take('drop-reply', request)) reply.raw.destroy();
      else done();
    });
  }

  /** Answers without handling the request: by default, with an error page that is not ours. */
  fail({ match, times, ...answer }: Target & Partial<Answer> = {}): void {
    const page = { status: 503, type: 'text/plain', body: 'Switched off' };
    this.#add({ kind: 'fail', ...page, ...answer }, { match, times });
  }

  delay(ms: number, target: Target = {}): void {
    this.#add({ kind: 'delay', ms }, target);
  }

  /** Handles the request, then cuts the connection instead of answering. */
  dropReply(target: Target = {}): void {
    this.#add({ kind: 'drop-reply' }, target);
  }

  clear(): void {
    this.#rules = [];
  }

  #add(effect: Effect, { match = /./, times = Infinity }: Target): void {
    this.#rules.push({ ...effect, match, times });
  }

  #take<Kind extends Effect['kind']>(kind: Kind, { method, url }: FastifyRequest) {
    const rule = this.#rules.find(
      (each) => each.kind === kind && each.times > 0 && each.match.test(`${method} ${url}`),
    );
    if (rule) rule.times -= 1;
    return rule as Extract<Effect, { kind: Kind }> | undefined;
  }
}

import { MINUTE, type ErrorCode, type ErrorReply, type FieldErrors } from '@dispatch/domain';

/** The server's own "no". Thrown anywhere, it rolls back the write and becomes the reply. */
export class Refusal extends Error {
  readonly reply: ErrorReply;

  constructor(code: ErrorCode, message: string, details?: Pick<ErrorReply, 'fields' | 'order'>) {
    super(message);
    this.reply = { code, message, ...details };
  }
}

export class TooManyTries extends Refusal {
  constructor(readonly wait: number) {
    super('slow_down', `Too many tries. Wait ${Math.ceil(wait / MINUTE)} min and try again.`);
  }
}

export function notFound(what: string): Refusal {
  return new Refusal('not_found', `This ${what} does not exist`);
}

export function invalid(fields: FieldErrors): Refusal {
  return new Refusal('invalid', Object.values(fields)[0] ?? 'Check the form', { fields });
}

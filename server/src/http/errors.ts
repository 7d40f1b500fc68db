import {
  ERROR_HEADER,
  ERROR_STATUS,
  errorReplySchema,
  fieldErrorsOf,
  limits,
  SECOND,
  type ErrorReply,
} from '@dispatch/domain';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ZodError } from 'zod';
import { outageBehind } from '../services/outages';
import { invalid, notFound, Refusal, TooManyTries } from '../services/refusal';

/** The phone trusts no error but `{code, message}` under that code's status, so all take this way. */
export function sendError(error: Error, request: FastifyRequest, reply: FastifyReply): void {
  const answer = explain(error);
  if (answer.code === 'server_error')
    request.log.error({ err: error, req: request }, error.message);
  if (error instanceof TooManyTries)
    void reply.header('retry-after', Math.ceil(error.wait / SECOND));
  void reply
    .code(ERROR_STATUS[answer.code])
    .type('application/json')
    .header(ERROR_HEADER, answer.code)
    .header('cache-control', 'no-store')
    .send(JSON.stringify(errorReplySchema.parse(answer)));
}

function explain(error: Partial<FastifyError>): ErrorReply {
  if (error instanceof Refusal) return error.reply;
  const { statusCode = 500, validationContext, cause } = error;
  if (validationContext === 'params') return notFound('record').reply;
  if (validationContext && cause instanceof ZodError) {
    return invalid(fieldErrorsOf(cause.issues)).reply;
  }
  if (statusCode === 413) {
    return {
      code: 'too_large',
      message: `A request can be at most ${megabytes(limits.bodyBytes)}`,
    };
  }
  if (statusCode < 500) {
    return { code: 'malformed', message: `The request could not be read: ${error.message}` };
  }
  const message = outageBehind(error)?.message ?? 'Something went wrong on the server. Try again.';
  return { code: 'server_error', message };
}

export function megabytes(bytes: number): string {
  return `${bytes / 2 ** 20} MB`;
}

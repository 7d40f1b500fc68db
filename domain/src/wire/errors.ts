import { z } from 'zod';
import { orderSchema } from './orders';

/** Every error code, with the HTTP status that carries it. */
export const ERROR_STATUS = {
  malformed: 400,
  invalid_credentials: 401,
  unauthorized: 401,
  forbidden: 403,
  deactivated: 403,
  reassigned: 403,
  not_found: 404,
  stale: 409,
  cancelled: 409,
  wrong_status: 409,
  expired: 410,
  too_large: 413,
  invalid: 422,
  slow_down: 429,
  server_error: 500,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUS;

/** On every error of ours. It tells a code that a client does not know from a proxy's own JSON. */
export const ERROR_HEADER = 'dispatch-error';

/** A message for each field that is wrong, by the field's name. */
export type FieldErrors = Record<string, string>;

export const errorCodeSchema = z.enum(Object.keys(ERROR_STATUS) as ErrorCode[]);

export const errorReplySchema = z.object({
  code: errorCodeSchema,
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
  order: orderSchema.nullable().optional(),
});
export type ErrorReply = z.infer<typeof errorReplySchema>;

/** The first complaint about each field. */
export function fieldErrorsOf(
  issues: readonly Pick<z.core.$ZodIssue, 'path' | 'message'>[],
): FieldErrors {
  const errors: FieldErrors = {};
  for (const { path, message } of issues) errors[String(path[0] ?? 'body')] ??= message;
  return errors;
}

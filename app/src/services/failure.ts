import { Refusal, type RefusalReply } from '@dispatch/sync';

/** Why a call failed, as plain data that the store can hold and a form can show. */
export interface Failure extends Omit<RefusalReply, 'code'> {
  /** Left out when the server gave no verdict. */
  code?: RefusalReply['code'];
}

/** Takes what a call threw, or what the query cache kept of it. */
export function failureOf(error: unknown): Failure {
  if (error instanceof Refusal) return error.reply;
  return error instanceof Error ? { message: error.message } : (error as Failure);
}

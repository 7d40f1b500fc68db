import { describeFlag, type ErrorCode, type FlagReason, type Report } from '@dispatch/domain';

const refusals: Partial<Record<ErrorCode, string>> = {
  cancelled: 'The order had been cancelled',
  reassigned: 'The order had been taken from this driver',
  stale: 'The order had been changed',
  wrong_status: 'The order was no longer open',
  invalid: 'The report lacked something that the order needs',
};

/** Why a report was not applied. */
export function refusalOf({ refusal, resent }: Report): string | null {
  if (!refusal) return null;
  if (resent) return 'The server had lost this report, and the phone sent it again';
  return refusals[refusal] ?? 'The report could not be applied';
}

const SAID_ELSEWHERE: readonly FlagReason[] = ['refused', 'resent', 'problem', 'not_done'];

/** A report's flags, in words, but for its refusal and its problem. */
export function doubtsOf({ flags }: Report): string[] {
  return flags.filter(({ reason }) => !SAID_ELSEWHERE.includes(reason)).map(describeFlag);
}

import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';

/** V8 keeps some 30 MB spare for speed. This has it give them up for as long as `work` takes. */
export function withSmallHeap<Result>(work: () => Promise<Result>): Promise<Result> {
  setFlagsFromString('--optimize-for-size --expose-gc');
  runInNewContext('gc()');
  return work().finally(() => setFlagsFromString('--no-optimize-for-size --no-expose-gc'));
}

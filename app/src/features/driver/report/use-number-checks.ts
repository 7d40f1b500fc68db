import { SLOTS_OF, tidyContainerNumber, type Slot, type Work } from '@dispatch/domain';
import { adviseOnNumber, type FormEntries, type NumberAdvice } from '@dispatch/sync';
import { useMemo, useState } from 'react';
import { useStock } from '../workday/use-workday';

export interface NumberCheck extends NumberAdvice {
  slot: Slot;
  field: `${Slot}_number`;
  /** The typed number as it would be stored. */
  number: string;
  /** It is in no inventory but close to a number that is, so it is most likely a slip. */
  isDoubted: boolean;
  confirm: () => void;
}

function useNumberCheck(work: Work, slot: Slot, entries: FormEntries): NumberCheck {
  const stock = useStock();
  const field = `${slot}_number` as const;
  const typed = entries[field];
  const advice = useMemo(
    () => adviseOnNumber(stock, work, slot, typed),
    [stock, work, slot, typed],
  );
  const [confirmed, setConfirmed] = useState('');
  const number = advice.match?.number ?? tidyContainerNumber(typed);
  const isDoubted =
    !!number && !advice.match && advice.suggestions.length > 0 && number !== confirmed;
  return { ...advice, slot, field, number, isDoubted, confirm: () => setConfirmed(number) };
}

/** What the inventory says about each number that the work needs. */
export function useNumberChecks(work: Work, entries: FormEntries): NumberCheck[] {
  const checks = {
    placed: useNumberCheck(work, 'placed', entries),
    collected: useNumberCheck(work, 'collected', entries),
  };
  return SLOTS_OF[work.type].map((slot) => checks[slot]);
}

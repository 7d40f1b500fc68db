import { useState, type ReactElement } from 'react';
import { failureOf } from '../services/failure';
import { Banner } from './banner';

export interface WriteState {
  run: (work: () => Promise<unknown>) => Promise<void>;
  busy: boolean;
  /** Why the last run failed. */
  complaint: ReactElement | null;
}

/** The state of a write that has no form. */
export function useWrite(): WriteState {
  const [busy, setBusy] = useState(false);
  const [message, setMessage] = useState<string>();

  async function run(work: () => Promise<unknown>): Promise<void> {
    if (busy) return;
    setBusy(true);
    setMessage(undefined);
    await work().catch((error: unknown) => {
      const failure = failureOf(error);
      setMessage(Object.values(failure.fields ?? {})[0] ?? failure.message);
    });
    setBusy(false);
  }

  return { run, busy, complaint: message ? <Banner tone="danger" message={message} /> : null };
}

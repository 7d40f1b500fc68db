import { isoTime, MINUTE } from '@dispatch/domain';

/** A phone's idea of the server's time is never exact, so smaller errors are corrected quietly. */
const TOLERANCE = 2 * MINUTE;

export interface Stamp {
  at: string;
  /** The claimed time was impossible by more than the tolerance. */
  adjusted: boolean;
}

/** Holds a time that a device claims between the earliest and the latest that it can have been. */
export function holdStamp(claimed: string, earliest: number, latest: number): Stamp {
  const time = Date.parse(claimed);
  const held = Math.min(Math.max(time, earliest), latest);
  return { at: isoTime(held), adjusted: Math.abs(held - time) > TOLERANCE };
}

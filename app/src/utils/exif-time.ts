import { isoTime } from '@dispatch/domain';

export interface ExifTimes {
  /** `2015:04:10 20:12:23`, on the camera's clock. */
  DateTimeOriginal?: unknown;
  /** `+02:00` */
  OffsetTimeOriginal?: unknown;
}

/** Without an offset, the camera's clock is taken to be in this device's zone. */
export function timeTaken(tags: ExifTimes | null | undefined): string | null {
  const clock = /^(\d{4})\D(\d\d)\D(\d\d)\D(\d\d:\d\d:\d\d)/.exec(String(tags?.DateTimeOriginal));
  if (!clock) return null;
  const [, year, month, day, time] = clock;
  const [offset = ''] = /^[+-]\d\d:\d\d/.exec(String(tags?.OffsetTimeOriginal)) ?? [];
  const instant = Date.parse(`${year}-${month}-${day}T${time}${offset}`);
  // A camera whose clock was never set writes zeros.
  return instant > 0 ? isoTime(instant) : null;
}

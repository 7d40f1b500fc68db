import { USUAL_DAYS_ON_SITE, type Container } from '@dispatch/domain';
import type { ReactElement } from 'react';
import { Pill } from '../../../components/pill';
import { describeDays, useDaysOnSite } from './container-words';

export function DaysPill({ container }: { container: Container }): ReactElement | null {
  const days = useDaysOnSite(container);
  if (days === null) return null;
  return days > USUAL_DAYS_ON_SITE ? (
    <Pill label={describeDays(days)} tone="warning" icon="clock-alert-outline" />
  ) : (
    <Pill label={describeDays(days)} tone="neutral" />
  );
}

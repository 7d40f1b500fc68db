import type { ReactElement } from 'react';
import { Screen } from '../../../components/screen';
import { EmptyState } from '../../../components/states';
import { BackToTodayButton } from './back-to-today-button';

/** In place of a job that the office has taken away, or that never was this driver's. */
export function MissingJob({
  message = 'This job is not assigned to you.',
}: {
  message?: string;
}): ReactElement {
  return (
    <Screen title="Job">
      <EmptyState icon="lock-outline" message={message}>
        <BackToTodayButton />
      </EmptyState>
    </Screen>
  );
}

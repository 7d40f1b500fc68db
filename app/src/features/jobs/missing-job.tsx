import type { ReactElement } from 'react';
import { ActionButton } from '../../components/buttons';
import { Screen } from '../../components/screen';
import { EmptyState } from '../../components/states';
import { useDriverNavigation } from './driver-routes';

/** In place of a job that the office has taken away, or that never was this driver's. */
export function MissingJob(): ReactElement {
  const navigation = useDriverNavigation();
  return (
    <Screen title="Job">
      <EmptyState icon="lock-outline" message="This job is not assigned to you.">
        <ActionButton
          label="Back to Today"
          large
          onPress={() => navigation.popTo('DriverTabs', { screen: 'Today' })}
        />
      </EmptyState>
    </Screen>
  );
}

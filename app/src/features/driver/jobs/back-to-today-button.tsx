import type { ReactElement } from 'react';
import { ActionButton } from '../../../components/buttons';
import { useDriverNavigation } from './driver-routes';

export function BackToTodayButton(): ReactElement {
  const navigation = useDriverNavigation();
  return (
    <ActionButton
      label="Back to Today"
      large
      onPress={() => navigation.popTo('DriverTabs', { screen: 'Today' })}
    />
  );
}

import { countUnsent } from '@dispatch/sync';
import type { ReactElement } from 'react';
import { ActionButton, type ButtonProps } from '../../../components/buttons';
import { useDriverNavigation } from './driver-routes';
import { describeUnsent } from './job-words';
import { useWorkday } from '../workday/use-workday';

/** Says how much the office does not have yet, and leads to the list of it. */
export function UnsentButton({ style }: Pick<ButtonProps, 'style'>): ReactElement | null {
  const navigation = useDriverNavigation();
  const unsent = countUnsent(useWorkday().jobs);
  if (unsent.jobs === 0) return null;
  return (
    <ActionButton
      label={`Unsent: ${describeUnsent(unsent)}`}
      icon="cloud-upload-outline"
      onPress={() => navigation.navigate('Unsent')}
      style={style}
    />
  );
}

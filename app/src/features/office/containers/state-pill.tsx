import { containerStateLabels, type ContainerState } from '@dispatch/domain';
import type { ReactElement } from 'react';
import { Pill } from '../../../components/pill';
import type { Tone } from '../../../components/theme';

const tones: Record<ContainerState, Tone> = {
  in_yard: 'success',
  at_customer: 'info',
  in_transit: 'accent',
  maintenance: 'warning',
  retired: 'neutral',
};

export function StatePill({ state }: { state: ContainerState }): ReactElement {
  return <Pill label={containerStateLabels[state]} tone={tones[state]} />;
}

import type { Container } from '@dispatch/domain';
import { memo, type ReactElement } from 'react';
import { RecordRow } from '../../../components/record-row';
import { useOfficeNavigation } from '../common/routes';
import { CollectButtons, useOrderWork } from './collect-buttons';
import { DaysPill } from './days-pill';
import { StatePill } from './state-pill';

export const ContainerRow = memo(function ContainerRow(props: {
  container: Container;
}): ReactElement {
  const { container } = props;
  const navigation = useOfficeNavigation();
  const orderWork = useOrderWork();
  const isStanding = container.state === 'at_customer';
  return (
    <RecordRow
      title={container.number}
      subtitle={container.type_name}
      cells={[
        { icon: 'domain', text: container.customer_name },
        { icon: 'map-marker-outline', text: container.site_address },
      ]}
      status={<StatePill state={container.state} />}
      flags={isStanding ? [<DaysPill key="days" container={container} />] : []}
      action={
        isStanding && (
          <CollectButtons container={container} types={['pickup']} onChoose={orderWork} />
        )
      }
      onPress={() => navigation.push('Container', { id: container.id })}
    />
  );
});

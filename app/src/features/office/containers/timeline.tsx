import { orderTypeLabels, type TimelineEntry } from '@dispatch/domain';
import type { ReactElement } from 'react';
import { ActionButton } from '../../../components/buttons';
import { Card } from '../../../components/card';
import { IconLine } from '../../../components/record-row';
import { joinParts } from '../../../utils/format';
import { LoadedItems } from '../common/loaded';
import { useOfficeNavigation } from '../common/routes';
import { useCompanyTime } from '../common/use-company-time';
import { PhotoGrid } from '../../photos/photo-grid';
import { useTimeline } from './containers-api';
import { StatePill } from './state-pill';

/** A report is named by its work, unless it is too old to say. */
const KINDS: Record<TimelineEntry['kind'], string> = {
  report: 'Completed job',
  edit: 'Changed by the office',
  first_entry: 'First entered',
};

export function Timeline({ containerId }: { containerId: string }): ReactElement {
  const timeline = useTimeline(containerId);
  return (
    <LoadedItems source={timeline} empty="This container has not been moved yet.">
      {(entry) => <Move key={entry.id} entry={entry} renewLinks={timeline.refresh} />}
    </LoadedItems>
  );
}

function Move(props: { entry: TimelineEntry; renewLinks: () => unknown }): ReactElement {
  const { kind, at, by_name, state, order_id, order_number, order_type, ...entry } = props.entry;
  const navigation = useOfficeNavigation();
  const { showInstant } = useCompanyTime();
  return (
    <Card
      title={order_type ? orderTypeLabels[order_type] : KINDS[kind]}
      subtitle={joinParts(showInstant(at), by_name)}
      corner={<StatePill state={state} />}
      actions={
        order_id && (
          <ActionButton
            label={`Open order #${order_number}`}
            onPress={() => navigation.push('Order', { id: order_id })}
          />
        )
      }
    >
      {entry.site_address !== null && (
        <IconLine
          icon="map-marker-outline"
          text={entry.site_address}
          detail={entry.customer_name}
        />
      )}
      <PhotoGrid photos={entry.photos} address={entry.site_address} renewLinks={props.renewLinks} />
    </Card>
  );
}

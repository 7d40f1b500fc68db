import { limits, orderStatusLabels, type OrderDetail } from '@dispatch/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from 'react-native-paper';
import { ActionButton } from '../../../components/buttons';
import { Card, QuietText } from '../../../components/card';
import { useWrite } from '../../../components/use-write';
import { camera } from '../../../services/camera';
import { joinParts } from '../../../utils/format';
import { useCompanyTime } from '../common/use-company-time';
import { PhotoGrid } from '../../photos/photo-grid';
import { useAddPhotoMutation } from './orders-api';
import { ReportCard } from './report-card';

interface Props {
  order: OrderDetail;
  renewLinks: () => unknown;
}

/** The drivers' reports, newest first, each with its own photos. */
export function Reports({ order, renewLinks }: Props): ReactElement[] {
  return [...order.reports]
    .sort((a, b) => b.received_at.localeCompare(a.received_at))
    .map((report) => (
      <ReportCard
        key={report.id}
        report={report}
        address={order.site_address}
        photos={order.photos.filter(({ id }) => report.photo_ids.includes(id))}
        renewLinks={renewLinks}
      />
    ));
}

/** The photos that belong to no report. */
export function OtherPhotos({ order, renewLinks }: Props): ReactElement {
  const [addPhoto] = useAddPhotoMutation();
  const { run, busy, complaint } = useWrite();
  const reported = order.reports.flatMap(({ photo_ids }) => photo_ids);
  const photos = order.photos.filter(({ id }) => !reported.includes(id));

  const add = (): Promise<void> =>
    run(async () => {
      for (const pickedUri of await camera.pick('gallery', limits.photosPerReport)) {
        await addPhoto({ orderId: order.id, pickedUri }).unwrap();
      }
    });

  return (
    <Card
      title={reported.length > 0 ? 'Other photos' : 'Photos'}
      actions={<ActionButton label="Add photo" icon="image-plus" busy={busy} onPress={add} />}
    >
      {order.photos.length === 0 && <QuietText>No photos yet.</QuietText>}
      <PhotoGrid photos={photos} renewLinks={renewLinks} />
      {complaint}
    </Card>
  );
}

export function StatusHistory({ order }: { order: OrderDetail }): ReactElement {
  const { showInstant } = useCompanyTime();
  return (
    <Card title="Status history" testID="status-history">
      {order.events.length === 0 && <QuietText>Still a draft.</QuietText>}
      {order.events.map(({ id, from, to, by_name, at, note }) => (
        <View key={id}>
          <Text variant="labelLarge">{`${orderStatusLabels[from]} → ${orderStatusLabels[to]}`}</Text>
          <QuietText>{joinParts(showInstant(at), by_name, note)}</QuietText>
        </View>
      ))}
    </Card>
  );
}

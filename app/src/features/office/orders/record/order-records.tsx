import { orderStatusLabels, type OrderDetail } from '@dispatch/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from 'react-native-paper';
import { ActionButton } from '../../../../components/buttons';
import { Card, QuietText } from '../../../../components/card';
import { joinParts } from '../../../../utils/format';
import { useCompanyTime } from '../../common/use-company-time';
import { OrderPhotos } from './order-photos';
import { loosePhotos, useAddPhotos } from './use-add-photos';

interface Props {
  order: OrderDetail;
  renewLinks: () => unknown;
}

export function OtherPhotos({ order, renewLinks }: Props): ReactElement {
  const { add, busy, complaint } = useAddPhotos(order.id);
  const photos = loosePhotos(order);
  return (
    <Card
      title={photos.length < order.photos.length ? 'Other photos' : 'Photos'}
      actions={<ActionButton label="Add photo" icon="image-plus" busy={busy} onPress={add} />}
    >
      {order.photos.length === 0 && <QuietText>No photos yet.</QuietText>}
      <OrderPhotos photos={photos} address={order.site_address} renewLinks={renewLinks} />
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

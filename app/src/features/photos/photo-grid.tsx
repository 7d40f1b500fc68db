import type { Photo } from '@dispatch/domain';
import { useState, type ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';
import { Icon } from '../../components/icon';
import { PhotoViewer } from '../../components/photo-viewer';
import { radius, space, thumbnail, useAppTheme } from '../../components/theme';
import { useAccount } from '../account/use-account';

interface Props {
  photos: Photo[];
  /** Called as the viewer opens: a tablet that has slept holds links that have expired. */
  renewLinks: () => unknown;
}

export function PhotoGrid({ photos, renewLinks }: Props): ReactElement | null {
  const { serverUrl } = useAccount();
  const { tones } = useAppTheme();
  const [viewing, setViewing] = useState<number>();
  if (photos.length === 0) return null;

  const arrived = photos.filter(({ uploaded }) => uploaded);
  const awaited = photos.filter(({ uploaded }) => !uploaded);
  const tile = [styles.tile, { backgroundColor: tones.neutral.fill }];
  return (
    <View style={styles.grid}>
      {arrived.map(({ id, thumbnail_url }, index) => (
        <TouchableRipple
          key={id}
          role="button"
          aria-label={`Open photo ${index + 1}`}
          borderless
          style={tile}
          onPress={() => {
            renewLinks();
            setViewing(index);
          }}
        >
          <Image source={{ uri: `${serverUrl}${thumbnail_url}` }} style={thumbnail} />
        </TouchableRipple>
      ))}
      {awaited.map(({ id }) => (
        <View key={id} style={tile}>
          <Icon name="progress-upload" size={24} />
          <Text variant="labelMedium">On its way</Text>
        </View>
      ))}
      {viewing !== undefined && (
        <PhotoViewer
          uris={arrived.map(({ url }) => `${serverUrl}${url}`)}
          start={viewing}
          onClose={() => setViewing(undefined)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
  tile: {
    ...thumbnail,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    overflow: 'hidden',
  },
});

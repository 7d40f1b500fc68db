import { photoAbsenceLabels, type Photo } from '@dispatch/domain';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';
import { Icon } from '../../components/icon';
import { photoCaption, PhotoViewer } from '../../components/photo-viewer';
import { radius, space, thumbnail, useAppTheme } from '../../components/theme';
import { formatInstant } from '../../utils/format';
import { useAccount, useSignedIn } from '../account/use-account';

export interface PhotoGridProps {
  photos: Photo[];
  /** Where they were taken. */
  address?: string | null;
  /** What the viewer offers for a photo. */
  action?: (photo: Photo) => ReactNode;
  /** Called as the viewer opens: a tablet that has slept holds links that have expired. */
  renewLinks: () => unknown;
}

export function PhotoGrid(props: PhotoGridProps): ReactElement | null {
  const { photos, address, action, renewLinks } = props;
  const { time_zone } = useSignedIn().company;
  const { serverUrl } = useAccount();
  const { tones } = useAppTheme();
  const [viewing, setViewing] = useState<number>();
  if (photos.length === 0) return null;

  const arrived = photos.filter(({ uploaded }) => uploaded);
  const awaited = photos.filter(({ uploaded }) => !uploaded);
  const tile = [styles.tile, { backgroundColor: tones.neutral.fill }];
  const captionOf = ({ taken_at, source, file_taken_at }: Photo): string =>
    photoCaption({
      time: formatInstant(taken_at, time_zone),
      source,
      takenAt: file_taken_at && formatInstant(file_taken_at, time_zone),
      address,
    });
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
      {awaited.map(({ id, missing }) => (
        <View key={id} style={tile}>
          <Icon name={missing ? 'image-off-outline' : 'progress-upload'} size={24} />
          <Text variant="labelMedium" style={styles.label}>
            {missing ? photoAbsenceLabels[missing] : 'On its way'}
          </Text>
        </View>
      ))}
      {viewing !== undefined && (
        <PhotoViewer
          uris={arrived.map(({ url }) => `${serverUrl}${url}`)}
          start={viewing}
          caption={(index) => arrived[index] && captionOf(arrived[index])}
          action={(index) => arrived[index] && action?.(arrived[index])}
          onClose={() => setViewing(undefined)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
  label: { textAlign: 'center' },
  tile: {
    ...thumbnail,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    overflow: 'hidden',
  },
});

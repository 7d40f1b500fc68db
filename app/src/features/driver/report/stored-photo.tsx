import { photoFileName } from '@dispatch/sync';
import { useEffect, useState, type ReactElement } from 'react';
import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from '../../../components/icon';
import { radius, useAppTheme } from '../../../components/theme';
import { lendPhotoUri } from '../../../services/photo-files';

interface StoredPhotoProps {
  id: string;
  label: string;
  /** Shows all of the photo, where a thumbnail is cropped to its frame. */
  whole?: boolean;
  style: StyleProp<ViewStyle>;
}

/** A photo that is still on this device. */
export function StoredPhoto({ id, label, whole, style }: StoredPhotoProps): ReactElement {
  const { fill } = useAppTheme().tones.neutral;
  const [uri, setUri] = useState<string | null>();
  useEffect(() => lendPhotoUri(photoFileName(id), setUri), [id]);
  return (
    <View style={[styles.frame, { backgroundColor: fill }, style]}>
      {uri === null && <Icon name="image-off-outline" size={28} />}
      {!!uri && (
        <Image
          source={{ uri }}
          aria-label={label}
          resizeMode={whole ? 'contain' : 'cover'}
          // Android would otherwise hold each thumbnail in memory at full size.
          resizeMethod="resize"
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    overflow: 'hidden',
  },
});

import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, ThemeProvider } from 'react-native-paper';
import type { PhotoSource } from '../services/camera-types';
import { joinParts } from '../utils/format';
import { IconAction } from './buttons';
import { Layer } from './layer';
import { Repeatable } from './tap-guard';
import { darkTheme, space, useSafePadding } from './theme';
import { ZoomableImage } from './zoomable-image';

interface Props {
  uris: string[];
  start: number;
  /** Stands under the photo. */
  caption?: (index: number) => string | undefined;
  /** A button beside the caption. */
  action?: (index: number) => ReactNode;
  onClose: () => void;
}

/** Photos at full size, on dark ground in either theme. Open for as long as it is rendered. */
export function PhotoViewer({ uris, start, caption, action, onClose }: Props): ReactElement | null {
  const safePadding = useSafePadding();
  const [chosen, setChosen] = useState(start);
  // A photo can be removed while it is in view.
  const index = Math.min(chosen, uris.length - 1);
  const isEmpty = index < 0;
  useEffect(() => {
    if (isEmpty) onClose();
  }, [isEmpty, onClose]);
  if (isEmpty) return null;

  const title = `Photo ${index + 1} of ${uris.length}`;
  return (
    <Layer label="Photos" onClose={onClose}>
      <ThemeProvider theme={darkTheme}>
        <View style={[styles.viewer, safePadding]}>
          <View style={styles.bar}>
            <Text variant="titleMedium" style={styles.title}>
              {title}
            </Text>
            <Repeatable style={styles.arrows}>
              <IconAction
                icon="chevron-left"
                label="Previous photo"
                disabled={index === 0}
                onPress={() => setChosen(index - 1)}
              />
              <IconAction
                icon="chevron-right"
                label="Next photo"
                disabled={index === uris.length - 1}
                onPress={() => setChosen(index + 1)}
              />
            </Repeatable>
            <IconAction icon="close" label="Close" onPress={onClose} />
          </View>
          <Repeatable style={styles.picture}>
            <ZoomableImage key={index} uri={uris[index]} label={title} />
          </Repeatable>
          {(caption ?? action) && (
            <View style={styles.foot}>
              <Text variant="bodyLarge" style={styles.caption}>
                {caption?.(index)}
              </Text>
              {action?.(index)}
            </View>
          )}
        </View>
      </ThemeProvider>
    </Layer>
  );
}

interface PhotoFacts {
  time?: string | null;
  source?: PhotoSource | null;
  /** When a photo from the gallery was taken. */
  takenAt?: string | null;
  address?: string | null;
}

/** "6 Jan 2027, 14:05 · Gallery, taken 10 Apr 2015, 20:12 · 1 Sample Street" */
export function photoCaption({ time, source, takenAt, address }: PhotoFacts): string {
  const gallery = takenAt ? `Gallery, taken ${takenAt}` : 'Gallery';
  return joinParts(time, source && { camera: 'Camera', gallery }[source], address);
}

const row = { flexDirection: 'row', alignItems: 'center', gap: space.s } as const;

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: darkTheme.colors.background },
  bar: { ...row, padding: space.s },
  title: { flex: 1, paddingLeft: space.s },
  arrows: row,
  picture: { flex: 1 },
  foot: { ...row, flexWrap: 'wrap', padding: space.l },
  caption: { flexGrow: 1, flexShrink: 1, flexBasis: 280 },
});

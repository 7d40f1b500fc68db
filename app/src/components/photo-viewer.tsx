import { useState, type ReactElement } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { Text, ThemeProvider } from 'react-native-paper';
import { SafeAreaView } from 'react-native-safe-area-context';
import { IconAction } from './buttons';
import { darkTheme, space } from './theme';
import { ZoomableImage } from './zoomable-image';

interface Props {
  uris: string[];
  start: number;
  onClose: () => void;
}

/** Photos at full size, on dark ground in either theme. Open for as long as it is rendered. */
export function PhotoViewer({ uris, start, onClose }: Props): ReactElement {
  const [index, setIndex] = useState(start);
  const caption = `Photo ${index + 1} of ${uris.length}`;
  return (
    <Modal
      aria-label="Photos"
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <ThemeProvider theme={darkTheme}>
        <SafeAreaView style={styles.viewer}>
          <View style={styles.bar}>
            <Text variant="titleMedium" style={styles.caption}>
              {caption}
            </Text>
            <IconAction
              icon="chevron-left"
              label="Previous photo"
              disabled={index === 0}
              onPress={() => setIndex(index - 1)}
            />
            <IconAction
              icon="chevron-right"
              label="Next photo"
              disabled={index >= uris.length - 1}
              onPress={() => setIndex(index + 1)}
            />
            <IconAction icon="close" label="Close" onPress={onClose} />
          </View>
          <ZoomableImage key={index} uri={uris[index]} label={caption} />
        </SafeAreaView>
      </ThemeProvider>
    </Modal>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: darkTheme.colors.background },
  bar: { flexDirection: 'row', alignItems: 'center', gap: space.s, padding: space.s },
  caption: { flex: 1, paddingLeft: space.s },
});

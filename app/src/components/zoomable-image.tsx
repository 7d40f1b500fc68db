import { useState, type ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';

const WHOLE = { scale: 1, x: 0, y: 0 };
const DOUBLE_TAP_SCALE = 3;
const MAX_SCALE = 6;

type Zoom = typeof WHOLE;

const between = (least: number, value: number, most: number): number =>
  Math.min(Math.max(value, least), most);

/** Pinch or double-tap to read a container's number, and drag to move about. */
export function ZoomableImage({ uri, label }: { uri?: string; label: string }): ReactElement {
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  const [{ scale, x, y }, setZoom] = useState(WHOLE);

  function movedTo(zoom: Zoom): Zoom {
    const reach = (edge: number): number => ((zoom.scale - 1) * edge) / 2;
    const [across, down] = [reach(frame.width), reach(frame.height)];
    return { ...zoom, x: between(-across, zoom.x, across), y: between(-down, zoom.y, down) };
  }

  /** Keeps what is under the fingers where it is. */
  function scaledAround(zoom: Zoom, factor: number, pointX: number, pointY: number): Zoom {
    const scale = between(1, zoom.scale * factor, MAX_SCALE);
    const held = (offset: number, point: number): number =>
      point - ((point - offset) * scale) / zoom.scale;
    return movedTo({
      scale,
      x: held(zoom.x, pointX - frame.width / 2),
      y: held(zoom.y, pointY - frame.height / 2),
    });
  }

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) =>
      setZoom((zoom) => scaledAround(zoom, scaleChange, focalX, focalY)),
    ),
    Gesture.Pan().onChange(({ changeX, changeY }) =>
      setZoom((zoom) => movedTo({ ...zoom, x: zoom.x + changeX, y: zoom.y + changeY })),
    ),
    Gesture.Tap()
      .numberOfTaps(2)
      .onStart((tap) =>
        setZoom((zoom) =>
          zoom.scale > 1 ? WHOLE : scaledAround(zoom, DOUBLE_TAP_SCALE, tap.x, tap.y),
        ),
      ),
  );

  return (
    <GestureHandlerRootView>
      <GestureDetector gesture={gesture}>
        <View style={styles.frame} onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}>
          <Image
            source={{ uri }}
            accessibilityLabel={label}
            resizeMode="contain"
            style={{ flex: 1, transform: [{ translateX: x }, { translateY: y }, { scale }] }}
          />
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, overflow: 'hidden' } });

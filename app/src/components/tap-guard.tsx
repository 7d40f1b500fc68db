import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import {
  FINGER_REACH,
  GUARD_TIME,
  isRecent,
  type RepeatableProps,
  type Tap,
} from './tap-guard-types';

/** A finger that moves further than this is scrolling. */
const TAP_SLOP = 10;

let touch: (Tap & { swallowed: boolean; repeatable?: boolean }) | null = null;
let lastTap: Tap | null = null;
let guardedUntil = 0;

const isWithin = (reach: number, { x, y }: Tap, { nativeEvent }: GestureResponderEvent): boolean =>
  Math.hypot(nativeEvent.pageX - x, nativeEvent.pageY - y) <= reach;

/** To be called when what lies under the finger has just changed. */
export function guardLastTap(): void {
  if (isRecent(lastTap)) guardedUntil = Date.now() + GUARD_TIME;
}

function swallows(event: GestureResponderEvent): boolean {
  const { pageX: x, pageY: y } = event.nativeEvent;
  const at = Date.now();
  const swallowed = !!lastTap && at < guardedUntil && isWithin(lastTap.reach, lastTap, event);
  touch = { x, y, reach: FINGER_REACH, at, swallowed };
  return swallowed;
}

function noteTap(event: GestureResponderEvent): void {
  if (!touch || touch.swallowed || !isWithin(TAP_SLOP, touch, event)) return;
  lastTap = touch;
  guardedUntil = touch.repeatable ? 0 : Date.now() + GUARD_TIME;
}

/**
 * A tap meant for one screen never acts on the next: the spot that was tapped takes no further tap
 * for a moment. Every other spot does.
 */
export function TapGuard({ children }: { children: ReactNode }): ReactElement {
  return (
    <View
      testID="tap-guard"
      style={styles.fill}
      onStartShouldSetResponderCapture={swallows}
      onTouchEndCapture={noteTap}
    >
      {children}
    </View>
  );
}

/** Holds controls that are meant to be tapped in quick succession. */
export function Repeatable(props: RepeatableProps): ReactElement {
  return <View {...props} onTouchStart={() => touch && (touch.repeatable = true)} />;
}

const styles = StyleSheet.create({ fill: { flex: 1 } });

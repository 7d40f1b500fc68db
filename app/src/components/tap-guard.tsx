import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { FINGER_REACH, GUARD_TIME, type RepeatableProps, type Spot } from './tap-guard-types';

/** Less than half of the smallest control, so that a tap aimed at its neighbour is never this near. */
const SAME_CONTROL_REACH = 16;

let touch: (Spot & { swallowed: boolean; repeatable?: boolean }) | null = null;
let lastTap: Spot | null = null;
let guard = { reach: 0, until: 0 };

const isWithin = (reach: number, { x, y }: Spot, { nativeEvent }: GestureResponderEvent): boolean =>
  Math.hypot(nativeEvent.pageX - x, nativeEvent.pageY - y) <= reach;

function raiseGuard(reach: number): void {
  guard = { reach, until: performance.now() + GUARD_TIME };
}

/** To be called when what lies under the finger has just changed. */
export function guardLastTap(): void {
  raiseGuard(FINGER_REACH);
}

function swallows(event: GestureResponderEvent): boolean {
  const swallowed =
    !!lastTap && performance.now() < guard.until && isWithin(guard.reach, lastTap, event);
  if (!swallowed) lastTap = null;
  touch = { x: event.nativeEvent.pageX, y: event.nativeEvent.pageY, swallowed };
  return swallowed;
}

function noteTap(event: GestureResponderEvent): void {
  // A glove that slips still presses its button. A finger that moves further is scrolling.
  if (!touch || touch.swallowed || !isWithin(FINGER_REACH, touch, event)) return;
  lastTap = touch;
  if (touch.repeatable) guard.until = 0;
  else raiseGuard(SAME_CONTROL_REACH);
}

/**
 * A tap meant for one screen never acts on the next: the spot that was tapped takes no further tap
 * for a moment. The controls beside it do, unless they have only just appeared.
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

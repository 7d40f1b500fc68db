import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

/** The slowest double tap, and about as long as it takes to notice that a screen has changed. */
export const GUARD_TIME = 500;

/** How far from the first tap a gloved second one lands. */
export const FINGER_REACH = 32;

/** After this long, a finger no longer hovers where it last tapped. */
const HOVER_TIME = 5000;

export interface Tap {
  x: number;
  y: number;
  reach: number;
  at: number;
}

export const isRecent = (tap: Tap | null): tap is Tap => !!tap && Date.now() - tap.at < HOVER_TIME;

export interface RepeatableProps {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

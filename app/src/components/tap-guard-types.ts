import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

/** The slowest double tap, and about as long as it takes to notice that a screen has changed. */
export const GUARD_TIME = 500;

/** How far from the first tap a gloved second one lands. */
export const FINGER_REACH = 32;

export interface Spot {
  x: number;
  y: number;
}

export interface RepeatableProps {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

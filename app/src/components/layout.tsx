import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { space, useIsWide } from './theme';

interface TwoColumnsProps {
  left: ReactNode;
  right: ReactNode;
  /** Where they stand one after the other. */
  rightFirst?: boolean;
}

/** Two columns where there is room, and one after the other where there is not. */
export function TwoColumns({ left, right, rightFirst }: TwoColumnsProps): ReactElement {
  const wide = useIsWide();
  const columns = rightFirst && !wide ? { right, left } : { left, right };
  return (
    <View style={[styles.stack, wide && styles.beside]}>
      {Object.entries(columns).map(([side, column]) => (
        <View key={side} style={[styles.stack, wide && styles.half]}>
          {column}
        </View>
      ))}
    </View>
  );
}

/** Two short fields on one line. */
export function Pair({ left, right }: { left: ReactNode; right: ReactNode }): ReactElement {
  return (
    <View style={[styles.stack, styles.beside]}>
      <View style={styles.half}>{left}</View>
      <View style={styles.half}>{right}</View>
    </View>
  );
}

export function SectionTitle({ children }: { children: string }): ReactElement {
  return (
    <Text variant="titleMedium" role="heading" style={styles.title}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  stack: { gap: space.m },
  beside: { flexDirection: 'row', alignItems: 'flex-start' },
  half: { flex: 1 },
  title: { paddingTop: space.s },
});

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { space, useIsWide } from './theme';

/** Two columns where there is room, and one after the other where there is not. */
export function TwoColumns({ left, right }: { left: ReactNode; right: ReactNode }): ReactElement {
  const wide = useIsWide();
  return (
    <View style={[styles.stack, wide && styles.beside]}>
      <View style={[styles.stack, wide && styles.half]}>{left}</View>
      <View style={[styles.stack, wide && styles.half]}>{right}</View>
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

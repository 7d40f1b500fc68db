import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { QuietText } from '../../../components/card';
import { radius, space, useAppTheme } from '../../../components/theme';

interface ColumnProps {
  title: string;
  subtitle: string;
  count: number;
  children: ReactNode;
}

export function PlanColumn({ title, subtitle, count, children }: ColumnProps): ReactElement {
  const { tones } = useAppTheme();
  return (
    <View
      role="region"
      aria-label={title}
      style={[styles.column, { backgroundColor: tones.neutral.fill }]}
    >
      <View style={styles.heading}>
        <View style={styles.titles}>
          <Text variant="titleMedium" role="heading" numberOfLines={1} style={styles.title}>
            {title}
          </Text>
          <Text variant="titleMedium">{count}</Text>
        </View>
        <QuietText>{subtitle}</QuietText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flexGrow: 1, gap: space.s, padding: space.s, borderRadius: radius.card },
  heading: { padding: space.xs },
  titles: { flexDirection: 'row' },
  title: { flex: 1 },
});

import { takesJobs, type DayPlan } from '@dispatch/domain';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { Icon } from '../../../components/icon';
import { space, useAppTheme } from '../../../components/theme';
import { useLastInTouch } from '../team/use-last-in-touch';
import { useProgressWords } from '../team/use-progress-words';
import type { Column } from './columns';

interface Props {
  plan: DayPlan;
  column: Column;
  /** Whether all of its orders that can be moved are selected. */
  selected: boolean;
  onPress: () => void;
}

/** Says how a driver's day stands. A tap selects the whole column. */
export function ColumnHeading({ plan, column, selected, onPress }: Props): ReactElement {
  const { colors, tones } = useAppTheme();
  const lastInTouch = useLastInTouch();
  const progress = useProgressWords();
  const { title, driver, data } = column;
  const lines = driver
    ? [progress(plan, driver.id), takesJobs(driver) ? lastInTouch(driver) : 'No longer driving']
    : [`${data.length} waiting`, 'Tap one to pick a driver'];
  return (
    <Pressable
      role="checkbox"
      aria-checked={selected}
      aria-label={`Select all: ${title}`}
      onPress={onPress}
      style={[styles.heading, { backgroundColor: tones.neutral.fill }]}
    >
      <View style={styles.titles}>
        <Text variant="titleSmall" numberOfLines={1} style={styles.title}>
          {title}
        </Text>
        <Icon
          name={selected ? 'checkbox-multiple-marked' : 'checkbox-multiple-blank-outline'}
          size={18}
        />
      </View>
      {lines.map((line) => (
        <Text
          key={line}
          variant="bodySmall"
          style={[styles.line, { color: colors.onSurfaceVariant }]}
        >
          {line}
        </Text>
      ))}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: space.xs + 2, paddingVertical: space.xs },
  titles: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1, fontWeight: '700' },
  line: { letterSpacing: 0 },
});

import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { pageWidth, space, useAppTheme } from '../../../components/theme';
import { useWorkday } from '../workday/use-workday';
import { StorageTroubleBanner } from '../workday/work-banners';
import { isNoticed, JobNotice } from './job-notice';

/** Stands above the day's list and not in it, so that no scrolling can hide a refusal. */
export function PinnedNotices(): ReactElement | null {
  const { jobs, trouble } = useWorkday();
  const { colors } = useAppTheme();
  // The list's order changes with the office's edits, and would move a button from under the thumb.
  const noticed = jobs.filter(isNoticed).sort((a, b) => a.job.number - b.job.number);
  const count = noticed.length + (trouble ? 1 : 0);
  if (count === 0) return null;
  return (
    <View style={[styles.area, { borderColor: colors.outlineVariant }]}>
      {count > 1 && (
        <Text variant="titleMedium" style={[styles.column, { color: colors.error }]}>
          {`${count} notices`}
        </Text>
      )}
      <ScrollView contentContainerStyle={[styles.column, styles.notices]}>
        <StorageTroubleBanner />
        {noticed.map((view) => (
          <JobNotice key={view.job.id} view={view} />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { maxHeight: '52%', borderBottomWidth: 1 },
  column: {
    width: '100%',
    maxWidth: pageWidth.form,
    alignSelf: 'center',
    paddingHorizontal: space.l,
  },
  notices: { paddingVertical: space.s, gap: space.s },
});

import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { pageWidth, space, useAppTheme } from '../../../components/theme';
import { useWorkday } from '../workday/use-workday';
import { StorageTroubleBanner } from '../workday/work-banners';
import { JobNotice } from './job-notice';

/** Stands above the day's list and not in it, so that no scrolling can hide a refusal. */
export function PinnedNotices(): ReactElement | null {
  const { jobs, trouble } = useWorkday();
  const borderColor = useAppTheme().colors.outlineVariant;
  const noticed = jobs.filter(({ notice }) => notice);
  if (!trouble && noticed.length === 0) return null;
  return (
    <ScrollView style={[styles.area, { borderColor }]} contentContainerStyle={styles.notices}>
      <StorageTroubleBanner />
      {noticed.map((view) => (
        <JobNotice key={view.job.id} view={view} withLinks />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  area: { flexGrow: 0, flexShrink: 0, maxHeight: '42%', borderBottomWidth: 1 },
  notices: {
    width: '100%',
    maxWidth: pageWidth.form,
    alignSelf: 'center',
    paddingHorizontal: space.l,
    paddingVertical: space.s,
    gap: space.s,
  },
});

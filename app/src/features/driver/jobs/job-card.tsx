import { isStop, type JobView, type OwnReport } from '@dispatch/sync';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';
import { Card, Fact, QuietText } from '../../../components/card';
import { Pill } from '../../../components/pill';
import { space } from '../../../components/theme';
import { countOf, formatDay, formatWindow, joinParts } from '../../../utils/format';
import { useDriverNavigation } from './driver-routes';
import { JobChanges } from './job-news';
import { FatePill, JobReceipt, JobStatusPill } from './job-pills';
import { describeNumbers, jobName } from './job-words';
import { hasNextStep, NextStepButton } from './next-step-button';
import { SiteButtons, SiteNotes } from './site-parts';

export interface JobCardProps {
  view: JobView;
  /** Where an open job stands in the driver's day. Only the next one gets the bright button. */
  turn?: 'next' | 'waiting' | 'later';
  overdue?: boolean;
  /** Shows this report of the job, with the facts of its day, whatever became of the job since. */
  report?: OwnReport;
}

export const JobCard = memo(function JobCard(props: JobCardProps): ReactElement {
  const isOpen = isStop(props.view) && !props.report;
  return isOpen ? <OpenJobCard {...props} /> : <ClosedJobCard {...props} />;
});

function OpenJobCard({ view, turn, overdue }: JobCardProps): ReactElement {
  const { job } = view;
  const navigation = useDriverNavigation();
  const isNext = turn === 'next';
  const actions = (turn !== 'later' || view.hasDraft) && (
    <>
      {isNext && <SiteButtons job={job} />}
      <NextStepButton view={view} quiet={!isNext} />
    </>
  );
  return (
    <Card
      testID={`job-${job.number}`}
      title={jobName(job)}
      subtitle={joinParts(!!job.sequence && `Stop ${job.sequence}`, job.customer_name)}
      corner={<JobStatusPill view={view} />}
      onPress={() => navigation.navigate('Job', { id: job.id })}
      actions={actions}
      style={styles.card}
    >
      <JobChanges view={view} />
      <Text variant="titleMedium">{job.site_address}</Text>
      <Fact label="Container">{joinParts(job.expected_number, job.container_type_name)}</Fact>
      <Fact label="Time">{formatWindow(job) ?? 'Any time'}</Fact>
      {isNext && <SiteNotes job={job} brief />}
      {overdue && (
        <Pill tone="danger" icon="clock-alert-outline" label={`Due ${formatDay(job.date)}`} />
      )}
      <JobReceipt view={view} />
    </Card>
  );
}

/** A job that is over shrinks to its receipt. */
function ClosedJobCard({ view, report }: JobCardProps): ReactElement {
  const { job, reports, completion } = view;
  const navigation = useDriverNavigation();
  const shown = report ?? completion;
  const { type, customer_name, site_address } = shown?.work ?? job;
  const isLatest = !report || report.key === reports.at(-1)?.key;
  const lines = [
    site_address,
    describeNumbers(shown ?? job),
    joinParts(shown?.weight_note, !!shown?.photoCount && countOf(shown.photoCount, 'photo')),
    report?.problem,
  ];
  return (
    <Card
      testID={`job-${job.number}`}
      title={jobName({ type, number: job.number })}
      subtitle={customer_name}
      corner={report ? <FatePill report={report} /> : <JobStatusPill view={view} />}
      onPress={() => navigation.navigate('Job', { id: job.id })}
      actions={!report && hasNextStep(view) && <NextStepButton view={view} quiet />}
      style={styles.card}
    >
      <QuietText>{lines.filter(Boolean).join('\n')}</QuietText>
      {isLatest && <JobReceipt view={view} />}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { marginTop: space.m } });

import type { JobView } from '@dispatch/sync';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';
import { Card, Fact, QuietText } from '../../../components/card';
import { Pill } from '../../../components/pill';
import { space } from '../../../components/theme';
import { formatDay, formatWindow, joinParts } from '../../../utils/format';
import { useDriverNavigation } from './driver-routes';
import { JobReceipt, JobStatusPill } from './job-pills';
import { isToDo, jobName } from './job-words';
import { NextStepButton } from './next-step-button';

interface JobCardProps {
  view: JobView;
  /** Where an open job stands in the driver's day. Only the next one gets the bright button. */
  turn?: 'next' | 'waiting' | 'later';
  overdue?: boolean;
}

/** A job that is over shrinks to its receipt, so that the next one moves into view. */
export const JobCard = memo(function JobCard(props: JobCardProps): ReactElement {
  const { view, turn = 'later', overdue = false } = props;
  const { job } = view;
  const navigation = useDriverNavigation();
  const isOpen = isToDo(view);
  const numbers = joinParts(
    job.placed_number && `Placed ${job.placed_number}`,
    job.collected_number && `Collected ${job.collected_number}`,
  );
  return (
    <Card
      testID={`job-${job.number}`}
      title={jobName(job)}
      subtitle={joinParts(isOpen && !!job.sequence && `Stop ${job.sequence}`, job.customer_name)}
      corner={<JobStatusPill view={view} />}
      onPress={() => navigation.navigate('Job', { id: job.id })}
      actions={isOpen && turn !== 'later' && <NextStepButton job={job} quiet={turn !== 'next'} />}
      style={styles.card}
    >
      {isOpen ? (
        <>
          <Text variant="titleMedium">{job.site_address}</Text>
          <Fact label="Container">{job.container_type_name}</Fact>
          <Fact label="Time">{formatWindow(job) ?? 'Any time'}</Fact>
          {overdue && (
            <Pill tone="danger" icon="clock-alert-outline" label={`Due ${formatDay(job.date)}`} />
          )}
        </>
      ) : (
        <QuietText>{[job.site_address, numbers].filter(Boolean).join('\n')}</QuietText>
      )}
      <JobReceipt view={view} />
    </Card>
  );
});

const styles = StyleSheet.create({ card: { marginTop: space.m } });

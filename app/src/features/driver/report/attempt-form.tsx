import type { JobView } from '@dispatch/sync';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ActionButton, ButtonRow } from '../../../components/buttons';
import { Card, QuietText } from '../../../components/card';
import { TextField } from '../../../components/text-field';
import { space } from '../../../components/theme';
import { JobChanges } from '../jobs/job-news';
import { JobReminder } from '../jobs/job-reminder';
import { StartButton } from '../jobs/next-step-button';
import { useShift } from '../workday/use-workday';
import { ReportFrame } from './report-frame';
import { photoPart } from './report-parts';
import { useReportForm } from './use-report-form';

/** So that the usual cases need no typing in gloves. */
const USUAL_REASONS = ['Access blocked', 'Overloaded', 'Wrong material', 'Nobody on site'];

interface AttemptFormProps {
  view: JobView;
  onSent: () => void;
}

/** "Can't do this job". Its reason is its own, and the job's completion form stays as it is. */
export function AttemptForm({ view, onSent }: AttemptFormProps): ReactElement {
  const { job } = view;
  const { actions } = useShift().sync;
  const report = useReportForm(view, 'attempt', {
    send: ({ problem }) => actions.reportAttempt(job.id, problem ?? ''),
    onSent,
  });
  const { form, errors, enter } = report;
  const typed = form.problem ?? '';
  const lines = typed.split('\n').filter(Boolean);

  function toggle(usual: string): void {
    const chosen = lines.includes(usual)
      ? lines.filter((line) => line !== usual)
      : [...lines, usual];
    enter({ problem: chosen.join('\n') || null });
  }

  const reason = (
    <Card>
      <TextField
        label="What is the problem?"
        multiline
        value={typed}
        error={errors.problem}
        onChangeText={(text) => enter({ problem: text || null })}
      />
      <ButtonRow>
        {USUAL_REASONS.map((usual) => (
          <ActionButton
            key={usual}
            label={usual}
            look={lines.includes(usual) ? 'accent' : 'outlined'}
            onPress={() => toggle(usual)}
            style={styles.reason}
          />
        ))}
      </ButtonRow>
      <QuietText>No container is moved. The office decides what happens next.</QuietText>
    </Card>
  );

  return (
    <ReportFrame
      title="Can't do this job"
      report={report}
      send={{ label: 'Tell the office', icon: 'send-outline' }}
      parts={[
        { field: 'work', content: view.news?.kind === 'changed' && <JobChanges view={view} /> },
        { field: 'job', content: <JobReminder job={job} /> },
        {
          field: 'problem',
          name: 'what the problem is',
          isFilled: !!typed.trim(),
          content: reason,
        },
        photoPart(report, 'Photos (optional)'),
        {
          field: 'completion',
          content: view.toDo && <StartButton view={view} label="Do the job after all" quiet />,
        },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  reason: { flexGrow: 1, flexBasis: '45%', paddingHorizontal: space.s },
});

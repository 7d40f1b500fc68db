import { SLOTS_OF } from '@dispatch/domain';
import { checkCompletion, type JobView } from '@dispatch/sync';
import type { ReactElement } from 'react';
import { ActionButton } from '../../../components/buttons';
import { Card } from '../../../components/card';
import { SwitchRow } from '../../../components/switch-row';
import { TextField } from '../../../components/text-field';
import { JobNotice } from '../jobs/job-notice';
import { JobReminder } from '../jobs/job-reminder';
import { isToDo, jobName } from '../jobs/job-words';
import { WithdrawnBanner } from '../jobs/withdrawn-banner';
import { useShift } from '../workday/use-workday';
import { NumberField } from './number-field';
import { PhotoField } from './photo-field';
import { ReportFrame, type ReportPart } from './report-frame';
import { useReportForm } from './use-report-form';
import { WorkChange } from './work-change';

interface CompletionFormProps {
  view: JobView;
  onCompleted: () => void;
  onShowJob: () => void;
  onCannotDo: () => void;
}

export function CompletionForm(props: CompletionFormProps): ReactElement {
  const { view, onCompleted, onShowJob, onCannotDo } = props;
  const { job } = view;
  const { actions } = useShift().sync;
  const report = useReportForm(view, {
    check: checkCompletion,
    send: (entries) => actions.complete(job.id, entries),
    onSent: onCompleted,
  });
  const { form, errors, enter } = report;

  const numbers = SLOTS_OF[job.type].map((slot): ReportPart => {
    const field = `${slot}_number` as const;
    return {
      field,
      name: `${slot} number`,
      content: (
        <NumberField
          job={job}
          slot={slot}
          value={form[field]}
          error={errors[field]}
          onChange={(typed) => enter({ [field]: typed })}
        />
      ),
    };
  });

  const weight = (
    <Card>
      <TextField
        label="Weight note (optional)"
        value={form.weight_note}
        error={errors.weight_note}
        onChangeText={(weight_note) => enter({ weight_note })}
        returnKeyType="done"
      />
    </Card>
  );

  const problem = (
    <Card>
      <SwitchRow
        label="Report a problem"
        value={form.problem !== null}
        onChange={(flagged) => enter({ problem: flagged ? '' : null })}
      />
      {form.problem !== null && (
        <TextField
          label="What is the problem?"
          multiline
          value={form.problem}
          error={errors.problem}
          onChangeText={(typed) => enter({ problem: typed })}
        />
      )}
    </Card>
  );

  return (
    <ReportFrame
      title={jobName(job)}
      report={report}
      send={{ label: 'Complete', icon: 'check' }}
      parts={[
        { field: 'notice', content: view.notice && <JobNotice view={view} /> },
        { field: 'withdrawn', content: !isToDo(view) && <WithdrawnBanner view={view} /> },
        {
          field: 'work',
          name: "a look at the office's change",
          content: view.changedFrom && <WorkChange view={view} error={errors.work} />,
        },
        { field: 'job', content: <JobReminder job={job} onPress={onShowJob} /> },
        ...numbers,
        {
          field: 'photos',
          name: 'photo',
          content: <PhotoField title="Photos" orderId={job.id} report={report} />,
        },
        { field: 'weight_note', name: 'a shorter weight note', content: weight },
        { field: 'problem', name: 'what the problem is', content: problem },
        {
          field: 'attempt',
          content: isToDo(view) && (
            <ActionButton label="Can't do this job" icon="cancel" large onPress={onCannotDo} />
          ),
        },
      ]}
    />
  );
}

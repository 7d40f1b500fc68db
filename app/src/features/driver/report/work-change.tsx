import { entriesOf, type JobView } from '@dispatch/sync';
import { useState, type ReactElement } from 'react';
import { Banner } from '../../../components/banner';
import { ActionButton } from '../../../components/buttons';
import { FieldError } from '../../../components/text-field';
import { toastIfFails } from '../../../components/toasts';
import { describeChangedWork } from '../jobs/change-words';
import { useShift } from '../workday/use-workday';
import type { ReportFormState } from './use-report-form';

interface WorkChangeProps {
  view: JobView;
  report: ReportFormState;
  onSent: () => void;
}

/**
 * What the office changed under an open form. The container may stand at the first site by now, so
 * the driver says which work the form is about before it is sent.
 */
export function WorkChange({ view, report, onSent }: WorkChangeProps): ReactElement {
  const { actions } = useShift().sync;
  const { job, draft } = view;
  const [lacking, setLacking] = useState<string>();
  const error = lacking ?? report.errors.work;

  async function sendAsFirstOrdered(): Promise<void> {
    if (!(await report.photos.settle())) return;
    const errors = await actions.keepAsFirstOrdered(job.id, entriesOf(report.form));
    if (errors) setLacking(Object.values(errors).join('\n'));
    else onSent();
  }

  return (
    <Banner tone="warning" title="The office changed this job" message={describeChangedWork(view)}>
      {draft === 'completion' && (
        <ActionButton
          label="I did it as first ordered"
          large
          onPress={() => toastIfFails(sendAsFirstOrdered())}
        />
      )}
      <ActionButton
        label={draft === 'completion' ? 'Do it as now ordered' : "I've seen the change"}
        large
        onPress={() => toastIfFails(actions.acceptChange(job.id))}
      />
      {!!error && <FieldError message={error} />}
    </Banner>
  );
}

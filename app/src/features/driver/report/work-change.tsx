import { entriesOf, isFilledIn, type JobView } from '@dispatch/sync';
import { useState, type ReactElement } from 'react';
import { Banner } from '../../../components/banner';
import { ActionButton } from '../../../components/buttons';
import { FieldError } from '../../../components/text-field';
import { toastIfFails } from '../../../components/toasts';
import { describeChangedWork } from '../jobs/change-words';
import { WorkChoice } from '../jobs/work-choice';
import { useShift } from '../workday/use-workday';
import type { ReportFormState } from './use-report-form';

const AT_THE_NEW_SITE = 'For the new site, the form starts without these photos and notes.';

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
  const { job } = view;
  const [lacking, setLacking] = useState<string>();
  const error = lacking ?? report.errors.work;

  async function sendAsFirstOrdered(): Promise<void> {
    if (!(await report.photos.settle())) return;
    const errors = await actions.keepAsFirstOrdered(job.id, entriesOf(report.form));
    if (errors) setLacking(Object.values(errors).join('\n'));
    else onSent();
  }

  const accept = (): Promise<void> => actions.acceptChange(job.id);
  const mustSay = isFilledIn(report.form);
  const startsAfresh = mustSay && report.form.basis.site_id !== job.site_id;
  return (
    <Banner
      tone="warning"
      title="The office changed this job"
      message={describeChangedWork(view) + (startsAfresh ? `\n${AT_THE_NEW_SITE}` : '')}
    >
      {mustSay ? (
        <WorkChoice onFirstOrdered={sendAsFirstOrdered} onNowOrdered={accept} />
      ) : (
        <ActionButton label="I've seen the change" large onPress={() => toastIfFails(accept())} />
      )}
      {!!error && <FieldError message={error} />}
    </Banner>
  );
}

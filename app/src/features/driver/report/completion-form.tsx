import type { JobView } from '@dispatch/sync';
import type { ReactElement } from 'react';
import { ActionButton } from '../../../components/buttons';
import { useOpenForm } from '../jobs/driver-routes';
import { JobChanges, SeenButton } from '../jobs/job-news';
import { JobNotice } from '../jobs/job-notice';
import { JobReminder } from '../jobs/job-reminder';
import { jobName } from '../jobs/job-words';
import { WithdrawnBanner } from '../jobs/withdrawn-banner';
import { useShift } from '../workday/use-workday';
import { ReportFrame } from './report-frame';
import { numberParts, photoPart, problemPart, weightPart } from './report-parts';
import { useReportForm } from './use-report-form';
import { WorkChange } from './work-change';

interface CompletionFormProps {
  view: JobView;
  onCompleted: () => void;
}

export function CompletionForm({ view, onCompleted }: CompletionFormProps): ReactElement {
  const { job, toDo } = view;
  const { actions } = useShift().sync;
  const openForm = useOpenForm();
  const report = useReportForm(view, 'completion', {
    send: (entries) => actions.complete(job.id, entries),
    onSent: onCompleted,
  });

  const changes = view.changedFrom ? (
    <WorkChange view={view} report={report} onSent={onCompleted} />
  ) : (
    view.news?.kind === 'changed' && (
      <JobChanges view={view}>
        <SeenButton views={[view]} />
      </JobChanges>
    )
  );
  const cannotDo = (
    <ActionButton
      label="Can't do this job"
      icon="cancel"
      large
      onPress={() => openForm(job.id, 'attempt')}
    />
  );

  return (
    <ReportFrame
      title={jobName(job)}
      report={report}
      send={{ label: 'Complete', icon: 'check' }}
      parts={[
        { field: 'notice', content: view.notice && <JobNotice view={view} onForm /> },
        { field: 'withdrawn', content: !toDo && <WithdrawnBanner view={view} /> },
        { field: 'work', name: "a look at the office's change", content: changes },
        { field: 'job', content: <JobReminder job={job} /> },
        ...numberParts(report, (slot) =>
          slot === 'collected' && job.expected_number
            ? `The office expects ${job.expected_number}`
            : undefined,
        ),
        photoPart(report, 'Photos'),
        weightPart(report, { label: 'Weight note (optional)' }),
        problemPart(report),
        { field: 'attempt', content: toDo && cannotDo },
      ]}
    />
  );
}

import type { JobView, OwnReport } from '@dispatch/sync';
import { useState, type ReactElement } from 'react';
import { ActionButton } from '../../../components/buttons';
import { Card, QuietText } from '../../../components/card';
import { countOf, joinParts } from '../../../utils/format';
import { describeNumbers, jobName } from '../jobs/job-words';
import { useShift } from '../workday/use-workday';
import { ReportFrame } from './report-frame';
import { numberParts, photoPart, problemPart, weightPart } from './report-parts';
import { useReportForm } from './use-report-form';

interface AdditionFormProps {
  view: JobView;
  completion: OwnReport;
  onSent: () => void;
}

/** "Add to this job". Whatever is left blank stays as it was reported. */
export function AdditionForm({ view, completion, onSent }: AdditionFormProps): ReactElement {
  const { job } = view;
  const { work, weight_note, photoCount } = completion;
  const { actions } = useShift().sync;
  const report = useReportForm(view, 'addition', {
    send: (entries) => actions.addToJob(job.id, entries),
    onSent,
  });
  // The numbers are behind a tap of their own, so that no stray tap on a suggestion changes one.
  const [correcting, setCorrecting] = useState(report.numbers.some(({ number }) => number));

  const reported = (
    <Card title={jobName({ type: work.type, number: job.number })} subtitle={work.site_address}>
      <QuietText>{joinParts(describeNumbers(completion), countOf(photoCount, 'photo'))}</QuietText>
    </Card>
  );
  const correct = (
    <ActionButton
      label="Correct a number"
      icon="pencil-outline"
      large
      onPress={() => setCorrecting(true)}
    />
  );

  return (
    <ReportFrame
      title="Add to this job"
      report={report}
      send={{ label: 'Save', icon: 'check' }}
      parts={[
        { field: 'addition', name: 'a weight, a photo, a problem or a number', content: reported },
        weightPart(report, {
          label: 'Weight note',
          hint: weight_note ? `Reported so far: ${weight_note}` : undefined,
          // The ticket from the weighbridge is what most additions are for.
          autoFocus: !weight_note && !view.hasDraft,
        }),
        photoPart(report, 'More photos'),
        problemPart(report),
        ...(correcting
          ? numberParts(report, (slot) => `Reported so far: ${completion[`${slot}_number`]}`)
          : [{ field: 'numbers', content: correct }]),
      ]}
    />
  );
}

import {
  containerWarningLabels,
  MINUTE,
  type ErrorCode,
  type Photo,
  type Report,
} from '@dispatch/domain';
import type { ReactElement } from 'react';
import { Banner } from '../../../components/banner';
import { ActionButton, ButtonRow } from '../../../components/buttons';
import { Card, Fact, QuietText } from '../../../components/card';
import { Pill } from '../../../components/pill';
import { useWrite } from '../../../components/use-write';
import { countOf, joinParts } from '../../../utils/format';
import { useCompanyTime } from '../common/use-company-time';
import { PhotoGrid } from '../../photos/photo-grid';
import { useChangeReportMutation } from './orders-api';

const refusals: Partial<Record<ErrorCode, string>> = {
  cancelled: 'The order had been cancelled',
  reassigned: 'The order had been taken from this driver',
  stale: 'The order had been changed',
  wrong_status: 'The order was no longer open',
  invalid: 'The report lacked something that the order needs',
};

interface Props {
  report: Report;
  /** The order's address as it is now. */
  address: string | null;
  photos: Photo[];
  renewLinks: () => unknown;
}

/** What a driver sent, whether or not it could be applied. */
export function ReportCard({ report, address, photos, renewLinks }: Props): ReactElement {
  const { id, kind, refusal, at, received_at, handled_at, needs_attention } = report;
  const { showInstant } = useCompanyTime();
  const [changeReport] = useChangeReportMutation();
  const { run, busy, complaint } = useWrite();
  const markHandled = (handled: boolean): Promise<void> =>
    run(() => changeReport({ id, body: { handled } }).unwrap());

  const received = photos.filter(({ uploaded }) => uploaded).length;
  const cameLater = Date.parse(received_at) - Date.parse(at) > 5 * MINUTE;
  const doubts = report.warnings.map(
    ({ number, warning }) => `${number}: ${containerWarningLabels[warning]}`,
  );
  if (report.site_address && report.site_address !== address) {
    doubts.push(`The driver was sent to ${report.site_address}.`);
  }
  if (report.time_adjusted) doubts.push("The phone's clock was off, so the time is an estimate.");

  return (
    <Card
      testID="report"
      title={kind === 'attempt' ? "Couldn't do the job" : 'Completion'}
      subtitle={joinParts(report.by_name, showInstant(at))}
      corner={
        <ButtonRow>
          {refusal && <Pill label="Refused" tone="danger" />}
          {handled_at !== null && <Pill label="Handled" tone="success" />}
        </ButtonRow>
      }
      actions={
        (needs_attention || handled_at) && (
          <ActionButton
            label={handled_at ? 'Mark as not handled' : 'Mark handled'}
            look={handled_at ? 'plain' : 'accent'}
            busy={busy}
            onPress={() => markHandled(!handled_at)}
          />
        )
      }
    >
      {refusal && (
        <Banner
          tone="danger"
          title={refusals[refusal] ?? 'The report could not be applied'}
          message="Neither the order nor the inventory was changed. Check what is really on site."
        />
      )}
      {report.problem !== null && (
        <Banner tone="warning" title="Problem" message={report.problem} />
      )}
      {doubts.length > 0 && <Banner tone="warning" message={doubts.join('\n')} />}
      <Fact label="Placed">{report.placed_number}</Fact>
      <Fact label="Collected">{report.collected_number}</Fact>
      <Fact label="Weight note">{report.weight_note}</Fact>
      <Fact label="Reached the office">{cameLater ? showInstant(received_at) : null}</Fact>
      <PhotoGrid photos={photos} renewLinks={renewLinks} />
      {photos.length > 0 && (
        <QuietText>{`${received} of ${countOf(photos.length, 'photo')} received`}</QuietText>
      )}
      {complaint}
    </Card>
  );
}

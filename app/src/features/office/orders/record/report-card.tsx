import {
  isAcceptable,
  isClosed,
  reportOriginLabels,
  type OrderDetail,
  type Report,
} from '@dispatch/domain';
import type { ReactElement } from 'react';
import { Banner } from '../../../../components/banner';
import { ActionButton, ButtonRow, type ButtonProps } from '../../../../components/buttons';
import { Card, Fact, QuietText } from '../../../../components/card';
import { Pill } from '../../../../components/pill';
import { useWrite } from '../../../../components/use-write';
import { countOf, joinParts } from '../../../../utils/format';
import { useOfficeNavigation } from '../../common/routes';
import { useCompanyTime } from '../../common/use-company-time';
import { OrderPhotos } from './order-photos';
import { useChangeReportMutation } from './record-api';
import { ReportFacts } from './report-facts';
import { doubtsOf, refusalOf } from './report-words';

interface Props {
  report: Report;
  order: OrderDetail;
  renewLinks: () => unknown;
  onAccept: () => void;
  onCorrect: () => void;
}

/** The present word on one trip: standing, refused or taken back. */
export function ReportCard(props: Props): ReactElement {
  const { report, order, renewLinks } = props;
  const { kind, state, origin } = report;
  const { showInstant } = useCompanyTime();
  const photos = order.photos.filter(({ id }) => report.photo_ids.includes(id));
  const received = photos.filter(({ uploaded }) => uploaded).length;
  const [refusal, doubts] = [refusalOf(report), doubtsOf(report)];
  const title =
    report.id === order.report_id || state !== 'standing' ? 'Completion' : 'Earlier completion';

  return (
    <Card
      testID="report"
      title={kind === 'attempt' ? "Couldn't do the job" : title}
      subtitle={joinParts(report.by_name, showInstant(report.at))}
      corner={<StatePill report={report} />}
      actions={<ReportActions {...props} />}
    >
      {refusal !== null && (
        <Banner
          tone="danger"
          title={refusal}
          message="Neither the order nor the inventory was changed."
        />
      )}
      {report.problem !== null && (
        <Banner tone="warning" title="Problem" message={report.problem} />
      )}
      {doubts.length > 0 && <Banner tone="warning" message={doubts.join('\n')} />}
      <ReportFacts report={report} order={order} />
      {origin !== 'driver' && (
        <Fact label={reportOriginLabels[origin]}>
          {joinParts(report.entered_by_name, showInstant(report.received_at))}
        </Fact>
      )}
      <Fact label="Reason">{report.reason}</Fact>
      <OrderPhotos photos={photos} address={report.site_address} renewLinks={renewLinks} />
      {photos.length > 0 && (
        <QuietText>{`${received} of ${countOf(photos.length, 'photo')} received`}</QuietText>
      )}
    </Card>
  );
}

function StatePill({ report }: { report: Report }): ReactElement | null {
  if (report.state === 'refused')
    return <Pill label={report.resent ? 'Sent again' : 'Refused'} tone="danger" />;
  if (report.state === 'retracted') return <Pill label="Does not count" tone="neutral" />;
  if (report.kind === 'attempt') return null;
  if (report.corrected.length > 0) return <Pill label="Corrected" tone="success" />;
  return <Pill label={report.by_office ? "Office's entry" : 'Done'} tone="success" />;
}

/** What solves the problem comes first and brightest. Marking it handled only dismisses it. */
function ReportActions({ report, order, onAccept, onCorrect }: Props): ReactElement {
  const { id, handled_at, needs_attention } = report;
  const navigation = useOfficeNavigation();
  const { showInstant } = useCompanyTime();
  const [changeReport] = useChangeReportMutation();
  const { run, busy, complaint } = useWrite();

  function remedyFor(): ButtonProps | undefined {
    if (isAcceptable(report)) return { label: 'Accept as done', icon: 'check', onPress: onAccept };
    if (id === order.report_id)
      return { label: 'Correct', icon: 'pencil-outline', onPress: onCorrect };
    const isStuck = order.failed_attempt !== null && !isClosed(order.status);
    if (report.kind !== 'attempt' || !needs_attention || !isStuck) return undefined;
    const edit = (): void => navigation.push('EditOrder', { id: order.id });
    return { label: 'Plan again', icon: 'calendar-blank-outline', onPress: edit };
  }

  const remedy = remedyFor();
  return (
    <>
      {handled_at !== null && <QuietText>{`Handled ${showInstant(handled_at)}`}</QuietText>}
      {complaint}
      <ButtonRow>
        {remedy && <ActionButton {...remedy} look={needs_attention ? 'accent' : 'outlined'} />}
        {(needs_attention || handled_at !== null) && (
          <ActionButton
            label={handled_at ? 'Mark as not handled' : 'Mark handled'}
            look={handled_at ? 'plain' : remedy ? 'outlined' : 'accent'}
            busy={busy}
            onPress={() => run(() => changeReport({ id, body: { handled: !handled_at } }).unwrap())}
          />
        )}
      </ButtonRow>
    </>
  );
}

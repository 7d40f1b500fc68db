import { isAcceptable, reportOriginLabels, type OrderDetail, type Report } from '@dispatch/domain';
import { Fragment, useState, type ReactElement } from 'react';
import { Card, Fact } from '../../../../components/card';
import { Pill } from '../../../../components/pill';
import { joinParts } from '../../../../utils/format';
import { useCompanyTime } from '../../common/use-company-time';
import { AcceptDialog } from './accept-dialog';
import { CorrectDialog } from './correct-dialog';
import { ReportCard } from './report-card';
import { ReportFacts } from './report-facts';
import { doubtsOf, refusalOf } from './report-words';

interface Props {
  order: OrderDetail;
  renewLinks: () => unknown;
}

/** The standing completion, then what waits for the office, then the rest; under each, what it superseded. */
export function Reports({ order, renewLinks }: Props): ReactElement {
  // The dialogs stand here because a card goes away when its report is superseded.
  const [accepting, setAccepting] = useState<Report>();
  const [correcting, setCorrecting] = useState(false);
  const rankOf = ({ id, needs_attention }: Report): number =>
    id === order.report_id ? 0 : needs_attention ? 1 : 2;
  const present = order.reports
    .filter(({ state }) => state !== 'superseded')
    .sort((a, b) => rankOf(a) - rankOf(b) || b.received_at.localeCompare(a.received_at));
  // The driver may add to a report while its dialog is open, and the latest word is what counts.
  const latest = present.find(({ original_id }) => original_id === accepting?.original_id);
  if (latest && latest.id !== accepting?.id && isAcceptable(latest)) setAccepting(latest);

  return (
    <>
      {present.map((report) => (
        <Fragment key={report.original_id}>
          <ReportCard
            report={report}
            order={order}
            renewLinks={renewLinks}
            onAccept={() => setAccepting(report)}
            onCorrect={() => setCorrecting(true)}
          />
          <EarlierReports report={report} order={order} />
        </Fragment>
      ))}
      {order.reports.map(
        (report) =>
          report.continued_in && <SupersededCard key={report.id} report={report} order={order} />,
      )}
      {accepting && (
        <AcceptDialog
          key={accepting.id}
          order={order}
          report={accepting}
          onClose={() => setAccepting(undefined)}
        />
      )}
      {correcting && <CorrectDialog order={order} onClose={() => setCorrecting(false)} />}
    </>
  );
}

interface SupersededProps {
  report: Report;
  order: OrderDetail;
}

/** The report that this one took the place of, and so on back to the first. */
function EarlierReports({ report, order }: SupersededProps): ReactElement | undefined {
  const earlier = order.reports.find(({ superseded_by }) => superseded_by === report.id);
  return earlier && <SupersededCard report={earlier} order={order} />;
}

function SupersededCard({ report, order }: SupersededProps): ReactElement {
  const { showInstant } = useCompanyTime();
  // One that was accepted "as well" is superseded in another order, which its facts lead to.
  const by = order.reports.find(({ id }) => id === report.superseded_by);
  const passedOn = by ? doubtsOf(by) : [];
  const settled = doubtsOf(report).filter((doubt) => !passedOn.includes(doubt));
  return (
    <>
      <Card
        testID="superseded-report"
        title={reportOriginLabels[report.origin]}
        subtitle={joinParts(report.by_name, showInstant(report.at))}
        corner={<Pill label="Superseded" tone="neutral" />}
      >
        <ReportFacts report={report} order={order} />
        <Fact label="Problem">{report.problem}</Fact>
        <Fact label="Not applied">{refusalOf(report)}</Fact>
        <Fact label="Flagged">{settled.join('\n')}</Fact>
        <Fact label="Superseded by">
          {by && joinParts(by.entered_by_name, showInstant(by.received_at))}
        </Fact>
        <Fact label="Why">{by && (by.reason ?? reportOriginLabels[by.origin])}</Fact>
      </Card>
      <EarlierReports report={report} order={order} />
    </>
  );
}

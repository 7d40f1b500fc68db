import { orderDetailSchema, orderTypeLabels, type Photo } from '@dispatch/domain';
import type { JobView, OwnReport } from '@dispatch/sync';
import type { ReactElement } from 'react';
import { Card, Fact, QuietText } from '../../../components/card';
import { useIsOffline } from '../../../components/offline-banner';
import { api } from '../../../services/api';
import { countOf, formatInstant, joinParts } from '../../../utils/format';
import { useSignedIn } from '../../account/use-account';
import { PhotoGrid } from '../../photos/photo-grid';
import { FatePill, JobReceipt } from './job-pills';
import { SLOT_LABELS } from './job-words';
import { Note } from './site-parts';

const { useSentPhotosQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    // The count is no part of the call. It has the photos read again as each one arrives.
    sentPhotos: build.query<Photo[], { id: string; unsent: number }>({
      query: ({ id }) => ({
        url: `/orders/${id}`,
        expect: orderDetailSchema.pick({ photos: true }).transform(({ photos }) => photos),
      }),
    }),
  }),
});

/** All that the driver has reported on a job, newest first, and how much of it the office has. */
export function OwnWork({ view }: { view: JobView }): ReactElement {
  const reports = [...view.reports].reverse();
  return (
    <>
      {reports.length === 0 && <JobReceipt view={view} />}
      {reports.map((report, index) => (
        <Card
          key={report.key}
          title={index === 0 ? 'Your work' : 'Earlier'}
          corner={<FatePill report={report} />}
        >
          {index === 0 && <JobReceipt view={view} />}
          <ReportFacts report={report} />
          {index === 0 && reports.some(({ photoCount }) => photoCount > 0) && (
            <SentPhotos view={view} />
          )}
        </Card>
      ))}
    </>
  );
}

function ReportFacts({ report }: { report: OwnReport }): ReactElement {
  const { time_zone } = useSignedIn().company;
  const { work, kind, photoCount } = report;
  return (
    <>
      {report.fate === 'retracted' && (
        <QuietText>The office has taken this report back. Call them if that is wrong.</QuietText>
      )}
      <Fact label={kind === 'completion' ? 'Completed' : 'Reported'}>
        {formatInstant(report.at, time_zone)}
      </Fact>
      <Fact label="Job">{joinParts(orderTypeLabels[work.type], work.container_type_name)}</Fact>
      <Fact label="Site">{work.site_address}</Fact>
      <Fact label={SLOT_LABELS.placed}>{report.placed_number}</Fact>
      <Fact label={SLOT_LABELS.collected}>{report.collected_number}</Fact>
      <Fact label="Weight">{report.weight_note}</Fact>
      <Note
        label={kind === 'attempt' ? "Why it couldn't be done" : 'Problem'}
        text={report.problem}
      />
      <Note label="Why it was refused" text={report.refusal} />
      <Fact label="Proof">{photoCount > 0 ? countOf(photoCount, 'photo') : null}</Fact>
    </>
  );
}

/** The phone keeps no photo that the office has, so these need a signal. */
function SentPhotos({ view: { job, unsent } }: { view: JobView }): ReactElement | null {
  const offline = useIsOffline();
  const { data, isError, refetch } = useSentPhotosQuery(
    { id: job.id, unsent: unsent.length },
    { skip: offline },
  );
  if (offline) return <QuietText>Photos show when there is a signal.</QuietText>;
  if (isError) return <QuietText>Ask the office if you need to see the photos.</QuietText>;
  return data ? <PhotoGrid photos={data} renewLinks={refetch} /> : null;
}

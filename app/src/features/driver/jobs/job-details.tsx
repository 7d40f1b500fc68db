import { SLOTS_OF } from '@dispatch/domain';
import { expectedContainers, type JobView, type Job } from '@dispatch/sync';
import type { ReactElement } from 'react';
import { Text } from 'react-native-paper';
import { Card, Fact, QuietText } from '../../../components/card';
import { formatDay, formatWindow } from '../../../utils/format';
import { useStock } from '../workday/use-workday';
import { JobStatusPill } from './job-pills';
import { SiteButtons, SiteNotes } from './site-parts';

export function SiteCard({ job }: { job: Job }): ReactElement {
  return (
    <Card actions={<SiteButtons job={job} />}>
      <QuietText>{job.customer_name}</QuietText>
      <Text variant="titleLarge" selectable>
        {job.site_address}
      </Text>
      <Fact label="Phone">{job.customer_phone}</Fact>
      <SiteNotes job={job} />
    </Card>
  );
}

export function WorkCard({ view }: { view: JobView }): ReactElement {
  const { job } = view;
  const stock = useStock();
  const collects = view.toDo && SLOTS_OF[job.type].includes('collected');
  const onSite = collects ? expectedContainers(stock, job, 'collected') : null;
  return (
    <Card title={job.container_type_name} corner={<JobStatusPill view={view} />}>
      <Fact label="Expected container">{view.toDo ? job.expected_number : null}</Fact>
      <Fact label="Recorded on site">
        {onSite && (onSite.map(({ number }) => number).join(', ') || 'None recorded')}
      </Fact>
      <Fact label="Material">{job.material}</Fact>
      <Fact label="Date">{formatDay(job.date)}</Fact>
      <Fact label="Time">{formatWindow(job) ?? 'Any time'}</Fact>
    </Card>
  );
}

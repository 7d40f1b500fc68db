import { SLOTS_OF } from '@dispatch/domain';
import { expectedContainers, type JobView, type Job } from '@dispatch/sync';
import type { ReactElement } from 'react';
import { Linking, View } from 'react-native';
import { Text } from 'react-native-paper';
import { ActionButton } from '../../../components/buttons';
import { Card, Fact, QuietText } from '../../../components/card';
import { toast } from '../../../components/toasts';
import { openInMaps } from '../../../services/maps';
import { dialLink } from '../../../utils/dial-link';
import { formatDay, formatInstant, formatWindow } from '../../../utils/format';
import { useSignedIn } from '../../account/use-account';
import { useStock } from '../workday/use-workday';
import { JobReceipt, JobStatusPill } from './job-pills';
import { isToDo, SLOT_LABELS } from './job-words';

function Note({ label, text }: { label: string; text: string | null }): ReactElement | null {
  if (!text) return null;
  return (
    <View>
      <QuietText>{label}</QuietText>
      <Text variant="bodyLarge" selectable>
        {text}
      </Text>
    </View>
  );
}

export function SiteCard({ job }: { job: Job }): ReactElement {
  const { customer_phone: phone } = job;
  const link = phone && dialLink(phone);
  const actions = (
    <>
      <ActionButton
        label="Open in maps"
        icon="map-marker-outline"
        large
        onPress={() =>
          openInMaps(job.site_address).catch(() => toast.failed('This device has no maps app'))
        }
      />
      {!!link && (
        <ActionButton
          label={`Call ${phone}`}
          icon="phone-outline"
          onPress={() =>
            Linking.openURL(link).catch(() => toast.failed("This device can't make calls"))
          }
        />
      )}
    </>
  );
  return (
    <Card actions={actions}>
      <QuietText>{job.customer_name}</QuietText>
      <Text variant="titleLarge" selectable>
        {job.site_address}
      </Text>
      <Note label="Access" text={job.access_notes} />
      <Note label="Notes" text={job.notes} />
    </Card>
  );
}

export function WorkCard({ view }: { view: JobView }): ReactElement {
  const { job } = view;
  const stock = useStock();
  const collects = isToDo(view) && SLOTS_OF[job.type].includes('collected');
  const onSite = collects ? expectedContainers(stock, job, 'collected') : null;
  return (
    <Card title={job.container_type_name} corner={<JobStatusPill view={view} />}>
      <Fact label="Expected on site">
        {onSite && (onSite.map(({ number }) => number).join(', ') || 'None recorded')}
      </Fact>
      <Fact label="Material">{job.material}</Fact>
      <Fact label="Date">{formatDay(job.date)}</Fact>
      <Fact label="Time">{formatWindow(job) ?? 'Any time'}</Fact>
    </Card>
  );
}

/** What the driver has reported, and how much of it the office has. */
export function OwnWorkCard({ view }: { view: JobView }): ReactElement | null {
  const { job } = view;
  const { time_zone } = useSignedIn().company;
  if (!view.receipt && !view.hasDraft) return null;
  return (
    <Card title="Your work">
      <JobReceipt view={view} />
      <Fact label="Completed">
        {job.completed_at && formatInstant(job.completed_at, time_zone)}
      </Fact>
      <Fact label={SLOT_LABELS.placed}>{job.placed_number}</Fact>
      <Fact label={SLOT_LABELS.collected}>{job.collected_number}</Fact>
      <Fact label="Weight">{job.weight_note}</Fact>
      <Note label="Problem" text={job.problem} />
      <Note label="Why it couldn't be done" text={job.failed_attempt} />
    </Card>
  );
}

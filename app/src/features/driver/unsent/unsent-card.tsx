import { isPhoto, type JobView, type PendingAction, type PendingPhoto } from '@dispatch/sync';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../../components/buttons';
import { Card, Fact, QuietText } from '../../../components/card';
import { ConfirmedButton } from '../../../components/confirmed-button';
import { space, thumbnail } from '../../../components/theme';
import { toastIfFails } from '../../../components/toasts';
import { countOf, formatInstant } from '../../../utils/format';
import { useSignedIn } from '../../account/use-account';
import { useOpenForm } from '../jobs/driver-routes';
import { JobReceipt } from '../jobs/job-pills';
import { jobName } from '../jobs/job-words';
import { StoredPhoto } from '../report/stored-photo';
import { useShift } from '../workday/use-workday';
import { DiscardFormButton } from '../jobs/discard-form-button';

const STEP_LABELS: Record<Exclude<PendingAction['kind'], 'photo'>, string> = {
  start: 'Started',
  complete: 'Completed',
  attempt: "Couldn't do",
  amend: 'Added to',
  'discard-photo': 'Photo discarded',
};

function StuckPhoto({ photo }: { photo: PendingPhoto }): ReactElement {
  const { actions } = useShift().sync;
  return (
    <View style={styles.photoRow}>
      <StoredPhoto id={photo.id} label="Photo that is stuck" style={thumbnail} />
      <View style={styles.beside}>
        <QuietText>{photo.failure}</QuietText>
        <ConfirmedButton
          label="Discard photo"
          question="Discard this photo?"
          consequence="It is deleted from this device for good, and the office is told that it will not come."
          onConfirm={() => actions.discardPhoto(photo.id)}
        />
      </View>
    </View>
  );
}

/** All of one job's work that exists only on this device. */
export const UnsentCard = memo(function UnsentCard({ view }: { view: JobView }): ReactElement {
  const { job, unsent, draft, stuckPhotos } = view;
  const { actions } = useShift().sync;
  const { time_zone } = useSignedIn().company;
  const openForm = useOpenForm();
  const waiting = unsent.filter(isPhoto).length - stuckPhotos.length;
  return (
    <Card
      testID={`unsent-${job.number}`}
      title={jobName(job)}
      subtitle={job.site_address}
      style={styles.card}
    >
      <JobReceipt view={view} />
      {unsent.map(
        ({ id, kind, created_at }) =>
          kind !== 'photo' && (
            <Fact key={id} label={STEP_LABELS[kind]}>
              {formatInstant(created_at, time_zone)}
            </Fact>
          ),
      )}
      {waiting > 0 && <Fact label="Waiting to go">{countOf(waiting, 'photo')}</Fact>}
      {stuckPhotos.map((photo) => (
        <StuckPhoto key={photo.id} photo={photo} />
      ))}
      {stuckPhotos.length > 0 && (
        <ActionButton
          label="Retry upload"
          icon="refresh"
          look="accent"
          large
          onPress={() => toastIfFails(actions.retryPhotos(job.id))}
        />
      )}
      {draft && (
        <>
          <ActionButton
            label="Open form"
            icon="arrow-right"
            large
            onPress={() => openForm(job.id, draft)}
          />
          <DiscardFormButton job={job} />
        </>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { marginBottom: space.m },
  photoRow: { flexDirection: 'row', gap: space.m },
  beside: { flex: 1, gap: space.xs, justifyContent: 'space-between' },
});

import type { ReactElement } from 'react';
import { Text } from 'react-native-paper';
import { Banner } from '../../components/banner';
import { ErrorState, WaitingState } from '../../components/states';
import { failureOf } from '../../services/failure';
import { LeaveLinkButton } from './link-exits';

interface Props {
  error?: unknown;
  refetch: () => unknown;
}

/** Stands in for a link's form until the server has said that the link is good. */
export function UnreadyLink({ error, refetch }: Props): ReactElement {
  const failure = error ? failureOf(error) : undefined;
  if (failure?.code !== 'expired' && failure?.code !== 'deactivated') {
    return (
      <>
        {failure ? <ErrorState message={failure.message} onRetry={refetch} /> : <WaitingState />}
        <LeaveLinkButton />
      </>
    );
  }
  // The server says this of an invitation that has been accepted.
  const advice = failure.fields?.token;
  return (
    <>
      <Banner tone={advice ? 'warning' : 'danger'} message={failure.message} />
      {advice && <Text variant="bodyLarge">{advice}</Text>}
      <LeaveLinkButton main />
    </>
  );
}

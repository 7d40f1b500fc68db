import type { ReactElement } from 'react';
import { Text } from 'react-native-paper';
import { Banner } from '../../components/banner';
import { MainButton } from '../../components/buttons';
import { ErrorState, WaitingState } from '../../components/states';
import { failureOf } from '../../services/failure';
import { useAccount } from '../account/use-account';
import { useLeaveLink } from './use-leave-link';

interface Props {
  error?: unknown;
  refetch: () => unknown;
}

/** Stands in for a link's form until the server has said that the link is good. */
export function UnreadyLink({ error, refetch }: Props): ReactElement {
  const { signedIn } = useAccount();
  const leave = useLeaveLink();
  if (!error) return <WaitingState />;

  const { code, message, fields } = failureOf(error);
  if (code !== 'expired' && code !== 'deactivated') {
    return <ErrorState message={message} onRetry={refetch} />;
  }
  // The server says this of an invitation that has been accepted.
  const advice = fields?.token;
  return (
    <>
      <Banner tone={advice ? 'warning' : 'danger'} message={message} />
      {advice && <Text variant="bodyLarge">{advice}</Text>}
      {advice && !signedIn && <MainButton label="Sign in" onPress={leave} />}
    </>
  );
}

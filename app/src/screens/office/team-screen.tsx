import {
  roleLabels,
  userStatusLabels,
  type SentInvitation,
  type UserStatus,
} from '@dispatch/domain';
import { useState, type ReactElement } from 'react';
import { Pill } from '../../components/pill';
import { RecordRow } from '../../components/record-row';
import type { Tone } from '../../components/theme';
import { ListScreen } from '../../features/office/common/list-screen';
import { InviteDialog, SentDialog } from '../../features/office/team/invitation-dialogs';
import { MemberDialog } from '../../features/office/team/member-dialog';
import { useTeam } from '../../features/office/team/team-api';
import { useLastInTouch } from '../../features/office/team/use-last-in-touch';

const tones: Record<UserStatus, Tone> = {
  invited: 'warning',
  active: 'success',
  deactivated: 'neutral',
};

export function TeamScreen(): ReactElement {
  const team = useTeam();
  const lastInTouch = useLastInTouch();
  const [inviting, setInviting] = useState(false);
  const [memberId, setMemberId] = useState<string>();
  const [sent, setSent] = useState<SentInvitation>();
  const member = team.data?.find(({ id }) => id === memberId);

  // iOS opens no second dialog beside one that is still open.
  const dialog = inviting ? (
    <InviteDialog onSent={setSent} onClose={() => setInviting(false)} />
  ) : member ? (
    <MemberDialog member={member} onResent={setSent} onClose={() => setMemberId(undefined)} />
  ) : (
    sent && <SentDialog invitation={sent} onClose={() => setSent(undefined)} />
  );

  return (
    <>
      <ListScreen
        title="Team"
        source={team}
        empty={{ icon: 'account-group-outline', message: 'Nobody is here yet – invite a driver.' }}
        add={{ label: 'Invite driver', onPress: () => setInviting(true) }}
        row={(user) => (
          <RecordRow
            title={user.name || user.email}
            subtitle={user.name && user.email}
            cells={[
              { icon: 'badge-account-outline', text: roleLabels[user.role] },
              { icon: 'phone-outline', text: user.phone },
              {
                icon: 'access-point',
                text: user.role === 'driver' && user.status === 'active' ? lastInTouch(user) : null,
              },
            ]}
            status={<Pill label={userStatusLabels[user.status]} tone={tones[user.status]} />}
            onPress={() => setMemberId(user.id)}
          />
        )}
      />
      {dialog}
    </>
  );
}

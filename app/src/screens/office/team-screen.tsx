import { roleLabels, type SentInvitation } from '@dispatch/domain';
import { useState, type ReactElement } from 'react';
import { Pill } from '../../components/pill';
import { RecordRow } from '../../components/record-row';
import { ListScreen } from '../../features/office/common/list-screen';
import { InviteDialog, SentDialog } from '../../features/office/team/invitation-dialogs';
import { MemberDialog } from '../../features/office/team/member-dialog';
import { statusOf } from '../../features/office/team/member-status';
import { useInvitationOf, useTeam } from '../../features/office/team/team-api';
import { useLastInTouch } from '../../features/office/team/use-last-in-touch';

export function TeamScreen(): ReactElement {
  const team = useTeam();
  const invitationOf = useInvitationOf();
  const lastInTouch = useLastInTouch();
  const [inviting, setInviting] = useState(false);
  const [memberId, setMemberId] = useState<string>();
  const [sent, setSent] = useState<SentInvitation>();
  const member = team.data?.find(({ id }) => id === memberId);

  const dialog = inviting ? (
    <InviteDialog team={team.data ?? []} onSent={setSent} onClose={() => setInviting(false)} />
  ) : member ? (
    <MemberDialog
      member={member}
      invitation={invitationOf(member)}
      onResent={setSent}
      onClose={() => setMemberId(undefined)}
    />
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
            status={<Pill {...statusOf(user, invitationOf(user))} />}
            onPress={() => setMemberId(user.id)}
          />
        )}
      />
      {dialog}
    </>
  );
}

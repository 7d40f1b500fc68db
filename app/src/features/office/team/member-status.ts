import {
  userStatusLabels,
  type Invitation,
  type InvitationState,
  type User,
  type UserStatus,
} from '@dispatch/domain';
import type { Tone } from '../../../components/theme';

interface MemberStatus {
  label: string;
  tone: Tone;
  reason?: string;
  /** What the office can do about it. */
  advice?: string;
}

const tones: Record<UserStatus, Tone> = {
  invited: 'info',
  active: 'success',
  deactivated: 'neutral',
};

const troubles: Partial<Record<InvitationState, MemberStatus>> = {
  sending: {
    label: 'Mail pending',
    tone: 'warning',
    advice: 'If it does not, resend the invitation and pass its link on yourself.',
  },
  unsent: {
    label: 'Not mailed',
    tone: 'warning',
    advice: 'If you have not passed the link on yourself, resend the invitation for a new one.',
  },
  expired: {
    label: 'Invite expired',
    tone: 'danger',
    reason: 'Its link no longer works.',
    advice: 'Resend the invitation for a new one.',
  },
  voided: {
    label: 'Invite voided',
    tone: 'danger',
    reason: 'Its link stopped working: the role was raised, or its sender left their post.',
    advice: 'Resend the invitation for a new one.',
  },
};

export function statusOf({ status }: User, invitation?: Invitation): MemberStatus {
  const trouble = status === 'invited' && invitation && troubles[invitation.state];
  if (!trouble) return { label: userStatusLabels[status], tone: tones[status] };
  return { reason: invitation.mail_error ?? undefined, ...trouble };
}

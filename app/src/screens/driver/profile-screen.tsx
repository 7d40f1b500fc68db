import type { ReactElement } from 'react';
import { Screen } from '../../components/screen';
import { NotificationSwitch } from '../../features/alerts/notification-switch';
import { ProfileForm } from '../../features/profile/profile-form';
import { SignOutButton } from '../../features/profile/sign-out-button';
import { UnsentButton } from '../../features/unsent/unsent-button';
import { DriverOfflineBanner } from '../../features/workday/work-banners';

export function ProfileScreen(): ReactElement {
  return (
    <Screen title="Profile" banner={<DriverOfflineBanner />}>
      <ProfileForm />
      <NotificationSwitch />
      <UnsentButton />
      <SignOutButton />
    </Screen>
  );
}

import type { ReactElement } from 'react';
import { Screen } from '../../components/screen';
import { NotificationSwitch } from '../../features/driver/profile/notification-switch';
import { ProfileForm } from '../../features/driver/profile/profile-form';
import { SignOutButton } from '../../features/driver/profile/sign-out-button';
import { UnsentButton } from '../../features/driver/jobs/unsent-button';
import { DriverOfflineBanner } from '../../features/driver/workday/work-banners';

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

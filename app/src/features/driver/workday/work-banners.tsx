import type { ReactElement } from 'react';
import { Banner } from '../../../components/banner';
import { ConfirmedButton } from '../../../components/confirmed-button';
import { OfflineBanner } from '../../../components/offline-banner';
import { useShift, useWorkday } from './use-workday';

export function DriverOfflineBanner(): ReactElement {
  return <OfflineBanner message="Offline. Saved work is sent later." />;
}

export function StorageTroubleBanner(): ReactElement | null {
  const { sync } = useShift();
  const { trouble } = useWorkday();
  if (!trouble) return null;
  return (
    <Banner tone="danger" title="Trouble with this device's storage" message={trouble.message}>
      {trouble.unreadable && (
        <ConfirmedButton
          label="Set it aside"
          question="Set the unreadable work aside?"
          consequence="You can then work on, but what was unsent will not reach the office by itself. It stays on this device with its photos. Try updating the app first, and tell the office which jobs you did."
          onConfirm={() => sync.setUnreadableWorkAside()}
        />
      )}
    </Banner>
  );
}

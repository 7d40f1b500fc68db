import type { Cancel } from '@dispatch/sync';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useDispatch } from 'react-redux';
import { currentConnection } from '../../../services/account';
import { protectUnsentWork } from '../../../services/background';
import { openDriverSync } from '../../../services/driver-sync';
import { serverPush } from '../../../services/push';
import { JobAlerts } from '../alerts/job-alerts';
import { recoverPhotos } from '../report/photo-intake';
import { keepInSync, mirrorWorkday } from './follow-workday';
import { ShiftContext, type Shift } from '../workday/use-workday';

/** Shows its children as soon as the driver's stored work has been read, with or without signal. */
export function ShiftProvider({ children }: { children: ReactNode }): ReactElement | null {
  const dispatch = useDispatch();
  const [shift, setShift] = useState<Shift | null>(null);

  useEffect(() => {
    const connection = currentConnection();
    let subscriptions: Cancel[] | null = [];
    void openDriverSync(connection).then((sync) => {
      if (!subscriptions) return;
      const push = serverPush(connection);
      const alerts = new JobAlerts(push, connection.user.id);
      subscriptions.push(
        mirrorWorkday(sync, connection, dispatch),
        keepInSync(sync, push),
        alerts.listen(),
      );
      setShift({ sync, alerts });
      // Work is saved and sent whether or not these succeed.
      void Promise.allSettled([recoverPhotos(sync), protectUnsentWork()]);
    });
    return () => {
      subscriptions?.forEach((cancel) => cancel());
      subscriptions = null;
    };
  }, [dispatch]);

  return shift && <ShiftContext value={shift}>{children}</ShiftContext>;
}

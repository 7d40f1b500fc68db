import { MINUTE, SECOND } from '@dispatch/domain';
import type { Connection, DriverSync, Cancel } from '@dispatch/sync';
import type { Dispatch } from '@reduxjs/toolkit';
import { device } from '../../../services/device';
import { onNetworkHint } from '../../../services/network';
import type { PushService } from '../../../services/push';
import { workdayChanged, workdayClosed } from '../workday/workday-slice';

const REREAD_AFTER_FAILURE = 15 * SECOND;
/** Containers move all day, and no message tells a driver of that. */
const REREAD_AFTER_SUCCESS = 10 * MINUTE;

/** Keeps the store equal to the queue, and its day equal to the company's. */
export function mirrorWorkday(
  sync: DriverSync,
  connection: Connection,
  dispatch: Dispatch,
): Cancel {
  let today = '';
  let cancelTimer: Cancel;

  function mirror(): void {
    today = connection.today();
    dispatch(workdayChanged({ ...sync.view.value, trouble: sync.trouble.value, today }));
  }

  // Midnight falls on a full minute in every time zone.
  function watchForMidnight(): void {
    if (today !== connection.today()) mirror();
    cancelTimer = device.clock.after(MINUTE - (connection.now() % MINUTE), watchForMidnight);
  }

  const subscriptions = [
    sync.view.onChange(mirror),
    sync.trouble.onChange(mirror),
    () => cancelTimer(),
  ];
  watchForMidnight();
  return () => {
    subscriptions.forEach((cancel) => cancel());
    dispatch(workdayClosed());
  };
}

/** Syncs now, and whenever there is a reason to think that it would bring something. */
export function keepInSync(sync: DriverSync, push: PushService): Cancel {
  let stopped = false;
  let cancelTimer: Cancel | undefined;

  function planNextRead(arrived: boolean): void {
    cancelTimer?.();
    const wait = arrived ? REREAD_AFTER_SUCCESS : REREAD_AFTER_FAILURE;
    if (!stopped) cancelTimer = device.clock.after(wait, refresh);
  }
  const refresh = (): void => void sync.refresh().then(planNextRead);
  const reconnect = (): void => void sync.reconnect().then(planNextRead);

  const subscriptions = [
    onNetworkHint((hint) => (hint === 'link' ? reconnect() : refresh())),
    push.onMessage(refresh),
  ];
  refresh();
  return () => {
    stopped = true;
    cancelTimer?.();
    subscriptions.forEach((cancel) => cancel());
  };
}

import { ChangeFeed } from '@dispatch/sync';
import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { account } from '../../../services/account';
import { device } from '../../../services/device';
import { onNetworkHint } from '../../../services/network';
import { recordsChanged } from './revision-slice';

/** Listens to the server for as long as the office's screens are open. */
export function useChangeFeed(): void {
  const dispatch = useDispatch();
  useEffect(() => {
    const connection = account.connection.value;
    if (!connection) return;
    const onChange = (): void => void dispatch(recordsChanged());
    const feed = new ChangeFeed(connection, device.clock, onChange, { identity: true });
    feed.start();
    const cancelHints = onNetworkHint(() => feed.start());
    return () => {
      cancelHints();
      feed.stop();
    };
  }, [dispatch]);
}

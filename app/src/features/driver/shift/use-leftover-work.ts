import { useEffect } from 'react';
import { account } from '../../../services/account';
import { openDriverSync } from '../../../services/driver-sync';

/** Sends what a driver who has since moved to the office left unsent on this device. */
export function useLeftoverWork(): void {
  useEffect(() => {
    const connection = account.connection.value;
    if (connection) void openDriverSync(connection);
  }, []);
}

import { companyDay } from '@dispatch/domain';
import { account } from '../../../services/account';
import { device } from '../../../services/device';
import { formatInstant } from '../../../utils/format';
import { useSignedIn } from '../../account/use-account';

interface CompanyTime {
  now: number;
  today: string;
  showInstant: (instant: string) => string;
}

/** Days and times as the company has them, wherever this device is and whatever its clock says. */
export function useCompanyTime(): CompanyTime {
  const { time_zone } = useSignedIn().company;
  const now = (account.connection.value ?? device.clock).now();
  return {
    now,
    today: companyDay(now, time_zone),
    showInstant: (instant) => formatInstant(instant, time_zone),
  };
}

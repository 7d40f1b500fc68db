import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { Fact } from '../../../components/card';
import { toastIfFails } from '../../../components/toasts';
import { dialLink } from '../../../utils/dial-link';
import { LinkedFact } from '../common/linked-fact';
import { usePlan } from '../team/day-plan-api';
import { useProgressWords } from '../team/use-progress-words';

/** What a caller who asks "when will they be here?" needs: how far the driver is, and their phone. */
export function DriverFacts({
  driverId,
  day,
}: {
  driverId: string;
  day: string;
}): ReactElement | null {
  const plan = usePlan(day).data;
  const progressWords = useProgressWords();
  if (!plan) return null;
  const driver = plan.drivers.find(({ id }) => id === driverId);
  return (
    <>
      <Fact label="Driver's day">{progressWords(plan, driverId)}</Fact>
      <PhoneFact label="Driver's phone" phone={driver?.phone} />
    </>
  );
}

export function PhoneFact({
  label,
  phone,
}: {
  label: string;
  phone?: string | null;
}): ReactElement {
  const link = phone && dialLink(phone);
  if (!link) return <Fact label={label}>{phone}</Fact>;
  return (
    <LinkedFact label={label} text={phone} onPress={() => toastIfFails(Linking.openURL(link))} />
  );
}

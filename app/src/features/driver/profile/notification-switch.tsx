import { useEffect, useState, type ReactElement } from 'react';
import { Banner } from '../../../components/banner';
import { Card, QuietText } from '../../../components/card';
import { SettingsLink } from '../../../components/settings-link';
import { SwitchRow } from '../../../components/switch-row';
import { toastIfFails } from '../../../components/toasts';
import { useShift } from '../workday/use-workday';

export function NotificationSwitch(): ReactElement {
  const { alerts } = useShift();
  const [on, setOn] = useState(false);
  const [blocked, setBlocked] = useState(false);

  useEffect(() => void toastIfFails(alerts.isOn().then(setOn)), [alerts]);

  async function turn(wanted: boolean): Promise<void> {
    if (wanted) setBlocked(!(await alerts.turnOn()));
    else await alerts.turnOff();
    setOn(await alerts.isOn());
  }

  return (
    <Card>
      <SwitchRow
        label="Notifications"
        value={on}
        onChange={(wanted) => toastIfFails(turn(wanted))}
      />
      <QuietText>
        When a job is assigned, changed or cancelled while the app is running. Your jobs are kept up
        to date either way.
      </QuietText>
      {blocked && (
        <Banner tone="warning" message="Notifications are blocked. Allow them in the settings.">
          <SettingsLink />
        </Banner>
      )}
    </Card>
  );
}

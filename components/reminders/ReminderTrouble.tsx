// Why a reminder that is switched on would not arrive on this phone, and the way to mend it.
import { useStore } from 'zustand';

import { useServices } from '@/components/shell/ServicesContext';
import { Button } from '@/components/ui/Button';
import { Notice, Problem } from '@/components/ui/Notice';
import { useAction } from '@/components/ui/useAction';

import { useDailyReminder } from './useDailyReminder';

export function ReminderTrouble() {
  const reminder = useDailyReminder();
  const { permission, failed } = useStore(reminder.state);
  const openSettings = useAction(useServices().openSystemSettings);

  if (permission === 'denied') {
    return (
      <Problem
        message={
          openSettings.problem ?? "Notifications are off for Middlewater, so the reminder can't reach you."
        }
      >
        <Button label="Enable in system settings" accent="clay" onPress={() => openSettings.run()} />
      </Problem>
    );
  }
  if (permission === 'askable') {
    return (
      <Notice message="This phone needs your permission to show the reminder.">
        <Button label="Allow notifications" accent="blue" onPress={reminder.requestPermission} />
      </Notice>
    );
  }
  return (
    <Problem message={failed ? "Your phone couldn't set the reminder." : null}>
      <Button label="Try again" accent="clay" onPress={reminder.refresh} />
    </Problem>
  );
}

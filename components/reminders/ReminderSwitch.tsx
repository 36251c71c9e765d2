// The reminder's switch and its time, as Onboarding and Settings both show them.
import { SwitchRow } from '@/components/settings/SwitchRow';

import { ReminderTrouble } from './ReminderTrouble';
import { TimeField } from './TimeField';
import { useDailyReminder } from './useDailyReminder';

const usualTime = '20:00';

interface Props {
  time: string | null;
  onChange: (time: string | null) => void;
  problem?: string;
}

export function ReminderSwitch({ time, onChange, problem }: Props) {
  const reminder = useDailyReminder();
  function turn(on: boolean) {
    if (on) void reminder.requestPermission();
    onChange(on ? usualTime : null);
  }

  return (
    <SwitchRow
      icon="notifications-outline"
      label="Daily reminder"
      on={time !== null}
      onChange={turn}
      problem={problem}
    >
      {time !== null && (
        <>
          <ReminderTrouble />
          <TimeField label="Reminder time" value={time} onChange={onChange} />
        </>
      )}
    </SwitchRow>
  );
}

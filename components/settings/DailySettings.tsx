// What shapes an ordinary day: the reminder, the card and the streak.
import type { Profile } from '@middlewater/core/records/profile';
import { router } from 'expo-router';

import { useProfile } from '@/components/data/useProfile';
import { useRecordStore } from '@/components/data/useRecordStore';
import { ReminderSwitch } from '@/components/reminders/ReminderSwitch';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { useAction } from '@/components/ui/useAction';

import { SwitchRow } from './SwitchRow';

export function DailySettings() {
  const store = useRecordStore();
  const { reminderTime = null, hideStreak = false } = useProfile();
  const save = async (fields: Partial<Profile>) => store?.saveProfile(fields);
  const reminder = useAction(save);
  const streak = useAction(save);
  return (
    <RowGroup>
      <ReminderSwitch
        time={reminderTime}
        onChange={(time) => reminder.run({ reminderTime: time })}
        problem={reminder.problem}
      />
      <Row
        icon="options-outline"
        title="My diary card"
        subtitle="Choose what you track"
        onPress={() => router.push('/my-card')}
      />
      <SwitchRow
        icon="eye-off-outline"
        label="Hide the streak"
        hint="If counting feels like pressure"
        on={hideStreak}
        onChange={(on) => streak.run({ hideStreak: on })}
        problem={streak.problem}
      />
    </RowGroup>
  );
}

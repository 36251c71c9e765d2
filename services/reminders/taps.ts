// Taps on the reminder, once each: Android hands over the launching tap again when it revives the app.
import type { LocalValues } from '@/services/records/localValues';
import type { Reminders } from '@/types/reminders';

const lastTapName = 'last-reminder-tap';

export const onNewTap = (reminders: Reminders, local: LocalValues, listener: () => void) =>
  reminders.onTap((delivery) => {
    if (local.get(lastTapName) === delivery) return;
    local.set(lastTapName, delivery);
    listener();
  });

import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';

import { phoneHolding, renderApp } from '@/test/native/renderApp';
import { practiceOn } from '@/test/phone/records';

it("writes the reminder and past times by the phone's setting, and follows a change of it", async () => {
  const practice = practiceOn('2027-01-14', { completedAt: new Date(2027, 0, 14, 0, 5).toISOString() });
  const phone = await phoneHolding(async (store) => {
    await store.save('practices', practice.id, practice);
    await store.saveProfile({ reminderTime: '20:00' });
  });
  async function returnWith(hourCycle) {
    phone.time.hourCycle = hourCycle;
    await act(async () => phone.comeToForeground());
  }

  await renderApp('/skill/stop', { phone });
  expect(await screen.findByText('14 Jan 2027 at 00:05')).toBeVisible();
  await returnWith(12);
  expect(screen.getByText('14 Jan 2027 at 12:05 AM')).toBeVisible();

  await act(async () => router.push('/settings'));
  expect(await screen.findByText('Every day at 8:00 PM')).toBeVisible();
  await returnWith(24);
  expect(screen.getByText('Every day at 20:00')).toBeVisible();
});

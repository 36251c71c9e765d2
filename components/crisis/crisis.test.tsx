import { emptyPlan } from '@middlewater/core/safetyPlan';
import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import { unsavedWords } from '@/services/diary/entries';
import { renderApp } from '@/test/native/renderApp';
import { storeSignIn } from '@/test/phone/storeSignIn';
import { createTestPhone } from '@/test/phone/testPhone';

import { openCheckIn } from './openCheckIn';

const settle = () => act(() => jest.advanceTimersByTimeAsync(500));

async function press(words) {
  fireEvent.press(screen.getByRole('button', { name: words }));
  await settle();
}

async function signedInPhone(user = {}) {
  const phone = createTestPhone();
  await storeSignIn(phone.services, user);
  return phone;
}

it("gives the region's numbers when storage can't be read", async () => {
  const phone = await signedInPhone();
  phone.faults.readsFail = true;
  const openUrl = jest.fn(async () => {});
  await renderApp('/', { phone, services: { openUrl, region: () => 'GB' } });
  for (const name of ["I'm struggling", 'Call 999', 'Text SHOUT to 85258']) await press(name);
  const text = { ios: 'sms:85258&body=SHOUT', android: 'sms:85258?body=SHOUT' }[Platform.OS];
  expect(openUrl.mock.calls).toEqual([['tel:999'], [text]]);
});

it('Scenario 14: checks in and calls when nothing can be written', async () => {
  const openUrl = jest.fn(async () => {});
  const phone = await renderApp('/', { services: { openUrl, region: () => 'US' } });
  phone.faults.diskFull = true;
  const unsaved = unsavedWords(new Error('The disk is full'));
  act(() => openCheckIn({ cause: 'selfHarmAct', entryId: null, date: '2027-01-15', unsaved }));
  await settle();
  // The second half of a double tap on Save lands here.
  await press("I'm okay for now");
  expect(screen.getByText('Do you need medical help now?')).toBeVisible();
  expect(screen.getByText(/Your card wasn't saved/)).toBeVisible();
  await press('Call 911');
  expect(openUrl).toHaveBeenCalledWith('tel:911');
  await press("I'm okay for now");
  expect(screen.getByText('Hello, Robin')).toBeVisible();
});

it("shows the person's numbers, and nothing else of theirs, after a crash", async () => {
  const phone = await signedInPhone({ crisisLine: '13 11 14', emergencyNumber: '000' });
  await phone.launch();
  await phone.store.save('safety-plan', 'plan', {
    ...emptyPlan,
    people: [{ name: 'Sam', phone: '5550100' }],
  });
  await phone.session.stop();
  const region = jest.fn(() => 'AU');
  const openUrl = jest.fn(async () => {});
  await renderApp('/', { phone, services: { region, openUrl } });

  const report = jest.spyOn(console, 'error').mockImplementation(() => {});
  region.mockImplementation(() => {
    throw new Error('The locale is unreadable');
  });
  await press("I'm struggling");
  report.mockRestore();
  expect(screen.getByText('Something went wrong')).toBeVisible();
  expect(screen.getByText('Emergency services: 000')).toBeVisible();
  expect(screen.queryByText(/unreadable|Sam|Robin/)).toBeNull();
  await press('Call 13 11 14');
  expect(openUrl).toHaveBeenCalledWith('tel:131114');

  region.mockImplementation(() => 'AU');
  await press('Try again');
  expect(screen.getByRole('button', { name: "I'm struggling" })).toBeVisible();
});

it('saves a rated crisis practice when it is left by a swipe', async () => {
  await renderApp('/crisis');
  act(() => router.push('/crisis/skill/stop'));
  await settle();
  while (!screen.queryByText('That was the last step')) await press(/^(Begin|Next|Skip)/);
  fireEvent(screen.getByLabelText('How much did it help?'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });
  act(() => router.back());
  await settle();
  expect(screen.getByText('Practice saved.')).toBeOnTheScreen();
});

it('offers the empty dialer only where the phone has one, and says what to dial either way', async () => {
  await renderApp('/crisis', { user: null, services: { region: () => 'KE' } });
  expect(screen.getByText(/Dial your local emergency number/)).toBeVisible();
  expect(screen.getByText('Find a local line')).toBeVisible();
  expect(screen.queryAllByText('Open the dialer')).toHaveLength(Platform.OS === 'ios' ? 0 : 1);
});

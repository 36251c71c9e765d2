import { act, screen } from 'expo-router/testing-library';
import { hide } from 'expo-splash-screen';

import { renderApp } from '@/test/native/renderApp';
import { storeSignIn } from '@/test/phone/storeSignIn';
import { createTestPhone } from '@/test/phone/testPhone';

jest.mock('expo-splash-screen', () => ({ hide: jest.fn() }));

async function phoneWith(faults) {
  const phone = createTestPhone();
  await storeSignIn(phone.services);
  Object.assign(phone.faults, faults);
  return phone;
}

it('sends someone who is signed out to Welcome', async () => {
  await renderApp('/', { user: null });
  expect(screen.getByText('Sign in with email')).toBeVisible();
});

it('Scenario 15: waits for a locked keychain, then opens by itself', async () => {
  const phone = await renderApp('/', { phone: await phoneWith({ keychainLocked: true }) });
  expect(screen.getByText('Waiting for your phone')).toBeVisible();
  phone.faults.keychainLocked = false;
  await act(() => jest.advanceTimersByTimeAsync(3000));
  expect(screen.getByText('Hello, Robin')).toBeVisible();
});

it('shows a failed read as an error, and never as an empty diary', async () => {
  await renderApp('/', { phone: await phoneWith({ readsFail: true }) });
  expect(screen.getByText("We couldn't open your diary")).toBeVisible();
});

it('hides the splash and shows help, even if the keychain never answers', async () => {
  hide.mockClear();
  const never = () => new Promise(() => {});
  await renderApp('/', { services: { secrets: { get: never, set: never, remove: never } } });
  expect(screen.getAllByRole('button')).toHaveLength(1);
  expect(hide).toHaveBeenCalledTimes(1);
});

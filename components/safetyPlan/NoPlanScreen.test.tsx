import { emptyPlan } from '@middlewater/core/safetyPlan';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { deviceLock } from '@/services/device/deviceLock';
import { lockSettingName } from '@/services/lock/appLock';
import { phoneHolding, renderApp } from '@/test/native/renderApp';

const press = (name) => act(async () => fireEvent.press(screen.getByRole('button', { name })));

it('unlocks the plan in place, and only for the owner', async () => {
  const phone = await phoneHolding((store) => {
    store.local.set(lockSettingName, true);
    return store.save('safety-plan', 'plan', { ...emptyPlan, reasons: ['My niece'] });
  });
  const confirmOwner = jest.fn().mockResolvedValueOnce('cancelled').mockResolvedValue('confirmed');
  await renderApp('/crisis/plan', { phone, services: { deviceLock: { ...deviceLock, confirmOwner } } });

  await press(/^Unlock/);
  expect(screen).toHavePathname('/crisis/plan');
  expect(screen.queryByText('My niece')).toBeNull();

  await press(/^Unlock/);
  expect(screen).toHavePathname('/crisis/plan');
  expect(screen.getByText('My niece')).toBeVisible();
});

it('leads someone who is signed out to sign in', async () => {
  await renderApp('/crisis/plan', { user: null });
  await press(/sign in/i);
  expect(screen).toHavePathname('/welcome');
});

import { act, fireEvent, screen } from 'expo-router/testing-library';

import { KeepAwake } from '@/components/ui/KeepAwake';
import { renderApp } from '@/test/native/renderApp';

const press = (label) => fireEvent.press(screen.getByText(label));
const isKeptAwake = () => screen.UNSAFE_queryByType(KeepAwake) !== null;

it('keeps the screen on only while a timer runs, and ends it with one haptic', async () => {
  let now = Date.parse('2026-05-03T12:00:00Z');
  const clock = { now: () => new Date(now), timeZone: () => 'UTC' };
  const haptics = { tick: jest.fn(), nudge: jest.fn() };
  async function oneTickAfter(seconds) {
    now += seconds * 1000;
    await act(() => jest.advanceTimersByTimeAsync(1000));
  }
  await renderApp('/crisis/skill/tip-paced-breathing', { user: null, services: { clock, haptics } });

  press('Next');
  expect(isKeptAwake()).toBe(false);
  press('Start');
  await oneTickAfter(27);
  expect(screen.getByText('Breath 4 of 4')).toBeVisible();
  expect(isKeptAwake()).toBe(true);
  expect(haptics.nudge).not.toHaveBeenCalled();

  await oneTickAfter(1);
  await oneTickAfter(60);
  expect(isKeptAwake()).toBe(false);
  expect(haptics.nudge).toHaveBeenCalledTimes(1);
});

// When a screen is told of a change: at once if it is in front, and otherwise later.
import { act, renderHook } from '@testing-library/react-native';
import { createStore } from 'zustand/vanilla';

import { HostScreen } from './HostScreen';
import { useWatched } from './useWatched';

beforeEach(() => jest.useFakeTimers());
afterEach(async () => {
  await act(() => jest.runAllTimersAsync());
  jest.useRealTimers();
});

const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

function watchCounter({ isInFront, canWait }) {
  const counter = createStore(() => 0);
  const focus = createStore(() => isInFront);
  const screen = { isFocused: focus.getState, addListener: (_, listener) => focus.subscribe(listener) };
  const { result } = renderHook(() => useWatched(counter, counter.getState, canWait), {
    wrapper: ({ children }) => <HostScreen value={screen}>{children}</HostScreen>,
  });
  return {
    shown: () => result.current,
    count: () => act(() => counter.setState((value) => value + 1)),
    comeToFront: () => act(() => focus.setState(true)),
  };
}

test.each([undefined, () => true])('a screen in front follows every change: %#', (canWait) => {
  const { shown, count } = watchCounter({ isInFront: true, canWait });
  count();
  expect(shown()).toBe(1);
});

test('a screen out of sight catches up once changes have paused, and again after the next', async () => {
  const { shown, count } = watchCounter({ isInFront: false });
  for (let change = 0; change < 3; change++) {
    count();
    await wait(900);
  }
  expect(shown()).toBe(0);
  await wait(100);
  expect(shown()).toBe(3);

  count();
  await wait(1000);
  expect(shown()).toBe(4);
});

test('many hidden watchers catch up without a warning from React', async () => {
  const warn = jest.spyOn(console, 'warn');
  const watchers = Array.from({ length: 20 }, () => watchCounter({ isInFront: false }));
  for (const { count } of watchers) count();
  await wait(1000);
  expect(watchers.map(({ shown }) => shown())).toEqual(watchers.map(() => 1));
  expect(warn).not.toHaveBeenCalled();
});

test('a screen that comes to the front does not wait for the pause', () => {
  const { shown, count, comeToFront } = watchCounter({ isInFront: false });
  count();
  comeToFront();
  expect(shown()).toBe(1);
});

import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { BackHandler, Platform, StyleSheet } from 'react-native';

import { deviceLock } from '@/services/device/deviceLock';
import { renderApp } from '@/test/native/renderApp';
import { mockSystemBack } from '@/test/native/systemBack';

it("covers the switcher, and keeps the system's back button from the hidden screens", async () => {
  const [onInactive, onBackground] = [jest.fn(() => () => {}), jest.fn(() => () => {})];
  const hideInSwitcher = jest.fn(async () => {});
  const focusOn = jest.fn();
  const pressBack = mockSystemBack();
  const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation();
  const phone = await renderApp('/settings', {
    services: {
      onInactive,
      onBackground,
      focusOn,
      deviceLock: { ...deviceLock, hideInSwitcher, confirmOwner: async () => 'confirmed' },
    },
  });
  await act(async () => fireEvent.press(screen.getByText('App lock')));
  expect(hideInSwitcher).toHaveBeenLastCalledWith(true);

  act(onInactive.mock.lastCall[0]);
  expect(screen.getByTestId('switcher-cover')).toBeOnTheScreen();
  act(() => onBackground.mock.calls.forEach(([listener]) => listener()));
  await act(async () => phone.comeToForeground());
  expect(screen.queryByTestId('switcher-cover')).toBeNull();
  expect(screen.getByText('Middlewater is locked')).toBeVisible();
  expect(screen.queryByText('Robin')).toBeNull();

  const hidden = screen.UNSAFE_getByProps({ collapsable: false, 'aria-hidden': true });
  expect(StyleSheet.flatten(hidden.props.style)).toEqual(
    Platform.select({
      ios: { position: 'absolute', inset: 0, opacity: 0, pointerEvents: 'none' },
      android: { display: 'none' },
    }),
  );

  expect(await pressBack()).toBe(true);
  expect(exitApp).toHaveBeenCalled();
  expect(screen).toHavePathname('/settings');

  // What a link opens behind the lock does not take the screen reader.
  const nextFrame = () => act(() => jest.advanceTimersByTimeAsync(50));
  await nextFrame();
  focusOn.mockClear();
  await act(async () => router.push('/practice/stop'));
  await nextFrame();
  expect(focusOn).not.toHaveBeenCalled();
  await act(async () => fireEvent.press(screen.getByText('Unlock')));
  await nextFrame();
  expect(focusOn).toHaveBeenCalled();
});

import { act, fireEvent, screen } from 'expo-router/testing-library';
import { BackHandler } from 'react-native';

import { deviceLock } from '@/services/device/deviceLock';
import { renderApp } from '@/test/native/renderApp';

it("covers the switcher, and keeps the system's back button from the hidden screens", async () => {
  const [onInactive, onBackground] = [jest.fn(() => () => {}), jest.fn(() => () => {})];
  const hideInSwitcher = jest.fn(async () => {});
  const listenForBack = jest.spyOn(BackHandler, 'addEventListener');
  const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation();
  const phone = await renderApp('/settings', {
    services: {
      onInactive,
      onBackground,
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

  expect(listenForBack.mock.lastCall[1]()).toBe(true);
  expect(exitApp).toHaveBeenCalled();
  expect(screen).toHavePathname('/settings');
});

// The whole app under a phone's preset, with the real adapters but for storage, time and the network.
import { act, renderRouter, screen } from 'expo-router/testing-library';

import { Providers } from '@/components/shell/Providers';
import { phoneServices } from '@/services/device/phoneServices';
import { storeSignIn } from '@/test/phone/storeSignIn';
import { createTestPhone } from '@/test/phone/testPhone';

/** `user: null` is signed out. `phone.launch()` afterwards opens what the app stored. */
export async function renderApp(initialUrl, { user = {}, phone = createTestPhone(), services = {} } = {}) {
  if (user && phone.stored.size === 0) await storeSignIn(phone.services, user);
  const handedIn = { ...phoneServices(phone.services.apiUrl), ...phone.services, ...services };
  renderRouter('./app', {
    initialUrl,
    wrapper: ({ children }) => <Providers services={handedIn}>{children}</Providers>,
  });
  await act(() => jest.advanceTimersByTimeAsync(1000));
  await screen.findByRole('button', { name: "I'm struggling" });
  return phone;
}

/** A signed-in phone for `renderApp`, with whatever `fill` stored on it. */
export async function phoneHolding(fill) {
  const phone = createTestPhone();
  await storeSignIn(phone.services);
  await phone.launch();
  await fill(phone.store);
  await phone.store.local.flush();
  await phone.session.stop();
  return phone;
}

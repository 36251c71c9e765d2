// Mounts every route as a phone does, on an account with data.
import { screen } from 'expo-router/testing-library';

import { sampleLife } from '@/dev/logins/sampleLife';
import { storeSignIn } from '@/test/phone/storeSignIn';
import { createTestPhone } from '@/test/phone/testPhone';
import { life, now, plan, routes } from '@/test/routes';

import { renderApp } from './renderApp';

async function phoneWithData() {
  const phone = createTestPhone();
  phone.time.now = () => new Date(now);
  await storeSignIn(phone.services, { premium: true, createdAt: `${life.from}T09:00:00.000Z` });
  await phone.launch();
  await phone.store.whenWhole();
  for (const { kind, key, data } of sampleLife(life)) await phone.store.save(kind, key, data);
  await phone.store.save('safety-plan', 'plan', plan);
  await phone.store.local.flush();
  phone.kill();
  return phone;
}

let original;
beforeAll(async () => void (original = await phoneWithData()));

it.each(routes)('$path shows its own screen, with no warning', async ({ path, title }) => {
  const phone = createTestPhone();
  phone.time.now = original.time.now;
  for (const part of ['stored', 'keychain'])
    original[part].forEach((value, key) => phone[part].set(key, value));
  const complaints = ['warn', 'error'].map((level) => jest.spyOn(console, level).mockClear());

  await renderApp(path, { phone });

  expect(screen.getAllByRole('heading')[0]).toHaveTextContent(title);
  expect(complaints.flatMap(({ mock }) => mock.calls)).toEqual([]);
});

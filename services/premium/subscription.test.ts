import { afterAll, beforeAll, expect, it, onTestFinished } from 'vitest';

import { createFakeBilling } from '@/dev/billing.fake';
import { createTestPhone } from '@/test/phone/testPhone';
import { newEmail } from '@/test/server/client';
import { startTestServer } from '@/test/server/testServer';

import { createSubscriber } from './subscription';

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.stop());

it("refuses a second account the first one's subscription, and says why", async () => {
  const phone = createTestPhone({ apiUrl: server.apiUrl, fetch });
  onTestFinished(phone.kill);
  phone.time.now = () => new Date();
  const { billing } = createFakeBilling(phone.services);
  async function signInAfresh(email = newEmail()) {
    await phone.session.requestCode(email);
    await phone.session.verifyCode(email, server.codeFor(email));
    return createSubscriber(billing, phone.session);
  }

  expect(await (await signInAfresh()).purchase('monthly')).toBe('premium');
  await phone.session.signOut();

  const second = await signInAfresh();
  await expect(second.restore()).rejects.toThrow('belongs to another Middlewater account');
  expect(phone.state.account.premium).toBe(false);
  expect(second.state.getState()).toEqual({ subscription: null, unconfirmed: false });
});

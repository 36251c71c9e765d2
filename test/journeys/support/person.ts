// An account for a journey: set up through the API, and signed in through the screens.
import { expect, type Page } from '@playwright/test';

import { writeOf } from '@/test/server/client';
import type { TestServer } from '@/test/server/testServer';

import { tap, type } from './gestures';

export interface PersonOptions {
  premium?: boolean;
}

export async function signIn(phone: Page, server: Pick<TestServer, 'codeFor'>, email: string) {
  if (phone.url() === 'about:blank') await phone.goto('/');
  await tap(phone, 'Sign in with email');
  await type(phone, 'Email address', email);
  await tap(phone, 'Send me a code');
  await expect(phone.getByRole('textbox', { name: 'Six-digit code' })).toBeVisible();
  await type(phone, 'Six-digit code', server.codeFor(email));
}

export async function createPerson(server: TestServer, { premium }: PersonOptions = {}) {
  const account = await server.signIn();

  /** Stores a record on the server, as another phone would have. */
  async function has(kind: string, key: string, data: unknown, fields = {}) {
    const { status, body } = await account.put(`/${kind}/${key}`, writeOf(data, fields));
    expect(status, body.message).toBe(200);
  }

  for (const [field, value] of Object.entries({
    displayName: 'Robin',
    crisisLine: '988',
    emergencyNumber: '911',
  })) {
    await has('profile', field, { value });
  }
  if (premium) {
    const receipt = {
      subscriptionId: crypto.randomUUID(),
      planId: 'yearly',
      expiresAt: '2099-01-01T00:00:00.000Z',
    };
    await account.call('POST', '/account/purchase', { receipt: JSON.stringify(receipt) });
  }

  return {
    ...account,
    has,
    /** The data of the server's live records of a kind. Use it with `expect.poll`. */
    stored: async (kind: string) =>
      (await account.syncPages())
        .flatMap((page) => page.records)
        .filter((record) => record.kind === kind && record.data)
        .map((record) => record.data),
    /** Ends on Home, with the account downloaded. */
    async signInOn(phone: Page) {
      await signIn(phone, server, account.email);
      await expect(phone.getByRole('tab', { name: 'Home' })).toBeVisible();
      await expect(phone.getByRole('progressbar', { name: 'History downloaded' })).toBeHidden();
    },
  };
}

export type Person = Awaited<ReturnType<typeof createPerson>>;

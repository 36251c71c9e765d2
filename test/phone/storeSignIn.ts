// Leaves a phone as a sign-in does, for tests that need an account and no server.
import type { User } from '@middlewater/core/account';

import { createKeychain } from '@/services/session/keychain';
import { createStoredAccount } from '@/services/session/storedAccount';
import type { DataServices } from '@/types/services';

const testUser: User = {
  id: '3f6c1d52-8a47-4b1e-9c0d-5e2f7a8b9c10',
  email: 'robin@example.com',
  createdAt: '2026-01-01T09:00:00.000Z',
  premium: false,
  premiumUntil: null,
  displayName: 'Robin',
  timezone: 'UTC',
  reminderTime: null,
  crisisLine: '988',
  emergencyNumber: '911',
  pushToken: null,
};

const testTokens = { accessToken: 'access-token', refreshToken: 'refresh-token' };

/** The next session to start on these services is signed in. */
export const storeSignIn = (services: DataServices, user: Partial<User> = {}, tokens = testTokens) =>
  createStoredAccount(services, createKeychain(services.secrets)).create({
    user: { ...testUser, ...user },
    ...tokens,
  });

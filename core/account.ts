// The bodies and answers of the sign-in and account routes.
import { z } from 'zod';

import { email, instant, signInCode, uuid } from './fields';

export const codeRequest = z.object({ email });
export const codeAnswer = z.object({ email, code: signInCode });
export const refreshRequest = z.object({ refreshToken: z.string().min(1).max(2048) });
export const purchaseRequest = z.object({ receipt: z.string().min(1).max(32_768) });

export const account = z.object({
  id: uuid,
  email: z.string(),
  createdAt: instant,
  premium: z.boolean(),
  premiumUntil: instant.nullable(),
});
export type Account = z.infer<typeof account>;

/** A profile field is null until the person has set it. */
export const user = account.extend({
  displayName: z.string().nullable(),
  timezone: z.string().nullable(),
  reminderTime: z.string().nullable(),
  crisisLine: z.string().nullable(),
  emergencyNumber: z.string().nullable(),
  pushToken: z.string().nullable(),
});
export type User = z.infer<typeof user>;

export const tokens = z.object({ accessToken: z.string(), refreshToken: z.string() });
export type Tokens = z.infer<typeof tokens>;

export const signedIn = tokens.extend({ user });
export type SignedIn = z.infer<typeof signedIn>;

export const apiError = z.object({ code: z.string(), message: z.string() });

export type ErrorCode =
  | 'invalid'
  | 'wrong_code'
  | 'unauthorized'
  | 'reauth_required'
  | 'account_deleted'
  | 'premium_required'
  | 'purchase_refused'
  | 'not_found'
  | 'too_large'
  | 'too_many_requests'
  | 'mail_unavailable'
  | 'unavailable';

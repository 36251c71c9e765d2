// Every route that the app calls, with the shape of its answer.
import { account, signedIn, tokens } from '@middlewater/core/account';
import { syncPage, writeAnswer, type Write } from '@middlewater/core/records/wire';
import { z } from 'zod';

import type { Call } from './http';

const call = <Answer>(described: Call<Answer>) => described;
const nothing = z.unknown();

export const calls = {
  requestCode: (email: string) =>
    call({ method: 'POST', path: '/auth/request', body: { email }, status: 202, answer: nothing }),
  verifyCode: (email: string, code: string) =>
    call({ method: 'POST', path: '/auth/verify', body: { email, code }, answer: signedIn }),
  refresh: (refreshToken: string) =>
    call({ method: 'POST', path: '/auth/refresh', body: { refreshToken }, answer: tokens }),
  signOut: (refreshToken: string) =>
    call({ method: 'POST', path: '/auth/sign-out', body: { refreshToken }, status: 204, answer: nothing }),
  account: () => call({ method: 'GET', path: '/account', answer: account }),
  purchase: (receipt: string) =>
    call({ method: 'POST', path: '/account/purchase', body: { receipt }, answer: account }),
  deleteAccount: () => call({ method: 'DELETE', path: '/account', status: 204, answer: nothing }),
  write: (kind: string, key: string, { mutationId, baseVersion, updatedAt, data, supersedes }: Write) =>
    call({
      method: 'PUT',
      path: `/${encodeURIComponent(kind)}/${encodeURIComponent(key)}`,
      body: { mutationId, baseVersion, updatedAt, data, supersedes },
      answer: writeAnswer,
    }),
  changes: (cursor: string | null) =>
    call({
      method: 'GET',
      path: cursor === null ? '/sync' : `/sync?since=${encodeURIComponent(cursor)}`,
      answer: syncPage,
    }),
};

// Signing in with a mailed code, staying signed in, and signing out.
import { codeAnswer, codeRequest, refreshRequest, signedIn, tokens } from '@middlewater/core/account';
import { z } from 'zod';

import { redeemCode, sendCode } from './codes';
import { unauthorized } from './requireSignIn';
import { endSession, refreshSession, startSession } from './sessions';
import { findOrCreateAccount } from '../account/accounts';
import { describeUser } from '../account/describe';
import type { Routes } from '../http/routes';

const schemas = {
  request: {
    summary: 'Mails a six-digit code. The answer is the same whether or not the address has an account.',
    body: codeRequest,
    response: { 202: z.object({}) },
  },
  verify: {
    summary: 'Trades a code for tokens, and makes the account if the address is new.',
    body: codeAnswer,
    response: { 200: signedIn },
  },
  refresh: {
    summary: 'Trades a refresh token for a new pair. It can be repeated until the new pair is refreshed.',
    body: refreshRequest,
    response: { 200: tokens },
  },
  signOut: { summary: 'Ends the session.', body: refreshRequest, response: { 204: z.undefined() } },
};

export const authRoutes: Routes = async (server, context) => {
  server.post('/auth/request', { schema: schemas.request }, async ({ body, ip }, reply) => {
    await sendCode(context, body.email, ip);
    return reply.status(202).send({});
  });

  server.post('/auth/verify', { schema: schemas.verify }, async ({ body }) => {
    await redeemCode(context, body.email, body.code);
    const account = await findOrCreateAccount(context, body.email);
    return context.db.asAccount(account.id, async (transaction) => ({
      ...(await startSession(context, transaction, account.id)),
      user: await describeUser(context, transaction, account),
    }));
  });

  server.post('/auth/refresh', { schema: schemas.refresh }, async ({ body }) => {
    const shown = await context.tokens.readRefresh(body.refreshToken);
    if (!shown) throw unauthorized();
    return refreshSession(context, shown);
  });

  server.post('/auth/sign-out', { schema: schemas.signOut }, async ({ body }, reply) => {
    const shown = await context.tokens.readRefresh(body.refreshToken);
    if (shown) await endSession(context, shown);
    return reply.status(204).send();
  });
};

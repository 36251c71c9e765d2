// Reading the account, telling it of a purchase, and deleting it.
import { account, purchaseRequest } from '@middlewater/core/account';
import { z } from 'zod';

import { ApiError } from '../http/errors';
import type { Routes } from '../http/routes';
import { acceptReceipt } from '../premium/purchases';
import { minute } from '../time';
import { admit, admitAndLock } from './admit';
import { deleteAccount } from './deletion';
import { describeAccount } from './describe';

const freshSignIn = 5 * minute;

const schemas = {
  read: { summary: 'The signed-in account.', response: { 200: account } },
  purchase: {
    summary:
      "Checks a receipt with the store, and records the subscription's end. Post it again as it changes.",
    body: purchaseRequest,
    response: { 200: account },
  },
  remove: {
    summary: 'Deletes the account and all that it holds. It needs a code entered in the last five minutes.',
    response: { 204: z.undefined() },
  },
};

export const accountRoutes: Routes = async (server, context) => {
  server.get('/account', { schema: schemas.read }, async ({ caller }) =>
    describeAccount(context, await admit(context, caller)),
  );

  server.post('/account/purchase', { schema: schemas.purchase }, async ({ caller, body }) => {
    await admit(context, caller);
    return describeAccount(context, await acceptReceipt(context, caller.accountId, body.receipt));
  });

  server.delete('/account', { schema: schemas.remove }, async ({ caller }, reply) => {
    await admitAndLock(context, caller, async (transaction, row) => {
      if (context.clock.now().getTime() - caller.signedInAt > freshSignIn) {
        throw new ApiError('reauth_required', 'Enter a fresh code to delete your account.');
      }
      await deleteAccount(transaction, row);
    });
    return reply.status(204).send();
  });
};

// Takes a posted deletion form, and gives the page that comes next.
import { confirmsDeletion } from '@middlewater/core/deletion';
import { email, problemWith, signInCode } from '@middlewater/core/fields';

import { addressStep, confirmStep, deletedPage, noAccountPage, type DeletionForm } from './deletionPages';
import { findAccount } from '../account/accounts';
import { deleteAccount } from '../account/deletion';
import { redeemCode, sendCode } from '../auth/codes';
import type { Context } from '../context';

export async function nextDeletionStep(context: Context, typed: DeletionForm, ip: string) {
  const emailProblem = problemWith(email, typed.email ?? '');
  if (emailProblem) return { status: 400, page: addressStep(typed, { email: emailProblem }) };

  const address = email.parse(typed.email);
  if (typed.code === undefined) {
    await sendCode(context, address, ip);
    return { status: 200, page: confirmStep({ email: address }) };
  }

  const problems = {
    code: problemWith(signInCode, typed.code),
    confirmation: confirmsDeletion(typed.confirmation ?? '') ? undefined : 'Type the word DELETE.',
  };
  if (problems.code || problems.confirmation) return { status: 400, page: confirmStep(typed, problems) };

  await redeemCode(context, address, signInCode.parse(typed.code));
  const account = await findAccount(context, address);
  if (!account) return { status: 200, page: noAccountPage };
  await context.db.asAccount(account.id, (transaction) => deleteAccount(transaction, account));
  return { status: 200, page: deletedPage };
}

/** The step that was posted, again, with what was typed and what went wrong. */
export const failedDeletionStep = (typed: DeletionForm, message: string) =>
  typed.code === undefined ? addressStep(typed, { email: message }) : confirmStep(typed, { code: message });

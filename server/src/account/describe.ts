// An account as the phone sees it.
import type { Account, User } from '@middlewater/core/account';

import type { Storage } from '../context';
import { emailOf, ownerOf } from './accounts';
import type { Transaction } from '../database/connect';
import type { AccountRow } from '../database/tables';
import { premiumOf } from '../premium/status';
import { accountRecords } from '../records/accountRecords';

export const describeAccount = (storage: Storage, account: AccountRow): Account => ({
  id: account.id,
  email: emailOf(storage, account),
  createdAt: account.created_at.toISOString(),
  ...premiumOf(account, storage.clock.now()),
});

export async function describeUser(storage: Storage, transaction: Transaction, account: AccountRow) {
  const profile = await accountRecords(transaction, ownerOf(storage, account)).list('profile');
  function field(name: string) {
    const value = profile.find(({ key }) => key === name)?.data?.value;
    return typeof value === 'string' ? value : null;
  }
  return {
    ...describeAccount(storage, account),
    displayName: field('displayName'),
    timezone: field('timezone'),
    reminderTime: field('reminderTime'),
    crisisLine: field('crisisLine'),
    emergencyNumber: field('emergencyNumber'),
    pushToken: null,
  } satisfies User;
}

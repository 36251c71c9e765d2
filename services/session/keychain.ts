// The two secrets. They are apart, so that rotating tokens never rewrites the key to the records.
import type { Tokens } from '@middlewater/core/account';

import { createTurns } from '@/services/records/inTurn';
import { failAs } from '@/services/records/StoreError';
import type { SecretStore } from '@/types/storage';

export interface VaultSecret {
  id: string;
  key: string;
}

export function createKeychain(secrets: SecretStore) {
  const inTurn = createTurns();
  const ask = <Result>(task: () => Promise<Result>) => inTurn(task).catch(failAs('keychain'));
  const secret = <Value>(name: string) => ({
    get: async (): Promise<Value | null> => JSON.parse((await ask(() => secrets.get(name))) ?? 'null'),
    set: (value: Value) => ask(() => secrets.set(name, JSON.stringify(value))),
    remove: () => ask(() => secrets.remove(name)),
  });
  return { vault: secret<VaultSecret>('middlewater.vault'), tokens: secret<Tokens>('middlewater.tokens') };
}

export type Keychain = ReturnType<typeof createKeychain>;

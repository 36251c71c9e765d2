// A record's data is encrypted under its account's key, and bound to its account, kind and key.
import type { Revision, ServerRecord } from '@middlewater/core/records/wire';

import type { Owner } from '../account/accounts';
import type { RecordRow } from '../database/tables';
import { seal, unseal } from '../encryption/cipher';

const labelOf = (owner: Owner, kind: string, key: string) => `${owner.id}/${kind}/${key}`;

const paddingStep = 256;

/** An exact length would tell `okay` from `calledLine`, or `true` from `false`. JSON ignores the spaces. */
function padded(json: string) {
  const bytes = Buffer.alloc(Math.ceil(Buffer.byteLength(json) / paddingStep) * paddingStep, ' ');
  bytes.write(json);
  return bytes;
}

export const sealData = (owner: Owner, kind: string, key: string, data: Revision['data']) =>
  data && seal(owner.key, labelOf(owner, kind, key), padded(JSON.stringify(data)));

export const openRecord = (owner: Owner, { kind, key, body, ...row }: RecordRow): ServerRecord => ({
  kind,
  key,
  version: row.version,
  mutationId: row.mutation_id,
  updatedAt: row.updated_at.toISOString(),
  supersedes: row.supersedes ?? undefined,
  data: body && JSON.parse(unseal(owner.key, labelOf(owner, kind, key), body).toString()),
});

// The two routes that every kind of record travels by.
import compress from '@fastify/compress';
import { checkRecord, isKind, type Kind } from '@middlewater/core/records/kinds';
import { syncPage, write, writeAnswer, type Write } from '@middlewater/core/records/wire';
import { z } from 'zod';

import { mergeWrite } from './mergeWrite';
import { plainEditor } from './plainEdit';
import { cursor, syncSince } from './sync';
import { admit } from '../account/admit';
import { ApiError } from '../http/errors';
import type { Routes } from '../http/routes';

const schemas = {
  write: {
    summary: 'Creates, edits or deletes a record. Sending the same write again changes nothing.',
    body: write,
    response: { 200: writeAnswer },
  },
  sync: {
    summary: 'The records written since a cursor, oldest first. With no cursor, all of them.',
    querystring: z.object({ since: cursor.optional() }),
    response: { 200: syncPage },
  },
};

function checkWrite(kind: Kind, key: string, sent: Write, now: Date): Write {
  const checked = checkRecord(kind, key, sent.data);
  if (!checked.success) throw new ApiError('invalid', `${checked.field}: ${checked.message}`);
  // A phone's clock can be anywhere, and its entry is still worth keeping.
  const stamp = Math.max(0, Math.min(Date.parse(sent.updatedAt), now.getTime()));
  return { ...sent, data: checked.data, updatedAt: new Date(stamp).toISOString() };
}

const syncRoute: Routes = async (server, context) => {
  await server.register(compress, { encodings: ['gzip'], globalDecompression: false });
  server.get('/sync', { schema: schemas.sync }, async ({ caller, query }) =>
    syncSince(context, await admit(context, caller), query.since),
  );
};

export const recordRoutes: Routes<{ onTicket(): void }> = async (server, context) => {
  const tryPlainEdit = plainEditor(context);

  server.put<{ Params: { kind: string; key: string }; Body: Write }>(
    '/:kind/:key',
    { schema: schemas.write },
    async ({ caller, params: { kind, key }, body }) => {
      if (!isKind(kind)) throw new ApiError('not_found', 'kind: There is no such kind of record.');
      const checked = checkWrite(kind, key, body, context.clock.now());

      const record = await tryPlainEdit(caller, kind, key, checked);
      if (record) return { record, replaced: null };

      const answer = await mergeWrite(context, caller, kind, key, checked);
      if (kind === 'tickets') context.onTicket();
      return answer;
    },
  );

  server.register(syncRoute, context);
};

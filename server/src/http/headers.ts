// The headers that every answer carries.
import type { FastifyInstance } from 'fastify';

import type { Clock } from '../context';

export function addCommonHeaders(server: FastifyInstance, clock: Clock) {
  let closing = false;
  server.addHook('preClose', async () => {
    closing = true;
  });

  server.addHook('onSend', (_request, reply, _payload, done) => {
    // Phones correct their stamps by this header, so it must come from the clock that judges them.
    reply.header('date', clock.now().toUTCString());
    reply.header('cache-control', 'no-store');
    reply.header('x-content-type-options', 'nosniff');
    // A connection that was busy when shutdown began would otherwise be kept alive, and hold it up.
    if (closing) reply.header('connection', 'close');
    done();
  });
}

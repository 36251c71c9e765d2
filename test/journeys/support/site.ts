// Serves a web build, with the API under /api so that the build needs no address baked in.
import { join } from 'node:path';

import proxy from '@fastify/http-proxy';
import send from '@fastify/send';
import fastify from 'fastify';

export async function serveSite(apiUrl: string, root = join(__dirname, '../../../dev/dist')) {
  const site = fastify({ forceCloseConnections: true });
  await site.register(proxy, { upstream: apiUrl, prefix: '/api' });
  site.get('/*', async (request, reply) => {
    const { pathname } = new URL(request.url, apiUrl);
    const file = /^\/(_expo\/|assets\/|favicon)/.test(pathname) ? pathname : '/index.html';
    const { statusCode, headers, stream } = await send(request.raw, file, { root, maxAge: '1h' });
    return reply.code(statusCode).headers(headers).send(stream);
  });
  return { url: await site.listen({ port: 0, host: '127.0.0.1' }), stop: () => site.close() };
}

// Lets through only requests with a live access token, before their bodies are read.
import type { FastifyInstance } from 'fastify';

import type { Context } from '../context';
import type { Caller } from './tokens';
import { ApiError } from '../http/errors';

declare module 'fastify' {
  interface FastifyRequest {
    caller: Caller;
  }
}

export const unauthorized = () => new ApiError('unauthorized', 'Sign in to continue.');

export function requireSignIn(server: FastifyInstance, { tokens }: Context) {
  server.decorateRequest('caller');
  server.addHook('onRequest', async (request) => {
    const { authorization = '' } = request.headers;
    const caller = /^bearer /i.test(authorization) && (await tokens.readAccess(authorization.slice(7)));
    if (!caller) throw unauthorized();
    request.caller = caller;
  });
}

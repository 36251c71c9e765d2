// Puts the server together from what an entry point hands in.
import { limits } from '@middlewater/core/limits';
import Fastify, { type FastifyInstance } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';

import { accountRoutes } from './account/routes';
import { requireSignIn } from './auth/requireSignIn';
import { authRoutes } from './auth/routes';
import { sweepExpired } from './auth/sweep';
import { createTokens } from './auth/tokens';
import { defaultRateLimits, type Context, type RateLimits } from './context';
import { answerError, answerNotFound } from './http/errors';
import { addCommonHeaders } from './http/headers';
import { healthRoute } from './http/health';
import { acceptOnlyJson } from './http/jsonBodies';
import { quietLogging, type LogStream } from './http/logging';
import { repeat } from './http/repeat';
import { mediaRoutes } from './media/routes';
import { pageRoutes } from './pages/routes';
import { recordRoutes } from './records/routes';
import { mailTickets } from './support/ticketMail';
import { minute, second } from './time';

export interface ServerOptions extends Omit<Context, 'tokens' | 'rateLimits'> {
  tokenSecret: string;
  logStream: LogStream;
  rateLimits?: Partial<RateLimits>;
  /** The proxies whose X-Forwarded-For is believed. */
  trustProxy?: string[];
  /** Adds plugins or hooks ahead of every route. */
  extend?(server: FastifyInstance): void;
}

export async function buildServer(options: ServerOptions): Promise<FastifyInstance> {
  const { tokenSecret, logStream, rateLimits, trustProxy, extend, ...services } = options;
  const context: Context = {
    ...services,
    tokens: createTokens(tokenSecret, services.clock),
    rateLimits: { ...defaultRateLimits, ...rateLimits },
  };

  const server = Fastify({
    ...quietLogging(logStream),
    trustProxy,
    bodyLimit: limits.requestBytes,
    requestTimeout: minute,
    frameworkErrors: answerError,
    return503OnClosing: false,
  });
  server.setValidatorCompiler(validatorCompiler);
  // Answers are held to their schemas by the compiler, so they need no second parse.
  server.setSerializerCompiler(() => (answer) => JSON.stringify(answer));
  server.setErrorHandler(answerError);
  server.setNotFoundHandler(answerNotFound);
  acceptOnlyJson(server);
  addCommonHeaders(server, context.clock);
  extend?.(server);

  repeat(server, 10 * minute, 'Sweeping expired sign-ins', () => sweepExpired(context));
  const onTicket = repeat(server, 5 * second, 'Mailing a ticket', () => mailTickets(context));

  server.register(healthRoute, context);
  server.register(authRoutes, context);
  server.register(pageRoutes, context);
  server.register(async (signedIn) => {
    requireSignIn(signedIn, context);
    signedIn.register(accountRoutes, context);
    signedIn.register(recordRoutes, { ...context, onTicket });
    signedIn.register(mediaRoutes, context);
  });
  await server.ready();
  return server;
}

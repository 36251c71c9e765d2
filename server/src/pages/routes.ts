// The public web pages. They run no script and load nothing from another host.
import formbody from '@fastify/formbody';
import helmet from '@fastify/helmet';
import type { FastifyError, FastifyReply } from 'fastify';
import { z } from 'zod';

import { addressStep } from './deletionPages';
import { failedDeletionStep, nextDeletionStep } from './deletionSteps';
import { privacyPage } from './privacy';
import { styles } from './styles';
import { termsPage } from './terms';
import { explainError } from '../http/errors';
import type { Routes } from '../http/routes';

const deletionForm = z.object({ email: z.string(), code: z.string(), confirmation: z.string() }).partial();

const contentSecurityPolicy = {
  useDefaults: false,
  directives: {
    defaultSrc: "'none'",
    styleSrc: "'self'",
    formAction: "'self'",
    baseUri: "'none'",
    frameAncestors: "'none'",
  },
};

const show = (reply: FastifyReply, page: string) => reply.type('text/html; charset=utf-8').send(page);

export const pageRoutes: Routes = async (server, context) => {
  await server.register(helmet, { contentSecurityPolicy });
  await server.register(formbody);
  server.setErrorHandler<FastifyError>((error, request, reply) => {
    const typed = deletionForm.safeParse(request.body).data ?? {};
    return show(reply, failedDeletionStep(typed, explainError(error, request, reply).message));
  });

  const contact = /<(.+)>/.exec(context.supportEmail)?.[1] ?? context.supportEmail;
  server.get('/pages.css', (_request, reply) => reply.type('text/css').send(styles));
  server.get('/terms', (_request, reply) => show(reply, termsPage(contact)));
  server.get('/privacy', (_request, reply) => show(reply, privacyPage(contact)));
  server.get('/delete-account', (_request, reply) => show(reply, addressStep()));
  server.post('/delete-account', { schema: { body: deletionForm } }, async ({ body, ip }, reply) => {
    const { status, page } = await nextDeletionStep(context, body, ip);
    return show(reply.status(status), page);
  });
};

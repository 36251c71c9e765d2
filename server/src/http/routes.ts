// The shape of a feature's routes: a Fastify plugin, typed by zod, that is handed the context.
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import type { Context } from '../context';

export type Routes<Extra = unknown> = FastifyPluginAsyncZod<Context & Extra>;

// Parses request bodies, and refuses deep nesting before anything can recurse into it.
import type { FastifyInstance } from 'fastify';

import { ApiError } from './errors';

export const deepestNesting = 32;

const nestsDeeper = (value: unknown, levels: number): boolean =>
  typeof value === 'object' &&
  value !== null &&
  (levels === 0 || Object.values(value).some((inner) => nestsDeeper(inner, levels - 1)));

export function acceptOnlyJson(server: FastifyInstance) {
  const parse = server.getDefaultJsonParser('error', 'error');
  server.removeAllContentTypeParsers();
  server.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, text, done) => {
    // Many clients name a content type on every call, also on a DELETE with no body.
    if (text === '') return done(null, undefined);
    parse(request, text, (error, body) => {
      if (error) return done(new ApiError('invalid', 'body: This is not valid JSON.'));
      if (!nestsDeeper(body, deepestNesting)) return done(null, body);
      done(new ApiError('invalid', `body: Nest at most ${deepestNesting} levels deep.`));
    });
  });
}

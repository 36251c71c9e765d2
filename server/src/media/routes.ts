// Serves the audio, with ranges and ETags, to those who may hear it.
import send from '@fastify/send';
import { mayOpen } from '@middlewater/core/access';
import { mediaIds } from '@middlewater/core/media';

import { admit } from '../account/admit';
import { ApiError } from '../http/errors';
import type { Routes } from '../http/routes';
import { premiumOf } from '../premium/status';

const schema = {
  summary: `AAC audio, with Range and ETag. Premium audio needs premium. The ids: ${mediaIds.join(', ')}.`,
};

const noSuchAudio = () => new ApiError('not_found', 'id: There is no such audio.');

export const mediaRoutes: Routes = async (server, context) => {
  server.get<{ Params: { id: string } }>('/media/:id', { schema }, async (request, reply) => {
    const { premium } = premiumOf(await admit(context, request.caller), context.clock.now());
    const id = mediaIds.find((known) => known === request.params.id);
    if (!id) throw noSuchAudio();
    if (!mayOpen(premium, { type: 'media', id })) {
      throw new ApiError('premium_required', 'This audio comes with Premium.');
    }

    const { type, statusCode, headers, stream } = await send(request.raw, `/${id}.m4a`, {
      root: context.mediaDir,
    });
    if (type === 'file') return reply.status(statusCode).headers(headers).type('audio/mp4').send(stream);
    if (statusCode === 404) throw noSuchAudio();
    if (statusCode >= 500) throw new Error('The audio file could not be read.');
    throw new ApiError('invalid', 'The Range or If- header does not fit this file.', {
      status: statusCode,
      headers: statusCode === 416 ? { 'content-range': headers['Content-Range'] } : {},
    });
  });
};

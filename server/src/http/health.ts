// The check that a load balancer polls.
import { z } from 'zod';

import type { Routes } from './routes';

export const healthRoute: Routes = async (server, { db }) => {
  const schema = {
    summary: 'Answers 200 while the database does.',
    response: { 200: z.object({ status: z.literal('ok') }) },
  };
  server.get('/health', { schema }, async () => {
    await db.pool.query('select 1');
    return { status: 'ok' as const };
  });
};

import { expect, test } from 'vitest';

import { apiPage } from './apiPage';
import { startTestServer } from './testServer';

test('docs/api.md is what the schemas say', async () => {
  const routes = [];
  const server = await startTestServer({
    extend: (app) => app.addHook('onRoute', (route) => void routes.push(route)),
  });
  await server.stop();
  await expect(await apiPage(routes)).toMatchFileSnapshot('../../docs/api.md');
});

// Everything that runs in plain Node: rules, content, services and the server. Components are Jest's.
import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': import.meta.dirname } },
  test: {
    include: ['**/*.test.ts'],
    exclude: ['**/node_modules/**', 'services/device/**'],
    setupFiles: ['test/seededProperties.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});

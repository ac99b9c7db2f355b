import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    projects: [
      { test: { name: 'packages', include: ['packages/*/src/**/*.test.ts'], isolate: false } },
      'apps/*/vitest.config.{ts,mts}',
    ],
  },
});

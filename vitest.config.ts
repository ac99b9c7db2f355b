import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // Each worker starts servers of its own, and PostgreSQL allows 100 connections by default.
    maxWorkers: 2,
    projects: [
      { test: { name: 'packages', include: ['packages/*/src/**/*.test.ts'], isolate: false } },
      'apps/*/vitest.config.{ts,mts}',
    ],
  },
});

import { defineProject } from 'vitest/config';

export default defineProject({
  test: {
    name: 'server',
    include: ['{src,dev,test}/**/*.test.ts'],
    exclude: ['**/*.{samples,s3,stress}.test.ts'],
    globalSetup: 'test/global-setup.ts',
    // The files of one worker share a server. Each test creates its own company.
    isolate: false,
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 30_000 } },
  },
});

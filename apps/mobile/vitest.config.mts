import { defineProject } from 'vitest/config';

export default defineProject({
  test: {
    name: 'mobile',
    // Files that end in .test.tsx need React Native and run under Jest.
    include: ['{src,test}/**/*.test.ts'],
    exclude: ['**/*.stress.test.ts'],
    globalSetup: 'test/setup/start-server.js',
    setupFiles: 'test/setup/vitest-setup.ts',
    expect: { poll: { timeout: 15_000, interval: 20 } },
    isolate: false,
    testTimeout: 30_000,
  },
});

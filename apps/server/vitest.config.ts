import { defineProject } from 'vitest/config';

// scripts/run-test-suite.ts selects a suite that needs more than `npm test` has.
const suite = process.env.TEST_SUITE;

export default defineProject({
  test: {
    name: 'server',
    include: [suite ? `{src,test}/**/*.${suite}.test.ts` : '{src,dev,test}/**/*.test.ts'],
    exclude: suite ? [] : ['**/*.samples.test.ts'],
    globalSetup: 'test/global-setup.ts',
    // The files of one worker share a server. Each test creates its own company.
    isolate: false,
    testTimeout: suite === 'stress' ? 1_800_000 : 90_000,
    hookTimeout: 90_000,
    expect: { poll: { timeout: 60_000 } },
  },
});

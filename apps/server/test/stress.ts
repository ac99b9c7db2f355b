/** `npm run test:stress` runs the long form of each `*.stress.test.ts` file. `npm test` runs the quick form. */
export const isStressRun = process.env.TEST_SUITE === 'stress';

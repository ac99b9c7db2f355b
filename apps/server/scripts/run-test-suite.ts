// Usage: run-test-suite.ts samples DIRECTORY | s3 ENDPOINT | stress
import { spawnSync } from 'node:child_process';
import path from 'node:path';

const [suite, argument] = process.argv.slice(2);
if (suite !== 'stress' && !argument)
  throw new Error(`the ${suite} suite needs ${suite === 's3' ? 'an endpoint' : 'a directory'} as its argument`);

const environment = {
  ...process.env,
  TEST_SUITE: suite,
  SAMPLES_DIRECTORY: suite === 'samples' ? path.resolve(argument ?? '') : undefined,
  TEST_S3_ENDPOINT: suite === 's3' ? argument : undefined,
};
const { status } = spawnSync('npx', ['vitest', 'run', '--no-file-parallelism'], {
  cwd: path.join(import.meta.dirname, '..'),
  env: environment,
  stdio: 'inherit',
});
process.exit(status ?? 1);

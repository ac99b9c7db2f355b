import { rm } from 'node:fs/promises';
import { build } from 'esbuild';
import packageJson from '../package.json' with { type: 'json' };

// Workspace packages are TypeScript source and must be bundled. The others consist of hundreds of small modules,
// which take longer to load one by one than the rest of the start.
const BUNDLED_PACKAGE_PATTERN = /^(@project-documentation\/.*|zod|drizzle-orm|date-fns|jose|lucide-static)$/;

await rm('dist', { recursive: true, force: true });
const { metafile } = await build({
  entryPoints: { main: 'src/main.ts', command: 'src/command.ts', 'task-worker': 'src/tasks/task-worker.ts' },
  outdir: 'dist',
  bundle: true,
  splitting: true,
  format: 'esm',
  platform: 'node',
  target: 'node20.19',
  metafile: true,
  external: Object.keys(packageJson.dependencies).filter((name) => !BUNDLED_PACKAGE_PATTERN.test(name)),
});

const forbiddenInputs = Object.keys(metafile.inputs).filter((input) => /(^|\/)(dev|test)\/|\.test\./.test(input));
if (forbiddenInputs.length > 0) throw new Error(`the production bundle includes ${forbiddenInputs.join(', ')}`);

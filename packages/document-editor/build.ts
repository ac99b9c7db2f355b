import { mkdir, writeFile } from 'node:fs/promises';
import { build, type BuildOptions } from 'esbuild';

const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  "script-src 'unsafe-inline' 'wasm-unsafe-eval'",
  "style-src 'unsafe-inline'",
  'img-src blob: data:',
  'worker-src blob:',
].join('; ');

/** Pages loaded from file:// cannot use module scripts or module workers, so the output is a classic script. */
async function bundleFile(entryPoint: string, options: BuildOptions = {}): Promise<{ script: string; style: string }> {
  const { outputFiles } = await build({
    ...options,
    entryPoints: [entryPoint],
    define: { 'import.meta.url': '"file:///"', ...options.define },
    bundle: true,
    minify: true,
    format: 'iife',
    target: ['safari16', 'chrome100'],
    outdir: 'dist',
    write: false,
  });
  const getOutput = (extension: string): string => outputFiles.find(({ path }) => path.endsWith(extension))?.text ?? '';
  return { script: getOutput('.js'), style: getOutput('.css') };
}

const worker = await bundleFile('src/pdf/worker.ts');
const page = await bundleFile('src/standalone/main.tsx', {
  define: { WORKER_SOURCE: JSON.stringify(worker.script) },
  loader: { '.wasm': 'binary' },
});

await mkdir('dist', { recursive: true });
await writeFile(
  'dist/editor.html',
  `<!doctype html>
<html>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1, user-scalable=no">
<style>${page.style}</style>
<div id="root" style="position: fixed; inset: 0"></div>
<script>${page.script}</script>
</html>`,
);

import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { brotliCompressSync, constants } from 'node:zlib';
import react from '@vitejs/plugin-react';
import { defineConfig, type Plugin } from 'vite';

const serverUrl = process.env.SERVER_URL ?? 'http://127.0.0.1:4000';

/** The server sends a file's .br sibling to browsers that accept it. */
const precompression: Plugin = {
  name: 'precompression',
  async writeBundle({ dir = '' }, bundle) {
    for (const [fileName, output] of Object.entries(bundle)) {
      if (!fileName.startsWith('assets/')) continue;
      const content = output.type === 'chunk' ? output.code : output.source;
      await writeFile(
        join(dir, `${fileName}.br`),
        brotliCompressSync(content, { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } }),
      );
    }
  },
};

export default defineConfig({
  plugins: [react(), precompression],
  html: { cspNonce: '__CSP_NONCE__' },
  clearScreen: false,
  build: { chunkSizeWarningLimit: 700, reportCompressedSize: false },
  // Only the PDF worker imports it, and Vite would reload the page on discovering it there.
  optimizeDeps: { include: ['@embedpdf/pdfium'] },
  server: {
    port: 5173,
    strictPort: true,
    proxy: { '^/(api/|auth/|share/|docs|openapi.json)': { target: serverUrl, ws: true } },
  },
});

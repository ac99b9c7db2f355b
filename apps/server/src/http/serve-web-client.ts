import { readFile } from 'node:fs/promises';
import path from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { generateToken } from '../features/accounts/secrets';

const SERVER_PATH_PATTERN = /^\/(api|auth|assets|metrics)(\/|$)/;

function buildContentSecurityPolicy(nonce: string): string {
  return [
    "default-src 'self'",
    "script-src 'self' 'wasm-unsafe-eval'",
    `style-src 'self' 'nonce-${nonce}'`,
    "img-src 'self' data: blob:",
    "media-src 'self' data: blob:",
    "worker-src 'self' blob:",
    "object-src 'none'",
    "base-uri 'none'",
    "form-action 'self'",
    "frame-ancestors 'none'",
  ].join('; ');
}

/** Serves the built files, and index.html for every other path, since the client has its own router. */
export async function serveWebClient(app: FastifyInstance, webDirectory: string): Promise<void> {
  const indexHtml = await readFile(path.join(webDirectory, 'index.html'), 'utf8');
  const options = { wildcard: false, index: false, preCompressed: true, decorateReply: false } as const;
  // The names of the files in assets/ hold a hash of their content.
  await app.register(fastifyStatic, {
    ...options,
    root: path.join(webDirectory, 'assets'),
    prefix: '/assets/',
    maxAge: '1y',
    immutable: true,
  });
  await app.register(fastifyStatic, { ...options, root: webDirectory, globIgnore: ['index.html*', 'assets/**'] });

  app.get('/*', (request, reply) => {
    if (SERVER_PATH_PATTERN.test(request.url)) return reply.callNotFound();
    const nonce = generateToken(16);
    return reply
      .type('text/html; charset=utf-8')
      .headers({ 'content-security-policy': buildContentSecurityPolicy(nonce), 'cache-control': 'no-store' })
      .send(indexHtml.replaceAll('__CSP_NONCE__', nonce));
  });
}

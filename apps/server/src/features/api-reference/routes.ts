import { createReadStream } from 'node:fs';
import { createRequire } from 'node:module';
import { html } from '../../html/html';
import type { Router } from '../../http/router';

const PAGE_POLICY =
  "default-src 'self'; img-src 'self' data:; style-src 'self' 'unsafe-inline'; frame-ancestors 'none'";
const MIME_TYPE_BY_ASSET = { 'swagger-ui.css': 'text/css', 'swagger-ui-bundle.js': 'text/javascript' };
// Without `validatorUrl: null`, Swagger UI sends the document's address to an outside service.
const START_SCRIPT =
  "SwaggerUIBundle({ url: '/openapi.json', dom_id: '#reference', deepLinking: true, validatorUrl: null });";

const PAGE = html`<!doctype html>
  <html lang="en">
    <head>
      <title>Project Documentation API</title>
      <link rel="stylesheet" href="/docs/swagger-ui.css" />
    </head>
    <body>
      <main id="reference"></main>
      <script src="/docs/swagger-ui-bundle.js"></script>
      <script src="/docs/start.js"></script>
    </body>
  </html>`;

export function registerApiReferenceRoutes({ app, services }: Router): void {
  let document: object | undefined;
  app.get(
    '/openapi.json',
    async () =>
      (document ??= (await import('./build-openapi-document')).buildOpenApiDocument(services.settings.publicUrl)),
  );

  app.get('/docs', (_request, reply) =>
    reply.type('text/html; charset=utf-8').header('content-security-policy', PAGE_POLICY).send(PAGE.markup),
  );
  app.get('/docs/start.js', (_request, reply) => reply.type('text/javascript').send(START_SCRIPT));
  for (const [name, mimeType] of Object.entries(MIME_TYPE_BY_ASSET)) {
    const assetPath = createRequire(import.meta.url).resolve(`swagger-ui-dist/${name}`);
    app.get(`/docs/${name}`, (_request, reply) =>
      reply.type(`${mimeType}; charset=utf-8`).send(createReadStream(assetPath)),
    );
  }
}

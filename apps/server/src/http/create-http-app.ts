import fastifyCookie from '@fastify/cookie';
import fastifyCors from '@fastify/cors';
import fastifyMultipart from '@fastify/multipart';
import fastifyWebsocket from '@fastify/websocket';
import { ApiError, LIMITS } from '@project-documentation/domain';
import { fastify, LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { registerHealthRoutes } from '../features/operations/health-routes';
import { registerMetrics } from '../features/operations/metrics';
import type { Services } from '../services';
import { sendProblem } from './error-handler';
import { registerFeatureRoutes } from './feature-routes';
import { createRequestLimiter } from './rate-limit';
import { createRouter } from './router';
import { addSecurityHeaders } from './security-headers';
import { serveWebClient } from './serve-web-client';
import { configureValidation } from './validation';

const SOCKET_IDLE_TIMEOUT_MS = 180_000;

export async function createHttpApp(services: Services): Promise<FastifyInstance> {
  const { settings } = services;
  const logger: FastifyBaseLogger = services.logger;
  const app = fastify({
    loggerInstance: logger,
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: LIMITS.maxJsonBodyBytes,
    trustProxy: settings.trustedProxies.length > 0 && settings.trustedProxies,
    // A 500 MB upload can take hours on a mobile network, so only an idle connection times out.
    requestTimeout: 0,
    connectionTimeout: SOCKET_IDLE_TIMEOUT_MS,
    routerOptions: { maxParamLength: 8_000 },
    frameworkErrors: sendProblem,
  });

  configureValidation(app);
  addSecurityHeaders(app, settings.publicUrl);
  app.setErrorHandler(sendProblem);
  app.setNotFoundHandler((request, reply) =>
    sendProblem(new ApiError('not_found', 'no route matches the method and path'), request, reply),
  );
  app.addHook('onResponse', (request, reply, done) => {
    // The route pattern is logged instead of the URL, which can hold a share token or a search term.
    const fields = {
      method: request.method,
      route: request.routeOptions.url,
      status: reply.statusCode,
      userId: request.caller?.user.id,
    };
    request.log.info({ ...fields, durationMs: Math.round(reply.elapsedTime) }, 'request');
    done();
  });

  // Any origin may call with a bearer token. Credentials are not allowed, so the cookies work on our own origin only.
  await app.register(fastifyCors, {
    origin: '*',
    methods: 'GET,HEAD,POST,PUT,PATCH,DELETE',
    exposedHeaders: '*',
    maxAge: 7_200,
    strictPreflight: false,
  });
  await app.register(fastifyCookie);
  await app.register(fastifyMultipart);
  await app.register(fastifyWebsocket, { options: { maxPayload: 1_024 } });

  const router = createRouter(app, services, await createRequestLimiter(app, settings.rateLimitPerMinute));
  registerMetrics(router);
  registerHealthRoutes(router);
  if (settings.processRole !== 'worker') {
    registerFeatureRoutes(router);
    if (settings.webDirectory) await serveWebClient(app, settings.webDirectory);
  }
  return app;
}

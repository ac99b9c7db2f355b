import { finished } from 'node:stream/promises';
import { ApiError, idParamsSchema } from '@project-documentation/domain';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { getBearerToken, requireCaller } from '../../http/authentication';
import { parseInput } from '../../http/validation';
import type { RequestContext } from '../../request-context';
import type { Services } from '../../services';
import { requirePermission } from '../access/require-access';
import { findCaller } from '../accounts/find-caller';
import { TUS_PATH } from './create-upload';
import { transferUpload } from './transfer-upload';

const TUS_VERSION = '1.0.0';
const TUS_CONTENT_TYPE = 'application/offset+octet-stream';

const patchHeadersSchema = z.object({
  'upload-offset': z
    .string()
    .regex(/^\d{1,15}$/)
    .transform(Number),
});

async function authorizeTransfer(
  services: Services,
  request: FastifyRequest,
): Promise<{ context: RequestContext; uploadId: string }> {
  const claims = await services.secrets.verifyToken('upload', getBearerToken(request) ?? '');
  const { user } = requireCaller(claims && (await findCaller(services, claims.credential)));
  const uploadId = parseInput(idParamsSchema, request.params).id;
  requirePermission(claims?.uploadId === uploadId);
  if (request.headers['tus-resumable'] !== TUS_VERSION)
    throw new ApiError('unsupported_tus_version', `Tus-Resumable must be ${TUS_VERSION}`);
  return { context: { ...services, user }, uploadId };
}

/** The core protocol of tus 1.0. Register it as a plugin, so that its content type parser stays local. */
export function registerTusRoutes(app: FastifyInstance, services: Services): void {
  app.removeAllContentTypeParsers();
  app.addContentTypeParser(TUS_CONTENT_TYPE, (_request, _body, done) => done(null));
  app.addHook('onRequest', (_request, reply, done) => {
    reply.headers({ 'tus-resumable': TUS_VERSION, 'tus-version': TUS_VERSION, 'cache-control': 'no-store' });
    done();
  });

  app.head(`${TUS_PATH}/:id`, async (request, reply) => {
    const { context, uploadId } = await authorizeTransfer(services, request);
    const status = await transferUpload(context, uploadId);
    return reply.headers({ 'upload-offset': status.offsetBytes, 'upload-length': status.sizeBytes }).send();
  });

  app.patch(`${TUS_PATH}/:id`, async (request, reply) => {
    const { context, uploadId } = await authorizeTransfer(services, request);
    const offsetBytes = parseInput(patchHeadersSchema, request.headers)['upload-offset'];
    try {
      const status = await transferUpload(context, uploadId, { offsetBytes, body: request.raw });
      reply.status(204).header('upload-offset', status.offsetBytes);
    } finally {
      // Many clients read no response before they have sent their whole body.
      await finished(request.raw.resume()).catch(() => undefined);
    }
  });
}

import { idSchema, type Language } from '@project-documentation/domain';
import { selectLanguage } from '@project-documentation/translations';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import { requireRow } from '../../errors';
import { STYLESHEET_SOURCE } from '../../html/page';
import { toApiError } from '../../http/error-handler';
import type { Router } from '../../http/router';
import { sendFile, type FileResponse } from '../../http/send-file';
import { getLogoFile } from '../company/get-company';
import { SHARE_PATH } from '../share-links/list-share-links';
import { buildImageResponse } from '../versions/version-files';
import { renderFolderPage } from './folder-page';
import { getSharedFolder, loadShare, type Share } from './load-share';
import { renderMemoPage } from './memo-page';
import { renderErrorPage } from './share-layout';
import { getSharedFile, getSharedVersion } from './shared-files';

const PAGE_POLICY = `default-src 'none'; style-src ${STYLESHEET_SOURCE}; img-src 'self'; media-src 'self'; base-uri 'none'; frame-ancestors 'none'`;

const parametersSchema = z.object({
  token: z.string().regex(/^[\w-]+$/),
  id: idSchema.default(''),
  cursor: z.string().optional(),
});

type ShareHandler = (
  share: Share,
  request: { id: string; cursor?: string; language: Language },
) => Promise<string | FileResponse>;

const HANDLERS_BY_PATH: Record<string, ShareHandler> = {
  '': (share, { language, cursor }) => renderFolderPage(share, language, share.rootFolder, cursor),
  '/logo': (share) => getLogoFile(share.context),
  '/folders/:id': async (share, { id, language, cursor }) =>
    renderFolderPage(share, language, await getSharedFolder(share, id), cursor),
  '/memos/:id': (share, { id, language }) => renderMemoPage(share, language, id),
  '/memos/:id/thumbnail': async (share, { id }) =>
    buildImageResponse(share.context, await getSharedVersion(share, id), 'thumbnail'),
  '/memos/:id/preview': async (share, { id }) =>
    buildImageResponse(share.context, await getSharedVersion(share, id), 'preview'),
  '/memos/:id/file': (share, { id }) => getSharedFile(share, id),
  '/memos/:id/download': async (share, { id }) => ({ ...(await getSharedFile(share, id)), isAttachment: true }),
};

async function sendPage(reply: FastifyReply, page: string): Promise<void> {
  await reply
    .type('text/html; charset=utf-8')
    .headers({ 'content-security-policy': PAGE_POLICY, 'cache-control': 'no-store' })
    .send(page);
}

export function registerSharePageRoutes({ app, services, limitRequest }: Router): void {
  for (const [path, handleRequest] of Object.entries(HANDLERS_BY_PATH)) {
    app.get<Record<'Params' | 'Querystring', Record<string, unknown>>>(
      `${SHARE_PATH}/:token${path}`,
      async (request, reply) => {
        const language = selectLanguage(request.headers['accept-language']?.split(',') ?? []);
        try {
          await limitRequest(request);
          const { token, ...parameters } = requireRow(
            parametersSchema.safeParse({ ...request.query, ...request.params }).data,
            'the link',
          );
          const result = await handleRequest(await loadShare(services, token), { ...parameters, language });
          await (typeof result === 'string' ? sendPage(reply, result) : sendFile(reply, services.storage, result));
        } catch (error) {
          const { status, code } = toApiError(error);
          if (status >= 500) request.log.error({ error }, 'share page failed');
          await sendPage(reply.status(status), renderErrorPage(code, language));
        }
      },
    );
  }
}

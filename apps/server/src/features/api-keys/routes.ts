import { routes } from '@project-documentation/domain';
import { slicePage } from '../../database/pagination';
import type { Router } from '../../http/router';
import { createApiKey, listApiKeys, revokeApiKey } from './api-keys';

export function registerApiKeyRoutes(router: Router): void {
  router.addRoute(routes.listApiKeys, async (context, { query }) => slicePage(await listApiKeys(context), query));
  router.addRoute(routes.createApiKey, (context, { body }) => createApiKey(context, body));
  router.addRoute(routes.revokeApiKey, (context, { params }) => revokeApiKey(context, params.id));
}

import { routes } from '@project-documentation/domain';
import { slicePage } from '../../database/pagination';
import type { Router } from '../../http/router';
import { listShareLinks } from './list-share-links';
import { createShareLink, revokeShareLink } from './save-share-link';

export function registerShareLinkRoutes(router: Router): void {
  router.addRoute(routes.listShareLinks, async (context, { query }) =>
    slicePage(await listShareLinks(context, query), query),
  );
  router.addRoute(routes.createShareLink, (context, { body }) => createShareLink(context, body));
  router.addRoute(routes.revokeShareLink, (context, { params }) => revokeShareLink(context, params.id));
}

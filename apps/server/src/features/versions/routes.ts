import { routes } from '@project-documentation/domain';
import type { Router } from '../../http/router';
import { getVersionFile, getVersionImage } from './version-files';

export function registerVersionRoutes(router: Router): void {
  router.addFileRoute(routes.getVersionFile, (context, { params, query }) =>
    getVersionFile(context, params.id, query.download),
  );
  router.addFileRoute(routes.getVersionPreview, (context, { params }) =>
    getVersionImage(context, params.id, 'preview'),
  );
  router.addFileRoute(routes.getVersionThumbnail, (context, { params }) =>
    getVersionImage(context, params.id, 'thumbnail'),
  );
}

import { routes } from '@project-documentation/domain';
import { buildCompletePage } from '../../database/pagination';
import type { Router } from '../../http/router';
import { getDiarySources, listDiaryDays } from './site-diary';

export function registerSiteDiaryRoutes(router: Router): void {
  router.addRoute(routes.listDiaryDays, async (context, { params, query }) =>
    buildCompletePage(await listDiaryDays(context, params.id, query)),
  );
  router.addRoute(routes.getDiarySources, (context, { params }) => getDiarySources(context, params.id, params.date));
}

import { routes } from '@project-documentation/domain';
import type { Router } from '../../http/router';
import { listAuditEvents, listMemoHistory } from './list-audit-events';

export function registerAuditRoutes(router: Router): void {
  router.addRoute(routes.listAuditEvents, (context, { query }) => listAuditEvents(context, query));
  router.addRoute(routes.listMemoHistory, (context, { params, query }) => listMemoHistory(context, params.id, query));
}

import { routes } from '@project-documentation/domain';
import type { Router } from '../../http/router';
import { getPlanExcerpt } from '../pins/plan-excerpts';
import { createEdit } from './create-edit';

export function registerDocumentRoutes(router: Router): void {
  router.addRoute(routes.createEdit, (context, { params, body }) => createEdit(context, params.id, body));
  router.addFileRoute(routes.getPlanExcerpt, (context, { params }) => getPlanExcerpt(context, params.id));
}

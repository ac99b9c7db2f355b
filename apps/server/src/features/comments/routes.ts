import { routes } from '@project-documentation/domain';
import type { Router } from '../../http/router';
import { createComment, updateComment } from './save-comment';

export function registerCommentRoutes(router: Router): void {
  router.addRoute(routes.createComment, (context, { params, body }) => createComment(context, params.id, body));
  router.addRoute(routes.updateComment, (context, { params, body }) => updateComment(context, params.id, body));
}

import { routes } from '@project-documentation/domain';
import { buildCompletePage } from '../../database/pagination';
import type { Router } from '../../http/router';
import { listNotifications } from '../notifications/list-notifications';
import { markAllAsRead, saveReadMarks } from '../read-marks/save-read-marks';
import { addFavorite, listFavorites, removeFavorite } from './favorites';
import { getDashboard } from './get-dashboard';

export function registerDashboardRoutes(router: Router): void {
  router.addRoute(routes.getDashboard, getDashboard);
  router.addRoute(routes.listNotifications, (context, { query }) => listNotifications(context, query));
  router.addRoute(routes.saveReadMarks, (context, { body }) => saveReadMarks(context, body.readMarks));
  router.addRoute(routes.markAllAsRead, markAllAsRead);
  router.addRoute(routes.listFavorites, async (context) => buildCompletePage(await listFavorites(context)));
  router.addRoute(routes.addFavorite, (context, { params }) => addFavorite(context, params));
  router.addRoute(routes.removeFavorite, (context, { params }) => removeFavorite(context, params));
}

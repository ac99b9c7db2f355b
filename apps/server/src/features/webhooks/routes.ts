import { routes } from '@project-documentation/domain';
import { slicePage } from '../../database/pagination';
import type { Router } from '../../http/router';
import { listDeliveries, redeliverWebhook, sendTestEvent } from './deliveries';
import { createWebhook, deleteWebhook, listWebhooks, updateWebhook } from './webhooks';

export function registerWebhookRoutes(router: Router): void {
  router.addRoute(routes.listWebhooks, async (context, { query }) => slicePage(await listWebhooks(context), query));
  router.addRoute(routes.createWebhook, (context, { body }) => createWebhook(context, body));
  router.addRoute(routes.updateWebhook, (context, { params, body }) => updateWebhook(context, params.id, body));
  router.addRoute(routes.deleteWebhook, (context, { params }) => deleteWebhook(context, params.id));
  router.addRoute(routes.sendTestEvent, (context, { params }) => sendTestEvent(context, params.id));
  router.addRoute(routes.listWebhookDeliveries, (context, { params, query }) =>
    listDeliveries(context, params.id, query),
  );
  router.addRoute(routes.redeliverWebhook, (context, { params }) => redeliverWebhook(context, params.id));
}

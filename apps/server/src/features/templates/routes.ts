import { routes } from '@project-documentation/domain';
import { slicePage } from '../../database/pagination';
import type { Router } from '../../http/router';
import {
  createChecklistTemplate,
  deleteChecklistTemplate,
  listChecklistTemplates,
  updateChecklistTemplate,
} from './checklist-templates';
import { createTemplateFromProject } from './create-template-from-project';
import { createTemplate, deleteTemplate, listTemplates, updateTemplate } from './folder-templates';
import { createFormTemplate, deleteFormTemplate, listFormTemplates, updateFormTemplate } from './form-templates';

export function registerTemplateRoutes(router: Router): void {
  router.addRoute(routes.listTemplates, async (context, { query }) => slicePage(await listTemplates(context), query));
  router.addRoute(routes.createTemplate, (context, { body }) => createTemplate(context, body));
  router.addRoute(routes.createTemplateFromProject, (context, { params, body }) =>
    createTemplateFromProject(context, params.id, body.name),
  );
  router.addRoute(routes.updateTemplate, (context, { params, body }) => updateTemplate(context, params.id, body));
  router.addRoute(routes.deleteTemplate, (context, { params }) => deleteTemplate(context, params.id));

  router.addRoute(routes.listFormTemplates, async (context, { query }) =>
    slicePage(await listFormTemplates(context), query),
  );
  router.addRoute(routes.createFormTemplate, (context, { body }) => createFormTemplate(context, body));
  router.addRoute(routes.updateFormTemplate, (context, { params, body }) =>
    updateFormTemplate(context, params.id, body),
  );
  router.addRoute(routes.deleteFormTemplate, (context, { params }) => deleteFormTemplate(context, params.id));

  router.addRoute(routes.listChecklistTemplates, async (context, { query }) =>
    slicePage(await listChecklistTemplates(context), query),
  );
  router.addRoute(routes.createChecklistTemplate, (context, { body }) => createChecklistTemplate(context, body));
  router.addRoute(routes.updateChecklistTemplate, (context, { params, body }) =>
    updateChecklistTemplate(context, params.id, body),
  );
  router.addRoute(routes.deleteChecklistTemplate, (context, { params }) => deleteChecklistTemplate(context, params.id));
}

import { routes } from '@project-documentation/domain';
import { slicePage } from '../../database/pagination';
import type { Router } from '../../http/router';
import { exportProject } from '../export/export-project';
import { createReport } from './create-report';
import { deleteReport, getReportFile, listReports, saveReportAsMemo } from './finished-reports';
import { getOwnReport, toReport } from './report-rows';
import {
  createReportTemplate,
  deleteReportTemplate,
  getWordFile,
  listReportTemplates,
  setWordFile,
  updateReportTemplate,
} from './report-templates';

export function registerReportRoutes(router: Router): void {
  router.addFileRoute(routes.exportProject, (context, { params, query }) => exportProject(context, params.id, query));

  router.addRoute(routes.listReportTemplates, async (context, { query }) =>
    slicePage(await listReportTemplates(context), query),
  );
  router.addRoute(routes.createReportTemplate, (context, { body }) => createReportTemplate(context, body));
  router.addRoute(routes.updateReportTemplate, (context, { params, body }) =>
    updateReportTemplate(context, params.id, body),
  );
  router.addRoute(routes.deleteReportTemplate, (context, { params }) => deleteReportTemplate(context, params.id));
  router.addFileRoute(routes.getWordFile, (context, { params }) => getWordFile(context, params.id));
  router.addRoute(routes.setWordFile, (context, { params, body }) => setWordFile(context, params.id, body.file));

  router.addRoute(routes.listReports, async (context, { params, query }) =>
    slicePage(await listReports(context, params.id), query),
  );
  router.addRoute(routes.createReport, (context, { body }) => createReport(context, body));
  router.addRoute(routes.getReport, async (context, { params }) => toReport(await getOwnReport(context, params.id)));
  router.addRoute(routes.deleteReport, (context, { params }) => deleteReport(context, params.id));
  router.addFileRoute(routes.getReportFile, (context, { params }) => getReportFile(context, params.id));
  router.addRoute(routes.saveReportAsMemo, (context, { params, body }) => saveReportAsMemo(context, params.id, body));
}

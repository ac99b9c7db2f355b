import { setTimeout as sleep } from 'node:timers/promises';
import {
  routes,
  type CreateReportInput,
  type EditOperation,
  type FormAnswers,
  type FormField,
  type Memo,
  type ReportSettings,
} from '@project-documentation/domain';
import sharp from 'sharp';
import { inspectPdf } from '../src/features/media/inspect-pdf';
import { buildIdParams, createMemo } from './requests';
import type { TestClient } from './test-client';

const stampSvg =
  '<svg width="300" height="100"><path d="M10 80C60 0 80 100 130 40S220 90 290 20" fill="none" stroke="navy" stroke-width="4"/></svg>';
export const STAMP_BASE64 = (await sharp(Buffer.from(stampSvg)).png().toBuffer()).toString('base64');

export const buildText = (text: string, y = 0.3): EditOperation => ({
  type: 'text',
  id: text,
  pageIndex: 0,
  x: 0.1,
  y,
  text,
});

export const buildSignature = (signerName: string, y = 0.7): EditOperation => ({
  type: 'signature',
  pageIndex: 0,
  x: 0.1,
  y,
  width: 0.4,
  height: 0.1,
  signerName,
  pngBase64: STAMP_BASE64,
});

export const buildFormSignature = (fieldId: string, signerName: string): EditOperation => ({
  type: 'formSignature',
  fieldId,
  signerName,
  pngBase64: STAMP_BASE64,
});

export const buildAnswers = (answers: FormAnswers) =>
  Object.entries(answers).map(([fieldId, value]): EditOperation => ({ type: 'formAnswer', fieldId, value }));

/** Sends an edit that is based on the version which `memo` had when it was fetched. */
export function sendEdit(
  client: TestClient,
  memo: Pick<Memo, 'id' | 'currentVersionId'>,
  operations: EditOperation[],
  fields: { id?: string; precedingEditIds?: string[]; baseVersionId?: string } = {},
) {
  return client.request(routes.createEdit, {
    ...buildIdParams(memo),
    body: { baseVersionId: memo.currentVersionId, operations, ...fields },
  });
}

export async function createForm(client: TestClient, folder: { id: string }, fields: FormField[], diaryDate?: string) {
  const template = await client.request(routes.createFormTemplate, { body: { name: 'Inspection', fields } });
  return {
    template,
    memo: await createMemo(client, folder, {
      kind: 'form',
      title: 'Form',
      formTemplateVersionId: template.versions[0].id,
      diaryDate,
    }),
  };
}

export async function readPdfText(file: Uint8Array) {
  return (await inspectPdf(file)).text.replace(/\s+/g, ' ');
}

export async function fetchVersionText(client: TestClient, version: { id: string }) {
  return readPdfText(await client.downloadFile(routes.getVersionFile, buildIdParams(version)));
}

export function buildMemoReportInput(project: { id: string }, settings: Partial<ReportSettings> = {}) {
  const defaults: ReportSettings = {
    filter: {},
    grouping: 'folder',
    layout: 'photos-4',
    fields: ['description', 'date', 'checklist', 'comments'],
    introduction: '',
    showLetterhead: true,
    letterheadText: '',
    signatureLines: [],
  };
  return {
    type: 'memos',
    format: 'pdf',
    projectId: project.id,
    title: 'Report',
    settings: { ...defaults, ...settings },
  } as const;
}

export async function generateReport(client: TestClient, body: CreateReportInput) {
  let report = await client.request(routes.createReport, { body });
  while (report.state === 'queued' || report.state === 'running') {
    await sleep(25);
    report = await client.request(routes.getReport, buildIdParams(report));
  }
  return { report, file: await client.downloadFile(routes.getReportFile, buildIdParams(report)) };
}

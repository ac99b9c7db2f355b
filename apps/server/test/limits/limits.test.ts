import { LIMITS, routes } from '@project-documentation/domain';
import { describe, expect, it } from 'vitest';
import { createBuiltInWordTemplate } from '../../src/features/reports/word/built-in-template';
import {
  buildAnswers,
  buildMemoReportInput,
  buildSignature,
  buildText,
  createForm,
  sendEdit,
  STAMP_BASE64,
} from '../document-requests';
import { buildIdParams, createComment, createFolder, createMemo, createProject, signUp } from '../requests';
import { getRefusal } from '../test-client';
import { createPdf, generateBytes } from '../test-files';
import { postMultipartFile, startUpload, uploadMemo } from '../upload-requests';
import { useCappedDeployment } from './capped-deployment';
import { padZip } from './large-files';

const { createCompany, copyRow } = useCappedDeployment({ TASK_MEMORY_LIMIT_MB: '500' });

const buildList = (length, buildItem) => Array.from({ length }, (_, index) => buildItem(index));
const buildItems = (count) => buildList(count, () => ({ text: 'Item' }));
const buildFolderChain = (depth) => (depth === 0 ? [] : [{ name: 'Level', children: buildFolderChain(depth - 1) }]);
const padPng = (byteCount) => Buffer.concat([Buffer.from(STAMP_BASE64, 'base64')], byteCount).toString('base64');

const createTemplate = (admin, folderTree) =>
  admin.request(routes.createTemplate, { body: { name: 'Tower', folderTree } });

/** Each function uses `count` units of the limit that it is named after. */
const REQUESTS_BY_LIMIT = {
  maxPasswordLength: ({ admin }, count) => signUp(admin.baseUrl, { companyName: 'Acme', password: 'a'.repeat(count) }),
  maxEmailLength: ({ admin }, count) =>
    signUp(admin.baseUrl, { companyName: 'Acme', email: '@example.com'.padStart(count, 'a') }),
  maxNameLength: ({ admin }, count) => createProject(admin, { name: '😀'.repeat(count) }),
  maxAddressLength: ({ admin }, count) => createProject(admin, { address: 'a'.repeat(count) }),
  maxTitleLength: ({ admin, folder }, count) => createMemo(admin, folder, { title: '😀'.repeat(count) }),
  maxDescriptionLength: ({ admin, folder }, count) => createMemo(admin, folder, { description: 'ü'.repeat(count) }),
  maxTagLength: ({ admin, folder }, count) => createMemo(admin, folder, { tags: ['a'.repeat(count)] }),
  maxTagsPerMemo: ({ admin, folder }, count) => createMemo(admin, folder, { tags: buildList(count, String) }),
  maxChecklistItemLength: ({ admin, folder }, count) =>
    createMemo(admin, folder, { checklistItems: [{ text: 'a'.repeat(count) }] }),
  maxCommentLength: async ({ admin, folder }, count) =>
    createComment(admin, await createMemo(admin, folder), 'a'.repeat(count)),

  async maxChecklistItemsPerMemo({ admin, folder }, count) {
    const memo = await createMemo(admin, folder, { checklistItems: buildItems(count - 1) });
    await admin.request(routes.updateChecklist, { ...buildIdParams(memo), body: { addedItems: buildItems(1) } });
  },
  async maxCommentsPerMemo({ admin, folder }, count) {
    const memo = await createMemo(admin, folder);
    await copyRow('comments', await createComment(admin, memo), count - 2);
    await createComment(admin, memo);
  },

  maxTemplateDepth: ({ admin }, count) => createTemplate(admin, buildFolderChain(count)),
  async maxFolderDepth({ admin, folder }, count) {
    let parent = folder;
    for (let depth = 2; depth <= count; depth++) parent = await createFolder(admin, parent);
  },
  async maxFoldersPerProject({ admin }, count) {
    const folderTree = buildList(count - 1, () => ({ name: 'Room' }));
    const { project } = await createProject(admin, { templateId: (await createTemplate(admin, folderTree)).id });
    await createFolder(admin, project);
  },

  async maxMemosPerReport({ admin, project, folder }, count) {
    await copyRow('memos', await createMemo(admin, folder), count - 1);
    const report = await admin.request(routes.createReport, { body: buildMemoReportInput(project) });
    await admin.request(routes.deleteReport, buildIdParams(report));
  },
  async maxOperationsPerEdit({ admin, folder }, count) {
    const operations = buildList(count, (index) => buildText(`Mark ${index}`));
    await sendEdit(admin, await uploadMemo(admin, folder, await createPdf()), operations);
  },
  async maxStampBytes({ admin, folder }, count) {
    const signature = { ...buildSignature('Ada'), pngBase64: padPng(count) };
    await sendEdit(admin, await uploadMemo(admin, folder, await createPdf()), [signature]);
  },
  async maxFieldsPerForm({ admin, folder }, count) {
    const fields = buildList(count, (index) => ({ id: `field${index}`, type: 'text', label: 'Field' }));
    await createForm(admin, folder, fields);
  },
  async maxRowsPerFormField({ admin, folder }, count) {
    const columns = [{ id: 'name', type: 'text', label: 'Name' }];
    const { memo } = await createForm(admin, folder, [{ id: 'crew', type: 'rows', label: 'Crew', columns }]);
    await sendEdit(admin, memo, buildAnswers({ crew: buildList(count, () => ({ name: 'Ada' })) }));
  },

  maxPageSize: ({ admin, folder }, limit) =>
    admin.request(routes.listFolderMemos, { ...buildIdParams(folder), query: { limit } }),
  async maxIdsPerRequest({ admin, folder }, count) {
    const { id: memoId, updatedAt: lastReadAt } = await createMemo(admin, folder);
    const readMarks = buildList(count, () => ({ memoId, lastReadAt }));
    await admin.request(routes.saveReadMarks, { body: { readMarks } });
  },
  async maxJsonBodyBytes({ admin }, count) {
    const name = 'Hall'.padEnd(count - JSON.stringify({ name: '' }).length);
    await admin.request(routes.createProject, { body: { name } });
  },

  maxFileNameLength: ({ admin, folder }, count) =>
    uploadMemo(admin, folder, generateBytes(100), { fileName: 'ü'.repeat(count) }),
  maxFileSizeBytes: async ({ admin, folder }, sizeBytes) =>
    startUpload(admin, await createMemo(admin, folder, { kind: 'file' }), generateBytes(100), { sizeBytes }),
  maxDirectUploadBytes: ({ admin, folder }, count) => postMultipartFile(admin, folder, generateBytes(count)),
  maxLogoBytes: ({ admin }, count) => admin.request(routes.setCompanyLogo, { body: { imageBase64: padPng(count) } }),
  async maxWordTemplateBytes({ admin }, count) {
    const [template] = (await admin.request(routes.listReportTemplates)).items;
    const fileBase64 = padZip(createBuiltInWordTemplate('table'), count).toString('base64');
    const body = { file: { fileName: 'own.docx', fileBase64 } };
    await admin.request(routes.setWordFile, { ...buildIdParams(template), body });
  },
};

it('covers every limit that refuses a request for being too large', () => {
  const otherLimits = ['minPasswordLength', 'maxPreviewPixels'];

  expect([...Object.keys(REQUESTS_BY_LIMIT), ...otherLimits].sort()).toEqual(Object.keys(LIMITS).sort());
});

describe.each(Object.entries(REQUESTS_BY_LIMIT))('%s', (name, sendRequest) => {
  const limit = LIMITS[name];

  it(`accepts ${limit}`, async () => {
    expect(await getRefusal(sendRequest(await createCompany(), limit))).toBeUndefined();
  });

  it(`refuses ${limit + 1} and names the limit`, async () => {
    const refusal = await getRefusal(sendRequest(await createCompany(), limit + 1));

    expect(refusal?.parameters.limit ?? refusal?.errors[0]?.limit).toBe(limit);
  });
});

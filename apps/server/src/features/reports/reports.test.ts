import { routes } from '@project-documentation/domain';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import {
  buildIdParams,
  createComment,
  createCompany,
  createFolder,
  createJpeg,
  createMemo,
  createPdf,
  createUser,
  getErrorCode,
  getRefusal,
  grantAccess,
  uploadMemo,
  uploadProcessedMemo,
} from '../../../test';
import {
  buildAnswers,
  buildMemoReportInput,
  createForm,
  generateReport,
  readPdfText,
  sendEdit,
} from '../../../test/document-requests';
import { extractOfficeText } from '../media/extract-office-text';
import { createBuiltInWordTemplate } from './word/built-in-template';

const generateText = async (client, input) => readPdfText((await generateReport(client, input)).file);

describe('a memo report', () => {
  it.each([
    ['photos-1', 8],
    ['photos-2', 5],
    ['photos-4', 3],
    ['photos-6', 3],
    ['table', 2],
  ])('puts 7 photos in layout %s on %i pages with the cover', async (layout, pageCount) => {
    const { admin, project, folder } = await createCompany();
    const photo = await createJpeg({ width: 300, height: 400 });
    for (let index = 0; index < 7; index++) await uploadMemo(admin, folder, photo);

    expect(await generateText(admin, buildMemoReportInput(project, { layout }))).toContain(
      `Page ${pageCount} of ${pageCount}`,
    );
  });

  it('lists each section with its page on the cover', async () => {
    const { admin, project, folder } = await createCompany();
    await createMemo(admin, await createFolder(admin, project, 'Roof'));
    await createMemo(admin, folder);

    expect(await generateText(admin, buildMemoReportInput(project))).toContain('Contents General 2 Roof 3');
  });

  it('holds only memos that the user can read', async () => {
    const { admin, project, folder } = await createCompany();
    await createMemo(admin, folder);
    await createMemo(admin, await createFolder(admin, project), { title: 'Calculation' });

    expect(
      await generateText(await createUser(admin, { target: folder }), buildMemoReportInput(project)),
    ).not.toContain('Calculation');
  });

  it('holds only memos that match the filter', async () => {
    const { admin, project, folder } = await createCompany();
    await createMemo(admin, folder, { tags: ['roof'] });
    await createMemo(admin, folder, { tags: ['cellar'] });

    expect(
      (await generateReport(admin, buildMemoReportInput(project, { filter: { tags: ['Roof'] } }))).report.memoCount,
    ).toBe(1);
  });

  it('keeps the text around an emoji', async () => {
    const { admin, project, folder } = await createCompany();
    await createComment(admin, await createMemo(admin, folder), 'Sehr gut 👍 danke schön');

    expect(await generateText(admin, buildMemoReportInput(project))).toMatch(/Sehr gut .*danke schön/);
  });

  it.each(['photos-6', 'table'])(
    'prints all of a description that is longer than a page in layout %s',
    async (layout) => {
      const { admin, project, folder } = await createCompany();
      for (let index = 0; index < 3; index++)
        await createMemo(admin, folder, { description: `${'line\n'.repeat(150)}end ${index}` });

      expect((await generateText(admin, buildMemoReportInput(project, { layout }))).match(/end \d/g)).toHaveLength(3);
    },
  );

  it('is refused when no memo matches', async () => {
    const { admin, project } = await createCompany();

    expect(await getErrorCode(generateReport(admin, buildMemoReportInput(project)))).toBe('report_empty');
  });

  it('cannot be downloaded after the access to its memos ended', async () => {
    const { admin, project, folder } = await createCompany();
    const member = await createUser(admin);
    const grant = await grantAccess(admin, folder, member, 'view');
    await createMemo(admin, folder);
    const { report } = await generateReport(member, buildMemoReportInput(project));
    await admin.request(routes.deleteGrant, buildIdParams(grant));

    expect((await member.fetchFile(routes.getReportFile, buildIdParams(report))).status).toBe(403);
  });
});

describe('saving a report in a folder with more readers', () => {
  async function saveReport(fields) {
    const { admin, project, folder } = await createCompany();
    await createMemo(admin, await createFolder(admin, project));
    await createUser(admin, { target: folder, displayName: 'Sam Subcontractor' });
    const { report } = await generateReport(admin, buildMemoReportInput(project));
    return admin.request(routes.saveReportAsMemo, {
      ...buildIdParams(report),
      body: { folderId: folder.id, ...fields },
    });
  }

  it('names those readers first', async () => {
    expect(await getRefusal(saveReport({}))).toMatchObject({
      code: 'wider_audience',
      parameters: { names: 'Sam Subcontractor' },
    });
  });

  it('creates a PDF memo once confirmed', async () => {
    expect(await saveReport({ allowWiderAudience: true })).toMatchObject({ kind: 'pdf', title: 'Report' });
  });
});

describe('a Word report', () => {
  function buildWordFile(titleText, additionalParts = {}) {
    const parts = unzipSync(createBuiltInWordTemplate('table'));
    return zipSync({
      ...parts,
      ...additionalParts,
      'word/document.xml': strToU8(strFromU8(parts['word/document.xml']).replace('{title}', titleText)),
    });
  }

  async function setWordFile(admin, content) {
    const [template] = (await admin.request(routes.listReportTemplates)).items;
    return admin.request(routes.setWordFile, {
      ...buildIdParams(template),
      body: { file: { fileName: 'own.docx', fileBase64: Buffer.from(content).toString('base64') } },
    });
  }

  it.each(['photos-2', 'table'])("keeps users' markup as text in layout %s", async (layout) => {
    const { admin, project, folder } = await createCompany();
    await uploadMemo(admin, folder, await createJpeg(), { title: '<w:br/> & {title}\u0007' });

    const { file } = await generateReport(admin, { ...buildMemoReportInput(project, { layout }), format: 'docx' });

    expect(extractOfficeText(file)).toContain('<w:br/> & {title}\n');
  });

  it('holds the photo', async () => {
    const { admin, project, folder } = await createCompany();
    await uploadMemo(admin, folder, await createJpeg());

    const { file } = await generateReport(admin, { ...buildMemoReportInput(project), format: 'docx' });

    const [image] = Object.values(unzipSync(file, { filter: ({ name }) => name.startsWith('word/media/') }));
    expect(await sharp(image).metadata()).toMatchObject({ format: 'jpeg', width: 670 });
  });

  it("uses the company's own file", async () => {
    const { admin, project, folder } = await createCompany();
    await createMemo(admin, folder);
    const { id } = await setWordFile(admin, buildWordFile('Site: {projectName}'));

    const { file } = await generateReport(admin, { ...buildMemoReportInput(project), format: 'docx', templateId: id });

    expect(extractOfficeText(file)).toContain('Site: Town hall');
  });

  it.each(['price', 'constructor', 'memoTitle'])('refuses a file with the unknown tag %s by name', async (name) => {
    const { admin } = await createCompany();

    expect(await getRefusal(setWordFile(admin, buildWordFile(`{${name}}`)))).toMatchObject({
      code: 'unknown_template_tag',
      parameters: { name },
    });
  });

  it.each([
    ['is no DOCX file', () => Buffer.from('plain text')],
    ['has an unclosed loop', () => buildWordFile('{#address}')],
    ['expands enormously', () => buildWordFile('{title}', { 'word/large.xml': new Uint8Array(21_000_000) })],
  ])('refuses a file that %s', async (_name, createContent) => {
    const { admin } = await createCompany();

    expect(await getErrorCode(setWordFile(admin, createContent()))).toBe('invalid_word_template');
  });
});

describe('a defect report', () => {
  async function generateDefectReport(format) {
    const { admin, project, folder } = await createCompany();
    const plan = await uploadProcessedMemo(admin, folder, await createPdf(), { title: 'Level 1' });
    const assignee = { type: 'firm', name: 'Weiß GmbH' };
    await createMemo(admin, folder, { title: 'Leak', defect: { assignee: { type: 'firm', name: 'Other' } } });
    await createMemo(admin, folder, {
      title: '=1+1',
      defect: { assignee, dueDate: '2030-03-01' },
      pin: { planMemoId: plan.id, pageIndex: 0, x: 0.5, y: 0.5 },
    });
    return (await generateReport(admin, { type: 'defects', format, projectId: project.id, title: 'Defects', assignee }))
      .file;
  }

  it("shows one firm's defects with due date and plan", async () => {
    const text = await readPdfText(await generateDefectReport('pdf'));

    expect(text).toMatch(/Weiß GmbH.*2 =1\+1.*Due date: 1 Mar 2030.*Plan: Level 1/);
    expect(text).not.toContain('Leak');
  });

  it('can be limited to overdue defects', async () => {
    const { admin, project, folder } = await createCompany();
    await createMemo(admin, folder, { title: 'Late', defect: { dueDate: '2020-01-01' } });
    await createMemo(admin, folder, { title: 'Upcoming', defect: { dueDate: '2999-01-01' } });
    const input = { type: 'defects', format: 'xlsx', projectId: project.id, title: 'Defects', isOverdue: true };

    const { file } = await generateReport(admin, input);

    expect(extractOfficeText(file).match(/Late|Upcoming/g)).toEqual(['Late']);
  });

  it('holds no formula as a spreadsheet', async () => {
    const file = await generateDefectReport('xlsx');

    expect(extractOfficeText(file)).toContain('=1+1');
    expect(strFromU8(unzipSync(file)['xl/worksheets/sheet1.xml'])).not.toContain('<f>');
  });
});

describe('the site diary', () => {
  async function createDiary() {
    const company = await createCompany();
    for (const date of ['2026-03-04', '2026-03-02', '2026-03-09']) {
      const { memo } = await createForm(
        company.admin,
        company.folder,
        [{ id: 'work', type: 'text', label: 'Work' }],
        date,
      );
      await sendEdit(company.admin, memo, buildAnswers({ work: `Day ${date}` }));
    }
    return company;
  }

  it('exports a date range as one PDF in the order of the days', async () => {
    const { admin, project } = await createDiary();

    const text = await generateText(admin, {
      type: 'site-diary',
      format: 'pdf',
      projectId: project.id,
      title: 'Diary',
      fromDate: '2026-03-01',
      toDate: '2026-03-05',
    });

    expect(text.match(/Day [\d-]+/g)).toEqual(['Day 2026-03-02', 'Day 2026-03-04']);
  });

  it('lists a day with memos but no report', async () => {
    const { admin, project, folder } = await createDiary();
    await createMemo(admin, folder, { createdAt: '2026-03-03T10:00:00Z' });

    const { items } = await admin.request(routes.listDiaryDays, {
      ...buildIdParams(project),
      query: { fromDate: '2026-03-03', toDate: '2026-03-04' },
    });

    expect(items).toEqual([
      { date: '2026-03-03', memoCount: 1, reportMemoIds: [] },
      { date: '2026-03-04', memoCount: 0, reportMemoIds: [expect.any(String)] },
    ]);
  });

  it("offers a day's activity and the previous report for a draft", async () => {
    const { admin, project, folder } = await createDiary();
    const checklist = await createMemo(admin, folder, { kind: 'checklist' });
    await admin.request(routes.updateChecklist, {
      ...buildIdParams(checklist),
      body: { addedItems: [{ text: 'Ridge', done: true }], changedAt: '2026-03-04T23:30:00Z' },
    });

    const sources = await admin.request(routes.getDiarySources, { params: { id: project.id, date: '2026-03-05' } });

    expect(sources).toMatchObject({ memos: [{ id: checklist.id }], previousReport: { diaryDate: '2026-03-04' } });
  });
});

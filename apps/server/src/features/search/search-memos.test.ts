import { routes } from '@project-documentation/domain';
import { expect, it } from 'vitest';
import {
  buildIdParams,
  createComment,
  createCompany,
  createDocx,
  createFolder,
  createMemo,
  createPdf,
  createProject,
  createUser,
  deleteMemo,
  searchTitles,
  updateMemo,
  uploadProcessedMemo,
  uploadVersion,
  waitForJobs,
} from '../../../test';

it.each([
  ['rinne', 'Dachrinne'],
  ['mueller', 'Müller'],
  ['strasse', 'Hauptstraße'],
  ['Dämmungen', 'Wärmedämmung'],
  ['Dächer', 'Flachdach'],
  ['OG', 'Flur 1. OG'],
])('finds "%s" in "%s"', async (query, title) => {
  const { admin, folder } = await createCompany();
  await createMemo(admin, folder, { title });
  await createMemo(admin, folder, { title: 'Torbogen' });

  expect(await searchTitles(admin, query)).toEqual([title]);
});

it('requires every term, in any part of the memo', async () => {
  const { admin, folder } = await createCompany();
  await createComment(admin, await createMemo(admin, folder, { title: 'Both', tags: ['gutter'] }), 'It leaks');
  await createMemo(admin, folder, { title: 'One', tags: ['gutter'] });

  expect(await searchTitles(admin, 'gutter leaks')).toEqual(['Both']);
});

it('ranks title and word-start matches first', async () => {
  const { admin, folder } = await createCompany();
  await createMemo(admin, folder, { title: 'Rinne' });
  await createMemo(admin, folder, { title: 'Dachrinne' });
  await createMemo(admin, folder, { title: 'Other', description: 'Rinne' });

  expect(await searchTitles(admin, 'rinne')).toEqual(['Rinne', 'Dachrinne', 'Other']);
});

it("finds a PDF's text in an archived project, with a snippet", async () => {
  const { admin, project, folder } = await createCompany();
  await uploadProcessedMemo(admin, folder, await createPdf({ text: 'Brandschutz nach DIN 4102' }));
  await admin.request(routes.archiveProject, buildIdParams(project));

  expect((await admin.request(routes.searchMemos, { query: { query: 'schutz' } })).items).toMatchObject([
    { snippet: 'Brandschutz nach DIN 4102' },
  ]);
});

it("finds two words that are far apart in a file's text", async () => {
  const { admin, folder } = await createCompany();
  const text = `Brandschutz ${'Position '.repeat(5_000)}Abnahme`;
  await uploadProcessedMemo(admin, folder, createDocx(text), { title: 'Tender' });

  expect(await searchTitles(admin, 'abnahme brandschutz')).toEqual(['Tender']);
});

it('does not find the text of a replaced file', async () => {
  const { admin, folder } = await createCompany();
  const memo = await uploadProcessedMemo(admin, folder, createDocx(`${'Position '.repeat(5_000)}Abnahme`));

  await uploadVersion(admin, memo, await createPdf());
  await waitForJobs();

  expect(await searchTitles(admin, 'abnahme')).toEqual([]);
});

it('returns each match once across pages', async () => {
  const { admin, folder } = await createCompany();
  for (const title of ['Gutter 1', 'Gutter 2', 'Gutter 3']) await createMemo(admin, folder, { title });
  const query = { query: 'gutter', limit: 2 };

  const firstPage = await admin.request(routes.searchMemos, { query });
  const lastPage = await admin.request(routes.searchMemos, { query: { ...query, cursor: firstPage.nextCursor } });

  expect([...firstPage.items, ...lastPage.items].map(({ title }) => title)).toEqual([
    'Gutter 3',
    'Gutter 2',
    'Gutter 1',
  ]);
});

it('does not find a comment whose memo moved to an unreadable folder', async () => {
  const { admin, project, folder } = await createCompany();
  const memo = await createMemo(admin, folder);
  await createComment(admin, memo, 'gutter');
  await updateMemo(admin, memo, { folderId: (await createFolder(admin, project)).id });

  expect(await searchTitles(await createUser(admin, { target: folder }), 'gutter')).toEqual([]);
});

it('does not find a deleted memo', async () => {
  const { admin, folder } = await createCompany();
  await deleteMemo(admin, await createMemo(admin, folder, { title: 'Gutter' }));

  expect(await searchTitles(admin, 'gutter')).toEqual([]);
});

it('filters by project', async () => {
  const { admin, folder } = await createCompany();
  await createMemo(admin, folder, { title: 'Gutter' });

  expect(await searchTitles(admin, 'gutter', (await createProject(admin)).project.id)).toEqual([]);
});

it('treats SQL wildcards as punctuation', async () => {
  const { admin, folder } = await createCompany();
  await createMemo(admin, folder);

  expect(await searchTitles(admin, "%_'\\")).toEqual([]);
});

import { routes } from '@project-documentation/domain';
import { expect, it } from 'vitest';
import {
  buildIdParams,
  createComment,
  createCompany,
  createFolder,
  createMemo,
  createPdf,
  createProject,
  createUser,
  deleteMemo,
  searchTitles,
  updateMemo,
  uploadProcessedMemo,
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

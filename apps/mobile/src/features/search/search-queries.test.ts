import { routes } from '@project-documentation/domain';
import { beforeAll, describe, expect, it } from 'vitest';
import { startPhone } from '../../../test/test-phone';
import { createTestAdmin, createTestFolder, createTestMemo } from '../../../test/test-server';
import { searchDevice } from './search-queries';

const MEMOS = [
  { title: 'Rinne gereinigt' },
  { title: 'Dachrinne Nord' },
  { title: 'Fallrohr', description: 'Unter der Rinne' },
  { title: 'Termin', description: 'Herr Müller, Hauptstraße 4' },
  { title: 'Lieferung', tags: ['wärmedämmung'] },
  { title: 'Abnahme', kind: 'checklist', checklistItems: [{ text: 'Gerüst im OG abbauen' }] },
  { title: 'Bogen' },
];

describe('searchDevice', () => {
  let admin;
  let otherFolder;

  beforeAll(async () => {
    admin = await createTestAdmin();
    const folder = await createTestFolder(admin);
    for (const fields of MEMOS) await createTestMemo(admin, folder, fields);
    otherFolder = await createTestFolder(admin, { projectName: 'School' });
    const memo = await createTestMemo(admin, otherFolder, { title: 'Kamin' });
    await admin.client.request(routes.createComment, {
      params: { id: memo.id },
      body: { body: 'Termin mit dem Kran' },
    });
  });

  async function searchTitles(query, projectId) {
    const { account } = await startPhone(admin);
    return (await searchDevice(account.database, query, projectId, 50)).map(({ card }) => card.title);
  }

  it.each([
    ['mueller', 'Termin'],
    ['strasse', 'Termin'],
    ['Dämmungen', 'Lieferung'],
    ['geruest', 'Abnahme'],
    ['kran', 'Kamin'],
    ['fallrohr rinne', 'Fallrohr'],
    ['og', 'Abnahme'],
    ['"nord*', 'Dachrinne Nord'],
  ])('finds for "%s" only "%s"', async (query, expectedTitle) => {
    expect(await searchTitles(query)).toEqual([expectedTitle]);
  });

  it('ranks a word start in the title first, then the rest of the title, then other text', async () => {
    expect(await searchTitles('rinne')).toEqual(['Rinne gereinigt', 'Dachrinne Nord', 'Fallrohr']);
  });

  it('ranks an old title first among many newer matches', async () => {
    const otherAdmin = await createTestAdmin();
    const folder = await createTestFolder(otherAdmin);
    await createTestMemo(otherAdmin, folder, { title: 'Rinne' });
    for (let index = 0; index < 12; index++) await createTestMemo(otherAdmin, folder, { title: 'Dachrinne' });
    const { account } = await startPhone(otherAdmin);

    expect(await searchDevice(account.database, 'rinne', undefined, 1)).toMatchObject([{ card: { title: 'Rinne' } }]);
  });

  it('keeps to the given project', async () => {
    expect(await searchTitles('termin', otherFolder.projectId)).toEqual(['Kamin']);
  });
});

import { drizzle } from 'drizzle-orm/sqlite-proxy';
import { describe, expect, it } from 'vitest';
import { listActivities, listAssignedDefects, listUnreadMemos } from '../src/features/dashboard/dashboard-queries';
import { listDefects } from '../src/features/defects/defect-queries';
import { getTotalsByFolderId, listFolderCards } from '../src/features/folders/folder-queries';
import { listProjects } from '../src/features/projects/project-queries';
import { listDiaryDays } from '../src/features/site-diary/diary-queries';
import { startPhone } from './test-phone';
import { createTestAdmin } from './test-server';

/** Returns how SQLite reads `memos` in each statement of a query. */
async function listMemoPlanSteps(query) {
  const { database } = (await startPhone(await createTestAdmin())).account;
  const steps = [];
  await query(
    drizzle(async (statement, parameters) => {
      const rows = await database.runTransaction(({ execute }) =>
        execute(`EXPLAIN QUERY PLAN ${statement}`, parameters),
      );
      steps.push(...rows.map((row) => row.at(-1)));
      return { rows: [] };
    }),
  );
  return steps.filter((step) => /^(SCAN|SEARCH) memos /.test(`${step} `));
}

describe('the queries of the screens', () => {
  it.each([
    ['folder cards', (reader) => listFolderCards(reader, 'id', {}, 60), ['memosByFolder']],
    ['unread folder cards', (reader) => listFolderCards(reader, 'id', { unread: true }, 60), ['memosByFolder']],
    ['folder totals', (reader) => getTotalsByFolderId(reader, 'id'), ['memosByFolder', 'unreadMemosByFolder']],
    ['projects', listProjects, ['unreadMemosByFolder']],
    ['unread memos', (reader) => listUnreadMemos(reader, 50), ['memosByUnread']],
    [
      'activities',
      (reader) => listActivities(reader, 'id', 50),
      ['memosByNewNotification', 'memosByNewComment', 'sqlite_autoindex'],
    ],
    ['assigned defects', (reader) => listAssignedDefects(reader, ['id'], 50), ['defectsByAssignee']],
    ['defects', (reader) => listDefects(reader, 'id'), ['defectsByProject']],
    ['diary days', (reader) => listDiaryDays(reader, 'id', '2026-03'), ['memosByProject', 'memosByDiaryDate']],
  ])('read %s through an index', async (_title, query, indexNames) => {
    expect(await listMemoPlanSteps(query)).toEqual(indexNames.map((name) => expect.stringContaining(`INDEX ${name}`)));
  });
});

import { routes } from '@project-documentation/domain';
import { expect, it } from 'vitest';
import { convertEventToChange, isQueryAffected } from './affected-queries';

const SUBJECTS = {
  manifest: { url: routes.getManifest.url },
  dashboard: { url: routes.getDashboard.url },
  folders: { url: routes.listFolders.url, projectId: 'school' },
  readList: { url: routes.listFolderMemos.url, projectId: 'school' },
  unreadList: { url: routes.listFolderMemos.url, projectId: 'school', mayHoldUnreadMemos: true },
  memo: { url: routes.getMemo.url, memoId: 'crack' },
  file: { url: routes.getVersionFile.url },
};

it.each([
  [{ type: 'memo-created', projectId: 'barn', memoId: 'gate' }, ['dashboard']],
  [{ type: 'memo-updated', projectId: 'school', memoId: 'crack' }, ['dashboard', 'readList', 'unreadList', 'memo']],
  [{ type: 'folders-updated', projectId: 'school' }, ['dashboard', 'folders', 'readList', 'unreadList', 'memo']],
  [{ type: 'user-state-updated' }, ['dashboard', 'unreadList']],
  [{ type: 'manifest-updated' }, ['manifest', 'dashboard', 'folders', 'readList', 'unreadList', 'memo']],
])('the event %j reloads only %j', (event, expectedNames) => {
  const change = convertEventToChange(event);

  expect(Object.keys(SUBJECTS).filter((name) => isQueryAffected(SUBJECTS[name], change))).toEqual(expectedNames);
});

import { routes, type ServerEvent } from '@project-documentation/domain';

/** What has changed on the server. An omitted id means that any project or memo may have changed. */
export interface Change {
  /** Each scope includes the following ones. */
  scope: 'company' | 'folders' | 'memos' | 'user-state';
  projectId?: string;
  memoId?: string;
}

/** What a query shows. An id is set when it shows nothing outside that project or memo. */
export interface QuerySubject {
  url: string;
  projectId?: string;
  memoId?: string;
  mayHoldUnreadMemos?: boolean;
}

const USER_STATE_URLS: string[] = [routes.getDashboard.url, routes.listNotifications.url, routes.listFavorites.url];

export function convertEventToChange(event: ServerEvent): Change {
  if ('memoId' in event) return { scope: 'memos', projectId: event.projectId, memoId: event.memoId };
  if (event.type === 'folders-updated') return { scope: 'folders', projectId: event.projectId };
  return { scope: event.type === 'user-state-updated' ? 'user-state' : 'company' };
}

export function isQueryAffected(subject: QuerySubject, change: Change): boolean {
  const { url } = subject;
  const mayMatch = (key: 'projectId' | 'memoId'): boolean =>
    !subject[key] || !change[key] || subject[key] === change[key];
  // A version's file is immutable.
  if (url === routes.getVersionFile.url) return false;
  if (change.scope === 'company') return true;
  if (change.scope === 'user-state') return USER_STATE_URLS.includes(url) || Boolean(subject.mayHoldUnreadMemos);
  if (url === routes.getManifest.url || (url === routes.listFolders.url && change.scope === 'memos')) return false;
  return mayMatch('projectId') && mayMatch('memoId');
}

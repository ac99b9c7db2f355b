import { APP_SCHEME, idSchema, type Target } from '@project-documentation/domain';
import { serverUrlSchema } from '../runtime/settings';

export interface InviteLink {
  code: string;
  serverUrl: string;
}

export type AppLink =
  | { type: 'invite'; invite: InviteLink }
  | { type: 'target'; target: Target }
  | { type: 'memo'; memoId: string; commentId?: string }
  | { type: 'camera'; folderId: string }
  | { type: 'uploads' | 'incoming-share' };

/** Returns null for any text that is not a link of this app, such as the content of an unrelated QR code. */
export function parseAppLink(text: string): AppLink | null {
  const match = new RegExp(`^${APP_SCHEME}://([\\w-]+)/?([^?]*)\\??(.*)$`).exec(text);
  if (!match) return null;
  const [, name, path, queryString] = match;
  const query = new URLSearchParams(queryString);
  if (name === 'uploads' || name === 'incoming-share') return { type: name };
  if (name === 'invite') {
    const code = query.get('code');
    const serverUrl = serverUrlSchema.safeParse(query.get('server')).data;
    return code && serverUrl ? { type: 'invite', invite: { code, serverUrl } } : null;
  }

  const id = idSchema.safeParse(path).data;
  if (!id) return null;
  if (name === 'memos') return { type: 'memo', memoId: id, commentId: query.get('commentId') ?? undefined };
  if (name === 'projects') return { type: 'target', target: { targetType: 'project', targetId: id } };
  if (name === 'folders') return { type: 'target', target: { targetType: 'folder', targetId: id } };
  return name === 'camera' ? { type: 'camera', folderId: id } : null;
}

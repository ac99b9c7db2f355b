import { buildInviteLink } from '@project-documentation/domain';
import { describe, expect, it } from 'vitest';
import { parseAppLink } from './parse-app-link';

const ID = '00000000-0000-4000-8000-000000000001';

describe('parseAppLink', () => {
  it.each([
    [`projectdocs://memos/${ID}?commentId=${ID}`, { type: 'memo', memoId: ID, commentId: ID }],
    [`projectdocs://projects/${ID}`, { type: 'target', target: { targetType: 'project', targetId: ID } }],
    [`projectdocs://camera/${ID}`, { type: 'camera', folderId: ID }],
    ['projectdocs://uploads/', { type: 'uploads' }],
    [
      buildInviteLink('https://docs.example:8443', 'AB-CD'),
      { type: 'invite', invite: { code: 'AB-CD', serverUrl: 'https://docs.example:8443' } },
    ],
  ])('reads %s', (url, expectedLink) => {
    expect(parseAppLink(url)).toEqual(expectedLink);
  });

  it.each([
    'https://example.com/memos/1',
    'projectdocs://memos/1',
    'projectdocs://invite?code=A&server=ftp://example.com',
    'WIFI:S:Site;P:secret;;',
  ])('returns null for %s', (text) => {
    expect(parseAppLink(text)).toBeNull();
  });
});

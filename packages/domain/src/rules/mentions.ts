import type { Group, User } from '../schemas/accounts';
import type { Mention } from '../schemas/comments';
import { normalizeSearchText } from './search-text';

export interface MentionCandidate extends Mention {
  name: string;
}

export interface MentionRange {
  start: number;
  end: number;
  /** More than one when several users or groups have the same name. */
  candidates: MentionCandidate[];
}

const WORD_CHARACTER = /[\p{L}\p{N}]/u;

export function listMentionCandidates(
  users: Pick<User, 'id' | 'displayName' | 'active'>[],
  groups: Pick<Group, 'id' | 'name'>[],
): MentionCandidate[] {
  return [
    ...users
      .filter((user) => user.active)
      .map(({ id, displayName }) => ({ type: 'user' as const, id, name: displayName })),
    ...groups.map(({ id, name }) => ({ type: 'group' as const, id, name })),
  ];
}

function isMentionStart(body: string, index: number): boolean {
  return body[index] === '@' && !WORD_CHARACTER.test(body[index - 1] ?? '');
}

/** Finds each "@" that is followed by a whole name. The longest name wins, and case is ignored. */
export function findMentionRanges(body: string, candidates: MentionCandidate[]): MentionRange[] {
  const ranges: MentionRange[] = [];
  for (let start = body.indexOf('@'); start !== -1; start = body.indexOf('@', start + 1)) {
    if (!isMentionStart(body, start)) continue;
    const matches = candidates.filter(({ name }) => {
      const end = start + 1 + name.length;
      return body.slice(start + 1, end).toLowerCase() === name.toLowerCase() && !WORD_CHARACTER.test(body[end] ?? '');
    });
    if (matches.length === 0) continue;
    const nameLength = Math.max(...matches.map(({ name }) => name.length));
    ranges.push({
      start,
      end: start + 1 + nameLength,
      candidates: matches.filter(({ name }) => name.length === nameLength),
    });
  }
  return ranges;
}

/** Combines picked mentions with names typed in full. A picked mention settles a name that several candidates share. */
export function resolveMentions(body: string, pickedMentions: Mention[], candidates: MentionCandidate[]): Mention[] {
  const isPicked = (candidate: Mention): boolean => pickedMentions.some(({ id }) => id === candidate.id);
  const typedCandidates = findMentionRanges(body, candidates).flatMap((range) =>
    range.candidates.some(isPicked) ? [] : range.candidates,
  );
  return [...new Set([...candidates.filter(isPicked), ...typedCandidates])].map(({ type, id }) => ({ type, id }));
}

/** Expands groups and excludes the author. */
export function listMentionedUserIds(
  mentions: Mention[],
  groups: Pick<Group, 'id' | 'memberIds'>[],
  authorId: string,
): string[] {
  const userIds = mentions.flatMap((mention) =>
    mention.type === 'user' ? [mention.id] : (groups.find(({ id }) => id === mention.id)?.memberIds ?? []),
  );
  return [...new Set(userIds)].filter((userId) => userId !== authorId);
}

/** Returns the candidates for the unfinished mention before the cursor, and the index of its "@". */
export function suggestMentions(
  body: string,
  cursorIndex: number,
  candidates: MentionCandidate[],
): { start: number; candidates: MentionCandidate[] } | null {
  const start = body.slice(0, cursorIndex).lastIndexOf('@');
  if (!isMentionStart(body, start)) return null;
  const typedText = body.slice(start + 1, cursorIndex);
  const prefix = ` ${normalizeSearchText(typedText)}${/\s$/.test(typedText) ? ' ' : ''}`;
  const matches = candidates.filter(({ name }) => ` ${normalizeSearchText(name)}`.includes(prefix));
  return matches.length > 0 ? { start, candidates: matches } : null;
}

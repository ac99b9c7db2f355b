import { normalizeText } from './text';

/** Trims and lowercases manual tags, and drops empty and repeated ones. */
export function normalizeTags(tags: string[]): string[] {
  return [...new Set(tags.map((tag) => normalizeText(tag).toLowerCase()))].filter((tag) => tag !== '');
}

/** Automatic tags are derived when a memo is read, so that they follow a project's rename. */
export function buildAutoTags(memo: { kind: string; captureDate: string }, projectName: string): string[] {
  return [memo.kind, memo.captureDate, projectName];
}

import type { Project } from '../schemas/projects';
import { normalizeSearchText } from './search-text';

/** Filters a short list while the user types. Unlike a memo search, a single letter already matches inside a word. */
export function matchesSearch(texts: (string | null)[], searchText: string): boolean {
  const text = normalizeSearchText(texts.join(' '));
  return normalizeSearchText(searchText)
    .split(' ')
    .every((word) => text.includes(word));
}

export function matchesProject(project: Project, searchText: string): boolean {
  return matchesSearch([project.name, project.projectNumber, project.customerName, project.address], searchText);
}

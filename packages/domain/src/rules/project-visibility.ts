import type { ProjectAudience } from './access-levels';

/** Whether the company has members although the project has no grant, so that none of them sees it. */
export function isHiddenFromCrew({ users, readerGrants }: ProjectAudience): boolean {
  return readerGrants.length === 0 && users.some(({ role, active }) => active && role === 'member');
}

import { getKindForMimeType, type AccessLevel, type Memo, type MemoVersion } from '@project-documentation/domain';
import type { ProjectData } from '../projects/project-data';

/** What every part of the memo panel receives. */
export interface MemoContext {
  memo: Memo;
  projectData: ProjectData;
  /** Null in an archived project. */
  writeLevel: AccessLevel | null;
}

export function isViewableDocument({ mimeType }: MemoVersion): boolean {
  return ['photo', 'pdf'].includes(getKindForMimeType(mimeType));
}

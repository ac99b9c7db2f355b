import type { MemoKind } from '@project-documentation/domain';
import type { IconName } from '../../ui';

export const KIND_ICONS: Record<MemoKind, IconName> = {
  photo: 'camera',
  video: 'video',
  pdf: 'file-text',
  form: 'clipboard-list',
  note: 'sticky-note',
  checklist: 'list-checks',
  audio: 'mic',
  file: 'file',
};

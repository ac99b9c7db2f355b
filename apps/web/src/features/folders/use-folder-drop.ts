import { hasLevel, type Folder } from '@project-documentation/domain';
import { useState, type DragEvent } from 'react';
import { reportFailure } from '../../ui/feedback';
import { importFiles } from '../import/import-actions';
import { readDroppedEntries } from '../import/import-entries';
import { moveMemos, type MemoLocation } from '../memos/memo-actions';
import type { ProjectData } from '../projects/project-data';
import { moveFolder } from './folder-actions';

const DRAG_TYPE = 'application/x-project-documentation';

type DragContent = { memos: MemoLocation[] } | { folder: Folder };

export function startDrag(event: DragEvent, content: DragContent): void {
  event.dataTransfer.setData(DRAG_TYPE, JSON.stringify(content));
}

/** A subfolder's link lies inside the drop area of its parent, which must not receive the same files. */
function claimEvent(event: DragEvent): void {
  event.preventDefault();
  event.stopPropagation();
}

interface DropProps {
  'data-drop-active': boolean;
  onDragOver: (event: DragEvent) => void;
  onDragLeave: () => void;
  onDrop: (event: DragEvent) => void;
}

/** Makes an element import dropped files into a folder or project. With `acceptsMoves`, it also takes memos and folders. */
export function useFolderDrop(
  projectData: ProjectData,
  folder: Folder | undefined,
  { acceptsMoves = false } = {},
): DropProps {
  const [isActive, setIsActive] = useState(false);

  function canDrop({ dataTransfer: { types } }: DragEvent): boolean {
    return (
      hasLevel(projectData.getWriteLevel(folder?.id), 'edit') &&
      (types.includes(DRAG_TYPE) ? acceptsMoves : types.includes('Files'))
    );
  }

  async function receiveDrop({ dataTransfer }: DragEvent): Promise<unknown> {
    const json = dataTransfer.getData(DRAG_TYPE);
    if (!json || !folder) return importFiles(projectData, folder, await readDroppedEntries(dataTransfer));
    const content = JSON.parse(json) as DragContent;
    if ('memos' in content) return moveMemos(content.memos, folder);
    if (content.folder.id !== folder.id) return moveFolder(content.folder, folder);
  }

  return {
    'data-drop-active': isActive,
    onDragOver(event) {
      claimEvent(event);
      setIsActive(canDrop(event));
    },
    onDragLeave: () => setIsActive(false),
    onDrop(event) {
      claimEvent(event);
      setIsActive(false);
      if (canDrop(event)) reportFailure(receiveDrop(event));
    },
  };
}

import { splitFileName, type Folder, type Memo, type MemoVersion } from '@project-documentation/domain';
import { groupRows } from '../../database/queries';
import { createPathAllocator } from './path-allocator';

export interface ExportedMemo {
  memo: Memo;
  /** Newest first. */
  files: { path: string; version: MemoVersion }[];
  /** Set for a memo that is written as a text file. */
  textPath?: string;
}

export interface ExportedFolder {
  /** The names from the export's top folder down, as users typed them. */
  names: string[];
  directoryPath: string;
  memos: ExportedMemo[];
}

interface ExportOptions {
  allVersions: boolean;
  hasTextFiles: boolean;
  reservedPaths: string[];
}

function getOlderVersionName({ fileName, number }: MemoVersion): string {
  const { baseName, extension } = splitFileName(fileName);
  return `${baseName} (v${number})${extension && `.${extension}`}`;
}

/** Gives each folder and file its path in the archive. Parents must come before their children. */
export function planExport(
  folders: Pick<Folder, 'id' | 'parentId' | 'name'>[],
  memos: Memo[],
  options: ExportOptions,
): ExportedFolder[] {
  const allocatePath = createPathAllocator(options.reservedPaths);
  const memosByFolderId = groupRows(memos, (memo) => memo.folderId);
  const foldersById = new Map<string | null, ExportedFolder>();

  function planMemo(directoryPath: string, memo: Memo): ExportedMemo {
    const versions = options.allVersions ? memo.versions.toReversed() : memo.versions.slice(-1);
    const files = versions.map((version, index) => ({
      version,
      path: allocatePath(directoryPath, index === 0 ? version.fileName : getOlderVersionName(version)),
    }));
    return {
      memo,
      files,
      textPath:
        options.hasTextFiles && files.length === 0 ? allocatePath(directoryPath, `${memo.title}.txt`) : undefined,
    };
  }

  for (const { id, parentId, name } of folders) {
    const parent = foldersById.get(parentId);
    const directoryPath = allocatePath(parent?.directoryPath ?? '', name);
    const folderMemos = (memosByFolderId.get(id) ?? []).map((memo) => planMemo(directoryPath, memo));
    foldersById.set(id, { names: [...(parent?.names ?? []), name], directoryPath, memos: folderMemos });
  }
  return [...foldersById.values()];
}

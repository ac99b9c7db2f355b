import { LIMITS, normalizeText, truncateText, type Folder } from '@project-documentation/domain';

type CreateFolder = (parentId: string | null, name: string) => Promise<Pick<Folder, 'id'>>;

// Windows and macOS ignore case in directory names.
const buildKey = (parentId: string | null, name: string): string => `${parentId}/${name.toLowerCase()}`;

/** Returns a function that finds the folder for a directory path, and creates each missing folder once. */
export function createFolderResolver(
  folders: Pick<Folder, 'id' | 'parentId' | 'name'>[],
  createFolder: CreateFolder,
): (rootId: string | null, directoryNames: string[]) => Promise<string | null> {
  const foldersByKey = new Map<string, Promise<Pick<Folder, 'id'>>>(
    folders.map((folder) => [buildKey(folder.parentId, folder.name), Promise.resolve(folder)]),
  );
  return async (rootId, directoryNames) => {
    let folderId = rootId;
    for (const directoryName of directoryNames) {
      const name = normalizeText(truncateText(normalizeText(directoryName), LIMITS.maxNameLength));
      const key = buildKey(folderId, name);
      const pendingFolder = foldersByKey.get(key) ?? createFolder(folderId, name);
      foldersByKey.set(key, pendingFolder);
      folderId = (await pendingFolder).id;
    }
    return folderId;
  };
}

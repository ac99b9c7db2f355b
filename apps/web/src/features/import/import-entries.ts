/** A file, or an empty directory. */
export interface ImportEntry {
  /** The directories from the dropped one down to the entry's parent, or down to the empty directory itself. */
  directoryNames: string[];
  fileName?: string;
  /** Rejects when the file or its directory cannot be read. */
  readFile?: () => Promise<File>;
}

const SYSTEM_NAME =
  /^(thumbs\.db|ehthumbs\.db|desktop\.ini|__macosx|\$recycle\.bin|#recycle|@eadir|system volume information|\..*|~\$.*)$/i;

export function isSystemEntry({ directoryNames, fileName = '' }: ImportEntry): boolean {
  return [...directoryNames, fileName].some((name) => SYSTEM_NAME.test(name));
}

export function listPickedEntries(files: File[]): ImportEntry[] {
  return files.map((file) => ({
    directoryNames: file.webkitRelativePath.split('/').slice(0, -1),
    fileName: file.name,
    readFile: () => Promise.resolve(file),
  }));
}

async function readChildren(reader: FileSystemDirectoryReader): Promise<FileSystemEntry[]> {
  // Each call returns only the next batch, and an empty one marks the end.
  const batch = await new Promise<FileSystemEntry[]>((resolve, reject) => reader.readEntries(resolve, reject));
  return batch.length === 0 ? [] : [...batch, ...(await readChildren(reader))];
}

async function readEntry(entry: FileSystemEntry, parentNames: string[]): Promise<ImportEntry[]> {
  if (entry.isFile) {
    const readFile = (): Promise<File> =>
      new Promise((resolve, reject) => (entry as FileSystemFileEntry).file(resolve, reject));
    return [{ directoryNames: parentNames, fileName: entry.name, readFile }];
  }
  const directoryNames = [...parentNames, entry.name];
  try {
    const children = await readChildren((entry as FileSystemDirectoryEntry).createReader());
    if (children.length === 0) return [{ directoryNames }];
    return (await Promise.all(children.map((child) => readEntry(child, directoryNames)))).flat();
  } catch (error) {
    return [{ directoryNames, readFile: () => Promise.reject(error as DOMException) }];
  }
}

/** Must be called during the drop event, after which the browser empties `dataTransfer`. */
export async function readDroppedEntries(dataTransfer: DataTransfer): Promise<ImportEntry[]> {
  const entries = Array.from(dataTransfer.items, (item) => item.webkitGetAsEntry()).filter((entry) => entry !== null);
  // Attachments dragged from a mail program are files without an entry.
  if (entries.length === 0) return listPickedEntries([...dataTransfer.files]);
  return (await Promise.all(entries.map((entry) => readEntry(entry, [])))).flat();
}

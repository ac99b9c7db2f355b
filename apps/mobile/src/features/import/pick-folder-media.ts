import type { FilePicker, SourceFile } from '../../adapters/files';
import { getAccountValue, setAccountValue } from '../../database/account-values';
import type { Database } from '../../database/database';

const savePickerFolder = (database: Database, folderId: string): Promise<void> =>
  database.runTransaction((transaction) => setAccountValue(transaction, 'pickerFolderId', folderId));

/** Android may end the app while its picker is open, so the folder is stored for takeInterruptedPick. */
export async function pickFolderMedia(
  database: Database,
  filePicker: FilePicker,
  folderId: string,
): Promise<SourceFile[]> {
  await savePickerFolder(database, folderId);
  try {
    return await filePicker.pickMedia('multiple');
  } finally {
    await savePickerFolder(database, '');
  }
}

export async function takeInterruptedPick(
  database: Database,
  filePicker: FilePicker,
): Promise<{ folderId: string; files: SourceFile[] } | null> {
  const folderId = await getAccountValue(database, 'pickerFolderId');
  // Also takes the result of a pick for another purpose, so that it never reaches a later folder.
  const files = await filePicker.takeUndeliveredMedia();
  if (!folderId) return null;
  await savePickerFolder(database, '');
  return { folderId, files };
}

import type { CreateMemoInput, Folder, Memo } from '@project-documentation/domain';
import { projectText } from '../../i18n/texts';
import { reportFailure } from '../../ui/feedback';
import { pickFiles } from '../../ui/pick-files';
import { pickFolder } from '../folders/FolderPicker';
import type { ProjectData } from '../projects/project-data';
import { listPickedEntries, type ImportEntry } from './import-entries';
import { runImport } from './run-import';

/** Without a folder, directories become top-level folders, and the user chooses a folder for single files. */
export function importFiles(
  projectData: ProjectData,
  folder: Folder | undefined,
  entries: ImportEntry[],
  memoFields: Pick<CreateMemoInput, 'repairOfMemoId'> = {},
): void {
  const projectId = projectData.project.id;
  if (entries.length === 0) return;
  if (!folder && entries.some(({ directoryNames }) => directoryNames.length === 0)) {
    return pickFolder({
      title: projectText.folder.choose,
      projectId,
      onSelect: (target) => importFiles(projectData, target, entries, memoFields),
    });
  }
  reportFailure(
    runImport(entries, async (signal) =>
      (await import('./entry-importers')).createMemoImporter(projectId, folder?.id ?? null, memoFields, signal),
    ),
  );
}

export async function replaceFile(memo: Memo): Promise<void> {
  const [file] = await pickFiles();
  if (file)
    await runImport(listPickedEntries([file]), async () =>
      (await import('./entry-importers')).createReplacementImporter(memo, file),
    );
}

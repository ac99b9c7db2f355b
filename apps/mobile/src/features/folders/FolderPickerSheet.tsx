import { hasLevel, type Folder } from '@project-documentation/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionHeader, Sheet } from '../../ui';
import { ProjectChoiceList } from '../projects/ProjectChoiceList';
import { useProjects } from '../projects/use-projects';
import { FolderTreeList } from './FolderTreeList';

interface FolderPickerSheetProps {
  title: string;
  /** The project whose folders are shown first. */
  projectId?: string;
  /** Offers no other project. */
  isProjectFixed?: boolean;
  currentFolderId?: string;
  onSelect: (folder: Folder) => void;
  onClose: () => void;
}

/** Picks a folder that the user can add memos to. */
export function FolderPickerSheet({
  title,
  projectId,
  isProjectFixed,
  currentFolderId,
  onSelect,
  onClose,
}: FolderPickerSheetProps): ReactNode {
  const { t } = useTranslation(['projects', 'common']);
  const activeProjects = useProjects().data?.filter(({ status }) => status === 'active') ?? [];
  const [openProjectId, setOpenProjectId] = useState(projectId);
  const hasOneProject = activeProjects.length === 1;
  const project = activeProjects.find(({ id }) => hasOneProject || id === openProjectId);
  return (
    <Sheet title={title} isFullHeight onClose={onClose}>
      {project ? (
        <>
          <SectionHeader
            title={project.name}
            action={
              hasOneProject || isProjectFixed
                ? undefined
                : { label: t('folder.allProjects'), onPress: () => setOpenProjectId(undefined) }
            }
          />
          <FolderTreeList
            projectId={project.id}
            currentFolderId={currentFolderId}
            canSelect={({ level }) => hasLevel(level, 'edit')}
            onSelect={onSelect}
          />
        </>
      ) : (
        <ProjectChoiceList projects={activeProjects} onSelect={setOpenProjectId} />
      )}
    </Sheet>
  );
}

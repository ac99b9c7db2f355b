import type { Folder } from '@project-documentation/domain';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui';
import { FolderPickerSheet } from './FolderPickerSheet';

interface ProjectCameraButtonProps {
  label: string;
  /** The result of useCaptureFolders for the project. */
  folders: Pick<Folder, 'id' | 'projectId'>[];
  isDefect?: boolean;
}

/** A memo always lies in a folder, so the camera first asks for one, unless there is no choice. */
export function ProjectCameraButton({ label, folders, isDefect }: ProjectCameraButtonProps): ReactNode {
  const { t } = useTranslation('projects');
  const navigation = useNavigation();
  const [isChoosingFolder, setIsChoosingFolder] = useState(false);
  const [firstFolder] = folders;
  if (!firstFolder) return null;

  function openCamera({ id }: Pick<Folder, 'id'>): void {
    setIsChoosingFolder(false);
    navigation.navigate('Camera', { folderId: id, isDefect });
  }

  return (
    <>
      <Button
        label={label}
        icon="camera"
        variant="capture"
        onPress={() => (folders.length === 1 ? openCamera(firstFolder) : setIsChoosingFolder(true))}
      />
      {isChoosingFolder && (
        <FolderPickerSheet
          title={t('folder.choose')}
          projectId={firstFolder.projectId}
          isProjectFixed
          onSelect={openCamera}
          onClose={() => setIsChoosingFolder(false)}
        />
      )}
    </>
  );
}

import type { Folder } from '@project-documentation/domain';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui';
import { FolderPickerSheet } from './FolderPickerSheet';

/** A memo always lies in a folder, so at the top level of a project the camera first asks for one. */
export function ProjectCameraButton({ projectId }: { projectId: string }): ReactNode {
  const { t } = useTranslation('projects');
  const navigation = useNavigation();
  const [isChoosingFolder, setIsChoosingFolder] = useState(false);

  function openCamera({ id }: Folder): void {
    setIsChoosingFolder(false);
    navigation.navigate('Camera', { folderId: id });
  }

  return (
    <>
      <Button label={t('folder.camera')} icon="camera" variant="capture" onPress={() => setIsChoosingFolder(true)} />
      {isChoosingFolder && (
        <FolderPickerSheet
          title={t('folder.choose')}
          projectId={projectId}
          isProjectFixed
          onSelect={openCamera}
          onClose={() => setIsChoosingFolder(false)}
        />
      )}
    </>
  );
}

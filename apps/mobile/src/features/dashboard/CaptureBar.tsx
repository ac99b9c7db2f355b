import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton, Inline, joinDetails } from '../../ui';
import { useLastFolder } from '../camera/use-last-folder';
import { FolderPickerSheet } from '../folders/FolderPickerSheet';

/** Opens the camera for the last used folder, and names that folder so that no photo is misfiled. */
export function CaptureBar(): ReactNode {
  const { t } = useTranslation(['home', 'projects']);
  const navigation = useNavigation();
  const lastFolder = useLastFolder();
  const [isChoosingFolder, setIsChoosingFolder] = useState(false);

  function openCamera({ id }: { id: string }): void {
    setIsChoosingFolder(false);
    navigation.navigate('Camera', { folderId: id });
  }

  return (
    <Inline>
      <Button
        label={t('dashboard.takePhoto')}
        description={lastFolder ? joinDetails([lastFolder.name, lastFolder.projectName]) : undefined}
        icon="camera"
        variant="capture"
        fill
        onPress={() => (lastFolder ? openCamera(lastFolder) : setIsChoosingFolder(true))}
      />
      {lastFolder && (
        <IconButton icon="folder-input" label={t('dashboard.changeFolder')} onPress={() => setIsChoosingFolder(true)} />
      )}
      {isChoosingFolder && (
        <FolderPickerSheet
          title={t('projects:folder.choose')}
          projectId={lastFolder?.projectId}
          onSelect={openCamera}
          onClose={() => setIsChoosingFolder(false)}
        />
      )}
    </Inline>
  );
}

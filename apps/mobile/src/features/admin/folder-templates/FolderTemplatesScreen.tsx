import { countFolderNodes } from '@project-documentation/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../navigation/params';
import { EmptyState, Row } from '../../../ui';
import { CollectionScreen, useManifestList } from '../CollectionScreen';

export function FolderTemplatesScreen({ navigation }: ScreenProps<'FolderTemplates'>): ReactNode {
  const { t } = useTranslation(['admin', 'common']);
  const query = useManifestList((manifest) => manifest.templates);
  return (
    <CollectionScreen
      title={t('templates.title')}
      addLabel={t('templates.new')}
      onAdd={() => navigation.navigate('FolderTemplateEditor')}
      query={query}
      emptyState={
        <EmptyState icon="folder-tree" title={t('templates.emptyTitle')} message={t('templates.emptyMessage')} />
      }
      renderItem={(template) => (
        <Row
          icon="folder-tree"
          title={template.name}
          subtitle={t('common:folderCount', { count: countFolderNodes(template.folderTree) })}
          onPress={() => navigation.navigate('FolderTemplateEditor', { template })}
        />
      )}
    />
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../navigation/params';
import { EmptyState, Row } from '../../../ui';
import { CollectionScreen, useManifestList } from '../CollectionScreen';

export function ChecklistTemplatesScreen({ navigation }: ScreenProps<'ChecklistTemplates'>): ReactNode {
  const { t } = useTranslation(['forms', 'admin']);
  const query = useManifestList((manifest) => manifest.checklistTemplates);
  return (
    <CollectionScreen
      title={t('checklists.title')}
      addLabel={t('admin:templates.new')}
      onAdd={() => navigation.navigate('ChecklistTemplateEditor')}
      query={query}
      emptyState={
        <EmptyState icon="list-checks" title={t('admin:templates.emptyTitle')} message={t('checklists.emptyMessage')} />
      }
      renderItem={(template) => (
        <Row
          icon="list-checks"
          title={template.name}
          subtitle={t('checklists.itemCount', { count: template.items.length })}
          onPress={() => navigation.navigate('ChecklistTemplateEditor', { template })}
        />
      )}
    />
  );
}

import type { FormTemplate } from '@project-documentation/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../navigation/params';
import { EmptyState, joinDetails, Row } from '../../../ui';
import { CollectionScreen, useManifestList } from '../CollectionScreen';

export function FormTemplatesScreen({ navigation }: ScreenProps<'FormTemplates'>): ReactNode {
  const { t } = useTranslation(['forms', 'admin', 'common']);
  const query = useManifestList((manifest) => manifest.formTemplates.filter(({ deleted }) => !deleted));

  function renderTemplate(template: FormTemplate): ReactNode {
    const subtitle = joinDetails([
      t('templates.fieldCount', { count: template.versions.at(-1)?.fields.length ?? 0 }),
      t('templates.version', { number: template.versions.length }),
      template.language && t(`common:languages.${template.language}`),
    ]);
    return (
      <Row
        icon="clipboard-list"
        title={template.name}
        subtitle={subtitle}
        onPress={() => navigation.navigate('FormTemplateEditor', { template })}
      />
    );
  }

  return (
    <CollectionScreen
      title={t('templates.title')}
      addLabel={t('admin:templates.new')}
      onAdd={() => navigation.navigate('FormTemplateEditor')}
      query={query}
      emptyState={
        <EmptyState
          icon="clipboard-list"
          title={t('admin:templates.emptyTitle')}
          message={t('templates.emptyMessage')}
        />
      }
      renderItem={renderTemplate}
    />
  );
}

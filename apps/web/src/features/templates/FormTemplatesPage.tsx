import { routes, type FormTemplate } from '@project-documentation/domain';
import { formatMessage } from '@project-documentation/translations';
import { ClipboardPenIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { useCompany } from '../../api/use-company';
import { formatCount } from '../../i18n/language';
import { adminText, commonText, formText } from '../../i18n/texts';
import { useUrlParameters } from '../../navigation/use-url-parameters';
import { EntityListPage } from '../admin/EntityListPage';
import { FormTemplateBuilder } from './FormTemplateBuilder';

const text = formText.templates;

function describeTemplate({ versions, language: templateLanguage }: FormTemplate): (string | null)[] {
  return [
    formatCount(text, 'fieldCount', versions.at(-1)?.fields.length ?? 0),
    formatMessage(text.version, { number: versions.length }),
    templateLanguage && commonText.languages[templateLanguage],
  ];
}

export function FormTemplatesPage(): ReactNode {
  const templates = useCompany().formTemplates.filter(({ deleted }) => !deleted);
  const { parameters, setParameters } = useUrlParameters();
  return (
    <>
      <EntityListPage
        {...text}
        icon={ClipboardPenIcon}
        addLabel={adminText.templates.new}
        deleteMessage={adminText.templates.deleteMessage}
        entities={templates}
        deleteRoute={routes.deleteFormTemplate}
        describeEntity={describeTemplate}
        onEdit={(template) => setParameters({ template: template?.id ?? 'new' })}
      />
      {parameters.template && (
        <FormTemplateBuilder
          template={templates.find(({ id }) => id === parameters.template)}
          onClose={() => setParameters({ template: null })}
        />
      )}
    </>
  );
}

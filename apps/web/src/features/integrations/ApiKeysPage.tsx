import { Button, TextInput } from '@mantine/core';
import { createApiKeySchema, routes, type ApiKey } from '@project-documentation/domain';
import { formatMessage } from '@project-documentation/translations';
import { KeyRoundIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { sendChange } from '../../api/invalidation';
import { useCompleteList } from '../../api/queries';
import { useCompany } from '../../api/use-company';
import { formatTimestamp } from '../../i18n/language';
import { adminText, commonText, desktopText } from '../../i18n/texts';
import { AddButton } from '../../ui/buttons';
import { confirmAction, openDialog } from '../../ui/dialogs';
import { EnumSelect } from '../../ui/inputs';
import { PageLayout, Row } from '../../ui/layout';
import { SchemaForm } from '../../ui/SchemaForm';
import { QueryView } from '../../ui/states';
import { showSecret } from './show-secret';

const text = adminText.apiKeys;

function ApiKeyForm(): ReactNode {
  return (
    <SchemaForm
      schema={createApiKeySchema}
      initialValues={{ name: '', scope: 'read' }}
      submitLabel={commonText.create}
      onSubmit={(body) => sendChange(routes.createApiKey, { body }).then(({ key }) => showSecret(text.apiKey, key))}
    >
      {(form) => (
        <>
          <TextInput data-autofocus label={commonText.name} {...form.getInputProps('name')} />
          <EnumSelect label={text.scope} labels={text.scopes} {...form.getInputProps('scope')} />
        </>
      )}
    </SchemaForm>
  );
}

function ApiKeyRow({ apiKey: { id, name, keyPrefix, scope, createdBy, lastUsedAt } }: { apiKey: ApiKey }): ReactNode {
  const { getName } = useCompany();
  const lastUse = lastUsedAt ? formatMessage(text.lastUsed, { time: formatTimestamp(lastUsedAt) }) : text.neverUsed;
  const confirmRevocation = (): void =>
    confirmAction({
      title: text.revoke,
      message: text.revokeMessage,
      onConfirm: () => sendChange(routes.revokeApiKey, { params: { id } }),
    });
  return (
    <Row icon={KeyRoundIcon} title={name} details={[`${keyPrefix}…`, text.scopes[scope], getName(createdBy), lastUse]}>
      <Button size="xs" variant="default" onClick={confirmRevocation}>
        {text.revoke}
      </Button>
    </Row>
  );
}

export function ApiKeysPage(): ReactNode {
  const query = useCompleteList(routes.listApiKeys, {});
  const actions = (
    <>
      <Button component="a" href="/docs" target="_blank" variant="default">
        {desktopText.apiReference}
      </Button>
      <AddButton onClick={() => openDialog(text.new, <ApiKeyForm />)}>{text.new}</AddButton>
    </>
  );
  return (
    <PageLayout title={text.title} actions={actions}>
      <QueryView query={query} empty={{ icon: KeyRoundIcon, title: text.emptyTitle, message: text.emptyMessage }}>
        {(apiKeys) => (
          <div>
            {apiKeys.map((apiKey) => (
              <ApiKeyRow key={apiKey.id} apiKey={apiKey} />
            ))}
          </div>
        )}
      </QueryView>
    </PageLayout>
  );
}

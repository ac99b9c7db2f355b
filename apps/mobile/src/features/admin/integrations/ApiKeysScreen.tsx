import { fetchAllPages } from '@project-documentation/api-client';
import { createApiKeySchema, routes, type ApiKey } from '@project-documentation/domain';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSendRequest } from '../../../api/use-send-request';
import { useServerQuery } from '../../../api/use-server-query';
import { useDates } from '../../../i18n/use-dates';
import {
  EmptyState,
  Field,
  FormTextField,
  IconButton,
  joinDetails,
  Row,
  SegmentedControl,
  Sheet,
  Stack,
  SubmitButton,
  Text,
  useDialogs,
  useSchemaForm,
} from '../../../ui';
import { usePeople } from '../../people/use-people';
import { CollectionScreen } from '../CollectionScreen';
import { useShowSecret } from './use-show-secret';

export function ApiKeysScreen(): ReactNode {
  const { t } = useTranslation('admin');
  const [isCreating, setIsCreating] = useState(false);
  const query = useServerQuery({
    key: ['apiKeys'],
    fetch: (client) => fetchAllPages((page) => client.request(routes.listApiKeys, { query: page })),
  });
  return (
    <>
      <CollectionScreen
        title={t('apiKeys.title')}
        addLabel={t('apiKeys.new')}
        onAdd={() => setIsCreating(true)}
        query={query}
        emptyState={<EmptyState icon="key-round" title={t('apiKeys.emptyTitle')} message={t('apiKeys.emptyMessage')} />}
        renderItem={(apiKey) => <ApiKeyRow apiKey={apiKey} />}
      />
      {isCreating && <NewApiKeySheet onClose={() => setIsCreating(false)} />}
    </>
  );
}

function ApiKeyRow({ apiKey: { id, name, scope, keyPrefix, createdBy, lastUsedAt } }: { apiKey: ApiKey }): ReactNode {
  const { t } = useTranslation('admin');
  const { getName } = usePeople();
  const { formatTime } = useDates();
  const { showConfirmation } = useDialogs();
  const sendRequest = useSendRequest();

  function confirmRevocation(): void {
    const onConfirm = (): Promise<void> => sendRequest(routes.revokeApiKey, { params: { id } });
    showConfirmation({
      title: name,
      message: t('apiKeys.revokeMessage'),
      confirmLabel: t('apiKeys.revoke'),
      isDestructive: true,
      onConfirm,
    });
  }

  return (
    <Row
      icon="key-round"
      title={name}
      subtitle={joinDetails([t(`apiKeys.scopes.${scope}`), `${keyPrefix}…`])}
      accessory={
        <IconButton
          icon="trash-2"
          color="danger"
          label={`${t('apiKeys.revoke')}: ${name}`}
          onPress={confirmRevocation}
        />
      }
    >
      <Text variant="caption">
        {joinDetails([
          getName(createdBy),
          lastUsedAt ? t('apiKeys.lastUsed', { time: formatTime(lastUsedAt) }) : t('apiKeys.neverUsed'),
        ])}
      </Text>
    </Row>
  );
}

function NewApiKeySheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation(['admin', 'common']);
  const sendRequest = useSendRequest();
  const showSecret = useShowSecret();
  const form = useSchemaForm({
    schema: createApiKeySchema,
    defaultValues: { name: '', scope: 'read' },
    onSubmit: async (body) => {
      const { key } = await sendRequest(routes.createApiKey, { body });
      onClose();
      showSecret(t('apiKeys.apiKey'), key);
    },
  });
  const { value, onChange } = useController({ control: form.control, name: 'scope' }).field;
  const options = createApiKeySchema.shape.scope.options.map((scope) => ({
    value: scope,
    label: t(`apiKeys.scopes.${scope}`),
  }));
  return (
    <Sheet title={t('apiKeys.new')} onClose={onClose}>
      <Stack padding="lg" gap="lg">
        <FormTextField form={form} name="name" label={t('common:name')} autoFocus />
        <Field label={t('apiKeys.scope')}>
          <SegmentedControl options={options} value={value} onChange={onChange} />
        </Field>
        <SubmitButton form={form} label={t('common:create')} />
      </Stack>
    </Sheet>
  );
}

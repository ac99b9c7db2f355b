import { fetchAllPages } from '@project-documentation/api-client';
import { routes } from '@project-documentation/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServerQuery } from '../../../api/use-server-query';
import type { ScreenProps } from '../../../navigation/params';
import { EmptyState, joinDetails, Row } from '../../../ui';
import { CollectionScreen } from '../CollectionScreen';

export function WebhooksScreen({ navigation }: ScreenProps<'Webhooks'>): ReactNode {
  const { t } = useTranslation('admin');
  const query = useServerQuery({
    key: ['webhooks'],
    fetch: (client) => fetchAllPages((page) => client.request(routes.listWebhooks, { query: page })),
  });
  return (
    <CollectionScreen
      title={t('webhooks.title')}
      addLabel={t('webhooks.new')}
      onAdd={() => navigation.navigate('WebhookEditor')}
      query={query}
      emptyState={<EmptyState icon="webhook" title={t('webhooks.emptyTitle')} message={t('webhooks.emptyMessage')} />}
      renderItem={(webhook) => (
        <Row
          icon="webhook"
          title={webhook.url}
          subtitle={joinDetails([
            t(webhook.active ? 'webhooks.active' : 'webhooks.paused'),
            t('webhooks.eventCount', { count: webhook.events.length }),
          ])}
          onPress={() => navigation.navigate('WebhookEditor', { webhook })}
        />
      )}
    />
  );
}

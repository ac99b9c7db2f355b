import { routes, type WebhookDelivery } from '@project-documentation/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSendRequest } from '../../../api/use-send-request';
import { useServerPages } from '../../../api/use-server-query';
import { useDates } from '../../../i18n/use-dates';
import type { ScreenProps } from '../../../navigation/params';
import {
  Badge,
  Button,
  EmptyState,
  Header,
  joinDetails,
  QueryList,
  Row,
  Screen,
  Text,
  useDialogs,
  type Tone,
} from '../../../ui';

const STATE_TONES: Record<WebhookDelivery['state'], Tone> = {
  pending: 'warning',
  delivered: 'success',
  failed: 'danger',
};

export function WebhookDeliveriesScreen({ route }: ScreenProps<'WebhookDeliveries'>): ReactNode {
  const { t } = useTranslation('admin');
  const params = { id: route.params.webhookId };
  const sendRequest = useSendRequest();
  const { runAction } = useDialogs();
  const { query, loadMore } = useServerPages({
    key: ['deliveries', params.id],
    fetchPage: (client, cursor) => client.request(routes.listWebhookDeliveries, { params, query: { cursor } }),
    isChanging: ({ state }) => state === 'pending',
  });
  return (
    <Screen
      footer={
        <Button
          label={t('webhooks.sendTest')}
          icon="send-horizontal"
          onPress={() => runAction(() => sendRequest(routes.sendTestEvent, { params }))}
        />
      }
    >
      <Header title={t('webhooks.deliveries')} />
      <QueryList
        query={query}
        emptyState={<EmptyState icon="webhook" title={t('webhooks.noDeliveries')} />}
        renderItem={(delivery) => <DeliveryRow delivery={delivery} />}
        onEndReached={loadMore}
      />
    </Screen>
  );
}

function DeliveryRow({ delivery }: { delivery: WebhookDelivery }): ReactNode {
  const { t } = useTranslation('admin');
  const { id, eventType, state, attemptCount, responseStatus, error, payload, createdAt } = delivery;
  const { formatTime } = useDates();
  const { showConfirmation } = useDialogs();
  const sendRequest = useSendRequest();
  const onConfirm = (): Promise<unknown> => sendRequest(routes.redeliverWebhook, { params: { id } });
  return (
    <Row
      title={eventType}
      subtitle={joinDetails([
        formatTime(createdAt),
        t('webhooks.attemptCount', { count: attemptCount }),
        responseStatus !== null && `HTTP ${responseStatus}`,
      ])}
      trailing={<Badge tone={STATE_TONES[state]} label={t(`webhooks.states.${state}`)} />}
      onPress={() =>
        showConfirmation({ title: eventType, message: payload, confirmLabel: t('webhooks.redeliver'), onConfirm })
      }
    >
      {error !== null && (
        <Text variant="caption" color="danger">
          {error}
        </Text>
      )}
    </Row>
  );
}

import { Badge, Code, Stack } from '@mantine/core';
import { useInterval } from '@mantine/hooks';
import { routes, type WebhookDelivery } from '@project-documentation/domain';
import { BracesIcon, WebhookIcon } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { sendChange } from '../../api/invalidation';
import { usePagedList } from '../../api/queries';
import { formatCount, formatTimestamp } from '../../i18n/language';
import { adminText, desktopText } from '../../i18n/texts';
import { ActionButton, IconButton } from '../../ui/buttons';
import { Row } from '../../ui/layout';
import { LoadMoreButton, QueryView } from '../../ui/states';
import type { Tone } from '../../ui/theme';

const POLL_INTERVAL_MS = 1_000;
const STATE_TONES: Record<WebhookDelivery['state'], Tone> = {
  pending: 'warning',
  delivered: 'success',
  failed: 'danger',
};
const text = adminText.webhooks;

function DeliveryRow({ delivery }: { delivery: WebhookDelivery }): ReactNode {
  const [showsPayload, setShowsPayload] = useState(false);
  const { id, eventType, state, attemptCount, responseStatus, error, createdAt, payload } = delivery;
  return (
    <>
      <Row
        title={eventType}
        details={[
          formatTimestamp(createdAt),
          formatCount(text, 'attemptCount', attemptCount),
          responseStatus ? `HTTP ${responseStatus}` : error,
        ]}
      >
        <Badge color={STATE_TONES[state]}>{text.states[state]}</Badge>
        <IconButton
          icon={BracesIcon}
          label={desktopText.payload}
          isPressed={showsPayload}
          onClick={() => setShowsPayload(!showsPayload)}
        />
        <ActionButton size="xs" action={() => sendChange(routes.redeliverWebhook, { params: { id } })}>
          {text.redeliver}
        </ActionButton>
      </Row>
      {showsPayload && (
        <Code block className="user-text">
          {payload}
        </Code>
      )}
    </>
  );
}

export function DeliveryLog({ webhookId }: { webhookId: string }): ReactNode {
  const params = { id: webhookId };
  const list = usePagedList(routes.listWebhookDeliveries, { params });
  useInterval(() => list.data?.some(({ state }) => state === 'pending') && list.refetch(), POLL_INTERVAL_MS, {
    autoInvoke: true,
  });
  return (
    <Stack>
      <ActionButton mr="auto" action={() => sendChange(routes.sendTestEvent, { params })}>
        {text.sendTest}
      </ActionButton>
      <QueryView query={list} empty={{ icon: WebhookIcon, title: text.noDeliveries }}>
        {(deliveries) => (
          <div>
            {deliveries.map((delivery) => (
              <DeliveryRow key={delivery.id} delivery={delivery} />
            ))}
          </div>
        )}
      </QueryView>
      <LoadMoreButton list={list} />
    </Stack>
  );
}

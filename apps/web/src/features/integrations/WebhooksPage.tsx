import { Badge, Button, Checkbox, SimpleGrid, TextInput } from '@mantine/core';
import {
  routes,
  webhookEventSchema,
  webhookFieldsSchema,
  type Webhook,
  type WebhookFields,
} from '@project-documentation/domain';
import { Trash2Icon, WebhookIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { sendChange } from '../../api/invalidation';
import { useCompleteList } from '../../api/queries';
import { formatCount } from '../../i18n/language';
import { adminText, commonText, historyText } from '../../i18n/texts';
import { AddButton, IconButton } from '../../ui/buttons';
import { closeDialog, confirmDeletion, openDialog } from '../../ui/dialogs';
import { PageLayout, Row } from '../../ui/layout';
import { SchemaForm } from '../../ui/SchemaForm';
import { QueryView } from '../../ui/states';
import { DeliveryLog } from './DeliveryLog';
import { showSecret } from './show-secret';

const text = adminText.webhooks;

function WebhookForm({ webhook }: { webhook?: Webhook }): ReactNode {
  async function saveWebhook(body: WebhookFields): Promise<void> {
    if (webhook) return sendChange(routes.updateWebhook, { params: { id: webhook.id }, body }).then(closeDialog);
    showSecret(text.secret, (await sendChange(routes.createWebhook, { body })).secret);
  }
  return (
    <SchemaForm
      schema={webhookFieldsSchema}
      initialValues={{ url: '', events: webhookEventSchema.options, active: true, ...webhook }}
      onSubmit={saveWebhook}
    >
      {(form) => (
        <>
          <TextInput data-autofocus type="url" label={text.url} placeholder="https://" {...form.getInputProps('url')} />
          <Checkbox label={text.active} {...form.getInputProps('active', { type: 'checkbox' })} />
          <Checkbox.Group label={text.events} {...form.getInputProps('events')}>
            <SimpleGrid cols={2} spacing={8} my={4}>
              {webhookEventSchema.options.map((event) => (
                <Checkbox key={event} value={event} label={historyText.types[event]} />
              ))}
            </SimpleGrid>
          </Checkbox.Group>
        </>
      )}
    </SchemaForm>
  );
}

function WebhookRow({ webhook }: { webhook: Webhook }): ReactNode {
  const { id, url, events, active } = webhook;
  return (
    <Row icon={WebhookIcon} title={url} details={[formatCount(text, 'eventCount', events.length)]}>
      {!active && <Badge color="warning">{text.paused}</Badge>}
      <Button
        size="xs"
        variant="default"
        onClick={() => openDialog(text.deliveries, <DeliveryLog webhookId={id} />, 'xl')}
      >
        {text.deliveries}
      </Button>
      <Button
        size="xs"
        variant="default"
        onClick={() => openDialog(text.webhook, <WebhookForm webhook={webhook} />, 'lg')}
      >
        {commonText.edit}
      </Button>
      <IconButton
        icon={Trash2Icon}
        label={commonText.delete}
        onClick={() =>
          confirmDeletion(url, text.deleteMessage, () => sendChange(routes.deleteWebhook, { params: { id } }))
        }
      />
    </Row>
  );
}

export function WebhooksPage(): ReactNode {
  const query = useCompleteList(routes.listWebhooks, {});
  return (
    <PageLayout
      title={text.title}
      actions={<AddButton onClick={() => openDialog(text.new, <WebhookForm />, 'lg')}>{text.new}</AddButton>}
    >
      <QueryView query={query} empty={{ icon: WebhookIcon, title: text.emptyTitle, message: text.emptyMessage }}>
        {(webhooks) => (
          <div>
            {webhooks.map((webhook) => (
              <WebhookRow key={webhook.id} webhook={webhook} />
            ))}
          </div>
        )}
      </QueryView>
    </PageLayout>
  );
}

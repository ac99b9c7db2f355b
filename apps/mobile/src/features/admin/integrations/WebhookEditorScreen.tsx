import { routes, toggleItem, webhookEventSchema, webhookFieldsSchema } from '@project-documentation/domain';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useEntityId, useSendRequest } from '../../../api/use-send-request';
import type { ScreenProps } from '../../../navigation/params';
import {
  ChoiceRow,
  FormScreen,
  FormTextField,
  Header,
  Panel,
  Row,
  Section,
  SubmitButton,
  SwitchRow,
  useEditorForm,
} from '../../../ui';
import { DeleteSection } from '../DeleteSection';
import { useShowSecret } from './use-show-secret';

const ALL_EVENTS = webhookEventSchema.options;

export function WebhookEditorScreen({ route, navigation }: ScreenProps<'WebhookEditor'>): ReactNode {
  const { t } = useTranslation(['admin', 'common', 'history']);
  const webhook = route.params?.webhook;
  const id = useEntityId(webhook);
  const sendRequest = useSendRequest();
  const showSecret = useShowSecret();
  const form = useEditorForm({
    schema: webhookFieldsSchema,
    defaultValues: { url: '', events: ['memo-created'], active: true, ...webhook },
    inputByErrorCode: { webhook_address_refused: 'url' },
    onSubmit: async (body) => {
      if (webhook) await sendRequest(routes.updateWebhook, { params: { id }, body });
      else
        showSecret(t('webhooks.secret'), (await sendRequest(routes.createWebhook, { body: { ...body, id } })).secret);
    },
  });
  const active = useController({ control: form.control, name: 'active' }).field;
  const { field: events, fieldState } = useController({ control: form.control, name: 'events' });
  const hasAllEvents = events.value.length === ALL_EVENTS.length;
  return (
    <FormScreen footer={<SubmitButton form={form} label={t('common:save')} />}>
      <Header title={t(webhook ? 'webhooks.webhook' : 'webhooks.new')} />
      <Panel>
        <FormTextField
          form={form}
          name="url"
          label={t('webhooks.url')}
          placeholder="https://"
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
        />
      </Panel>
      <SwitchRow title={t('webhooks.active')} value={active.value ?? true} onChange={active.onChange} />
      {webhook && (
        <Row
          title={t('webhooks.deliveries')}
          onPress={() => navigation.navigate('WebhookDeliveries', { webhookId: id })}
        />
      )}
      <Section title={t('webhooks.events')} error={fieldState.error?.message}>
        <ChoiceRow
          role="checkbox"
          title={t('webhooks.allEvents')}
          isChecked={hasAllEvents}
          onPress={() => events.onChange(hasAllEvents ? [] : ALL_EVENTS)}
        />
        {ALL_EVENTS.map((event) => (
          <ChoiceRow
            key={event}
            role="checkbox"
            title={t(`history:types.${event}`)}
            subtitle={event}
            isChecked={events.value.includes(event)}
            onPress={() => events.onChange(toggleItem(events.value, event))}
          />
        ))}
      </Section>
      {webhook && (
        <DeleteSection
          name={webhook.url}
          message={t('webhooks.deleteMessage')}
          onConfirm={() => sendRequest(routes.deleteWebhook, { params: { id } }).then(form.closeScreen)}
        />
      )}
    </FormScreen>
  );
}

import {
  createShareLinkSchema,
  dateSchema,
  DEFAULT_SHARE_DAYS,
  routes,
  shiftDate,
  type Target,
} from '@project-documentation/domain';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useSendRequest } from '../../api/use-send-request';
import { useDates } from '../../i18n/use-dates';
import { useDependencies } from '../../runtime/hooks';
import { Banner, DateField, Panel, SubmitButton, SwitchRow, useDialogs, useSchemaForm } from '../../ui';
import { EmailField } from '../auth/CredentialFields';

const shareFormSchema = z.object({
  expiresAt: dateSchema.nullable(),
  recipientEmails: z
    .string()
    .transform((text) => text.split(/[\s,;]+/).filter(Boolean))
    .pipe(createShareLinkSchema.shape.recipientEmails.unwrap()),
});

export function ShareLinkForm({ target }: { target: Target }): ReactNode {
  const { t } = useTranslation(['access', 'common']);
  const { clipboard } = useDependencies();
  const { showSuccess, showWarning } = useDialogs();
  const { currentDate } = useDates();
  const sendRequest = useSendRequest();
  const defaultExpiry = shiftDate(currentDate, DEFAULT_SHARE_DAYS);
  const form = useSchemaForm({
    schema: shareFormSchema,
    defaultValues: { expiresAt: defaultExpiry, recipientEmails: '' },
    inputByErrorCode: { expiry_in_past: 'expiresAt', expiry_too_late: 'expiresAt' },
    onSubmit: createLink,
  });
  const { field: expiry, fieldState } = useController({ control: form.control, name: 'expiresAt' });

  async function createLink(values: z.output<typeof shareFormSchema>): Promise<void> {
    const link = await sendRequest(routes.createShareLink, { body: { ...target, ...values } });
    form.resetField('recipientEmails');
    await clipboard.copyText(link.url);
    if (link.mailState === 'not_configured') showWarning(t('share.mailNotConfigured'));
    else showSuccess(t('share.createdAndCopied'));
  }

  return (
    <>
      <Banner tone="info" message={t('share.introduction')} />
      <SwitchRow
        title={t('share.noExpiry')}
        value={expiry.value === null}
        onChange={(isUnlimited) => expiry.onChange(isUnlimited ? null : defaultExpiry)}
      />
      <Panel>
        {expiry.value !== null && (
          <DateField
            label={t('share.expiry')}
            value={expiry.value}
            onChange={expiry.onChange}
            isRequired
            minimumDate={currentDate}
            maximumDate={shiftDate(currentDate, 365)}
            error={fieldState.error?.message}
          />
        )}
        <EmailField
          form={form}
          name="recipientEmails"
          label={t('common:optional', { label: t('share.recipients') })}
          hint={t('share.recipientsHint')}
          autoComplete="off"
        />
        <SubmitButton form={form} label={t('share.create')} icon="link" />
      </Panel>
    </>
  );
}

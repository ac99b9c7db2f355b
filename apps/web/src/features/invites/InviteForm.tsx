import { Alert, Button, Center, MultiSelect, Stack, TextInput } from '@mantine/core';
import {
  buildInviteLink,
  buildSignUpUrl,
  createInviteSchema,
  routes,
  type CreatedInvite,
  type CreateInviteInput,
} from '@project-documentation/domain';
import { formatMessage } from '@project-documentation/translations';
import { QRCodeSVG } from 'qrcode.react';
import { useState, type ReactNode } from 'react';
import { sendChange } from '../../api/invalidation';
import { useCompany } from '../../api/use-company';
import { formatTimestamp, language } from '../../i18n/language';
import { accountText, adminText, commonText, desktopText } from '../../i18n/texts';
import { CopyField, EnumSelect, listEntityOptions, markOptional } from '../../ui/inputs';
import { SchemaForm } from '../../ui/SchemaForm';

export function InviteForm(): ReactNode {
  const { groups } = useCompany();
  const [invite, setInvite] = useState<CreatedInvite | null>(null);
  const text = adminText.invites;

  if (invite) {
    return (
      <Stack>
        <Center>
          <QRCodeSVG
            size={200}
            marginSize={3}
            title={text.qrCode}
            value={buildInviteLink(window.location.origin, invite.code)}
          />
        </Center>
        <CopyField
          label={accountText.inviteCode}
          value={invite.code}
          description={formatMessage(text.instructions, { date: formatTimestamp(invite.expiresAt) })}
        />
        <CopyField label={desktopText.inviteLink} value={buildSignUpUrl(window.location.origin, invite.code)} />
        {invite.mailState === 'queued' && (
          <Alert color="success">{formatMessage(text.mailQueued, { email: invite.email ?? '' })}</Alert>
        )}
        {invite.mailState === 'not_configured' && <Alert color="warning">{text.mailNotConfigured}</Alert>}
        <Button variant="default" onClick={() => setInvite(null)}>
          {text.another}
        </Button>
      </Stack>
    );
  }
  const initialValues: CreateInviteInput = { email: '', role: 'member', groupIds: [], language };
  return (
    <SchemaForm
      schema={createInviteSchema}
      initialValues={initialValues}
      toInput={(values) => ({ ...values, email: values.email || undefined })}
      submitLabel={text.create}
      onSubmit={(body) => sendChange(routes.createInvite, { body }).then(setInvite)}
    >
      {(form) => (
        <>
          <TextInput
            data-autofocus
            type="email"
            label={markOptional(commonText.email)}
            description={text.emailHint}
            {...form.getInputProps('email')}
          />
          <EnumSelect
            label={adminText.users.role}
            labels={commonText.roles}
            description={commonText.roleDescriptions[form.values.role]}
            {...form.getInputProps('role')}
          />
          <MultiSelect
            label={markOptional(adminText.groups.title)}
            data={listEntityOptions(groups)}
            {...form.getInputProps('groupIds')}
          />
          <EnumSelect label={accountText.language} labels={commonText.languages} {...form.getInputProps('language')} />
        </>
      )}
    </SchemaForm>
  );
}

import { LIMITS, signUpSchema } from '@project-documentation/domain';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/use-language';
import type { AuthScreenProps } from '../../navigation/params';
import type { InviteLink } from '../../navigation/parse-app-link';
import { useSettings } from '../../runtime/hooks';
import { useRuntime } from '../../runtime/runtime-context';
import {
  Button,
  FormScreen,
  FormTextField,
  Header,
  Panel,
  SegmentedControl,
  SubmitButton,
  useSchemaForm,
} from '../../ui';
import { EmailField, PasswordField } from './CredentialFields';
import { InviteScanSheet } from './InviteScanSheet';
import { ServerAddressRow } from './ServerAddressRow';

export function SignUpScreen({ route }: AuthScreenProps<'SignUp'>): ReactNode {
  const { t } = useTranslation('accounts');
  const language = useLanguage();
  const { session, settings } = useRuntime();
  const linkedInvite = route.params?.invite;
  const storedServerUrl = useSettings().serverUrl;
  // An invite's address is stored only on submit, so that a link cannot redirect a later sign-in.
  const [serverUrl, setServerUrl] = useState(linkedInvite?.serverUrl ?? storedServerUrl);
  const [isScanning, setIsScanning] = useState(false);
  const form = useSchemaForm({
    schema: signUpSchema,
    defaultValues: {
      email: '',
      password: '',
      ...(linkedInvite ? { inviteCode: linkedInvite.code } : { companyName: '' }),
    },
    inputByErrorCode: {
      email_taken: 'email',
      invalid_invite_code: 'inviteCode',
      invite_used: 'inviteCode',
      invite_expired: 'inviteCode',
    },
    onSubmit: async (values) => {
      await settings.update({ serverUrl });
      await session.signUp({ ...values, language });
    },
  });
  const hasInvite = useWatch({ control: form.control }).inviteCode !== undefined;

  function setInviteCode(inviteCode: string | undefined): void {
    form.reset({ ...form.getValues(), inviteCode, companyName: inviteCode === undefined ? '' : undefined });
  }

  function applyInvite(invite: InviteLink): void {
    setIsScanning(false);
    setServerUrl(invite.serverUrl);
    setInviteCode(invite.code);
  }

  return (
    <FormScreen footer={<SubmitButton form={form} label={t('createAccount')} />}>
      <Header title={t('signUp')} />
      <Panel>
        <SegmentedControl
          options={[
            { value: false, label: t('newCompany') },
            { value: true, label: t('joinCompany') },
          ]}
          value={hasInvite}
          onChange={(value) => value !== hasInvite && setInviteCode(value ? '' : undefined)}
        />
        {hasInvite && (
          <>
            <Button label={t('scanInvite')} icon="scan-line" variant="secondary" onPress={() => setIsScanning(true)} />
            <FormTextField
              form={form}
              name="inviteCode"
              label={t('inviteCode')}
              autoCapitalize="characters"
              autoCorrect={false}
            />
          </>
        )}
        {!hasInvite && (
          <FormTextField form={form} name="companyName" label={t('companyName')} autoComplete="organization" />
        )}
        <FormTextField
          form={form}
          name="displayName"
          label={t('yourName')}
          isOptional
          autoComplete="name"
          autoCapitalize="words"
        />
        <EmailField form={form} name="email" />
        <PasswordField
          form={form}
          name="password"
          autoComplete="new-password"
          hint={t('passwordHint', { limit: LIMITS.minPasswordLength })}
        />
      </Panel>
      <ServerAddressRow value={serverUrl} onChange={setServerUrl} />
      {isScanning && <InviteScanSheet onScan={applyInvite} onClose={() => setIsScanning(false)} />}
    </FormScreen>
  );
}

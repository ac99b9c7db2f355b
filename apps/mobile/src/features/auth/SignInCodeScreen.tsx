import { LIMITS, logInWithCodeSchema, routes } from '@project-documentation/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { AuthScreenProps } from '../../navigation/params';
import { useRuntime } from '../../runtime/runtime-context';
import {
  FormScreen,
  FormTextField,
  Header,
  LinkButton,
  Panel,
  SubmitButton,
  Text,
  useDialogs,
  useSchemaForm,
} from '../../ui';
import { EmailField, PasswordField } from './CredentialFields';

export function SignInCodeScreen({ route }: AuthScreenProps<'SignInCode'>): ReactNode {
  const { t } = useTranslation('accounts');
  const [recipientEmail, setRecipientEmail] = useState<string | null>(null);
  return (
    <>
      <Header title={t('codeTitle')} />
      {recipientEmail ? (
        <CodeForm email={recipientEmail} />
      ) : (
        <RequestForm email={route.params.email} onSent={setRecipientEmail} />
      )}
    </>
  );
}

function RequestForm({ email, onSent }: { email: string; onSent: (email: string) => void }): ReactNode {
  const { t } = useTranslation('accounts');
  const { session } = useRuntime();
  const form = useSchemaForm({
    schema: routes.requestSignInCode.body,
    defaultValues: { email },
    onSubmit: async (values) => {
      await session.requestSignInCode(values.email);
      onSent(values.email);
    },
  });
  return (
    <FormScreen footer={<SubmitButton form={form} label={t('sendCode')} />}>
      <Panel>
        <Text>{t('codeIntroduction')}</Text>
        <EmailField form={form} name="email" onSubmitEditing={form.submit} />
      </Panel>
    </FormScreen>
  );
}

function CodeForm({ email }: { email: string }): ReactNode {
  const { t } = useTranslation(['accounts', 'common']);
  const { session } = useRuntime();
  const { runAction, showSuccess } = useDialogs();
  const form = useSchemaForm({
    schema: logInWithCodeSchema,
    defaultValues: { email, code: '' },
    inputByErrorCode: { invalid_sign_in_code: 'code' },
    onSubmit: (values) => session.logInWithCode(values),
  });

  async function requestNewCode(): Promise<void> {
    await session.requestSignInCode(email);
    showSuccess(t('codeSent', { email }));
  }

  return (
    <FormScreen footer={<SubmitButton form={form} label={t('signIn')} />}>
      <Panel>
        <Text>{t('codeSent', { email })}</Text>
        <FormTextField
          form={form}
          name="code"
          label={t('code')}
          autoFocus
          autoComplete="one-time-code"
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <PasswordField
          form={form}
          name="newPassword"
          label={t('common:optional', { label: t('newPassword') })}
          hint={t('newPasswordHint', { limit: LIMITS.minPasswordLength })}
          isOptional
          autoComplete="new-password"
        />
        <LinkButton label={t('sendNewCode')} onPress={() => runAction(requestNewCode)} />
      </Panel>
    </FormScreen>
  );
}

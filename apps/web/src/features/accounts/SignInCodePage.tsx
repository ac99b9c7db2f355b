import { Alert, PasswordInput, TextInput } from '@mantine/core';
import { LIMITS, logInWithCodeSchema, routes } from '@project-documentation/domain';
import { formatMessage } from '@project-documentation/translations';
import { useState, type ReactNode } from 'react';
import { api, saveSession } from '../../api/session';
import { accountText, commonText } from '../../i18n/texts';
import { ActionButton } from '../../ui/buttons';
import { showSuccess } from '../../ui/feedback';
import { markOptional } from '../../ui/inputs';
import { SchemaForm } from '../../ui/SchemaForm';
import { BROWSER_DEVICE, SignedOutLayout } from './SignedOutLayout';

function CodeForm({ email }: { email: string }): ReactNode {
  return (
    <SchemaForm
      schema={logInWithCodeSchema}
      initialValues={{ email, code: '', newPassword: '', ...BROWSER_DEVICE }}
      toInput={(values) => ({ ...values, newPassword: values.newPassword || undefined })}
      submitLabel={accountText.signIn}
      onSubmit={(body) => api.request(routes.logInWithCode, { body }).then(saveSession)}
    >
      {(form) => (
        <>
          <Alert>{formatMessage(accountText.codeSent, { email })}</Alert>
          <TextInput autoFocus autoComplete="one-time-code" label={accountText.code} {...form.getInputProps('code')} />
          <PasswordInput
            autoComplete="new-password"
            label={markOptional(accountText.newPassword)}
            description={formatMessage(accountText.newPasswordHint, { limit: LIMITS.minPasswordLength })}
            {...form.getInputProps('newPassword')}
          />
        </>
      )}
    </SchemaForm>
  );
}

export function SignInCodePage(): ReactNode {
  const [email, setEmail] = useState('');

  async function requestNewCode(): Promise<void> {
    await api.request(routes.requestSignInCode, { body: { email } });
    showSuccess(formatMessage(accountText.codeSent, { email }));
  }

  return (
    <SignedOutLayout title={accountText.codeTitle} links={{ '/login': commonText.back }}>
      {email ? (
        <>
          <CodeForm email={email} />
          <ActionButton action={requestNewCode}>{accountText.sendNewCode}</ActionButton>
        </>
      ) : (
        <SchemaForm
          schema={routes.requestSignInCode.body}
          initialValues={{ email }}
          submitLabel={accountText.sendCode}
          onSubmit={(body) => api.request(routes.requestSignInCode, { body }).then(() => setEmail(body.email))}
        >
          {(form) => (
            <TextInput
              autoFocus
              type="email"
              autoComplete="username"
              label={commonText.email}
              description={accountText.codeIntroduction}
              {...form.getInputProps('email')}
            />
          )}
        </SchemaForm>
      )}
    </SignedOutLayout>
  );
}

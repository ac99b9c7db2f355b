import { PasswordInput, TextInput } from '@mantine/core';
import { logInSchema, routes } from '@project-documentation/domain';
import type { ReactNode } from 'react';
import { api, saveSession } from '../../api/session';
import { accountText, commonText } from '../../i18n/texts';
import { SchemaForm } from '../../ui/SchemaForm';
import { BROWSER_DEVICE, SignedOutLayout } from './SignedOutLayout';

export function SignInPage(): ReactNode {
  return (
    <SignedOutLayout
      title={accountText.signIn}
      links={{ '/sign-in-code': accountText.forgotPassword, '/signup': accountText.signUp }}
    >
      <SchemaForm
        schema={logInSchema}
        initialValues={{ email: '', password: '', ...BROWSER_DEVICE }}
        submitLabel={accountText.signIn}
        onSubmit={(body) => api.request(routes.logIn, { body }).then(saveSession)}
      >
        {(form) => (
          <>
            <TextInput
              autoFocus
              type="email"
              autoComplete="username"
              label={commonText.email}
              {...form.getInputProps('email')}
            />
            <PasswordInput
              autoComplete="current-password"
              label={accountText.password}
              {...form.getInputProps('password')}
            />
          </>
        )}
      </SchemaForm>
    </SignedOutLayout>
  );
}

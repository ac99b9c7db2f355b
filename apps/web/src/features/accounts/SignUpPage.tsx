import { PasswordInput, SegmentedControl, TextInput } from '@mantine/core';
import { LIMITS, routes, signUpSchema } from '@project-documentation/domain';
import { formatMessage } from '@project-documentation/translations';
import { useState, type ReactNode } from 'react';
import { api, saveSession } from '../../api/session';
import { language } from '../../i18n/language';
import { accountText, commonText } from '../../i18n/texts';
import { useUrlParameters } from '../../navigation/use-url-parameters';
import { listLabelOptions } from '../../ui/inputs';
import { SchemaForm } from '../../ui/SchemaForm';
import { BROWSER_DEVICE, SignedOutLayout } from './SignedOutLayout';

export function SignUpPage(): ReactNode {
  const { code = '' } = useUrlParameters().parameters;
  const [mode, setMode] = useState(code ? 'invite' : 'company');
  return (
    <SignedOutLayout title={accountText.signUp} links={{ '/login': accountText.signIn }}>
      <SegmentedControl
        value={mode}
        onChange={setMode}
        data={listLabelOptions({ company: accountText.newCompany, invite: accountText.joinCompany })}
      />
      <SchemaForm
        schema={signUpSchema}
        initialValues={{
          displayName: '',
          email: '',
          password: '',
          companyName: '',
          inviteCode: code,
          language,
          ...BROWSER_DEVICE,
        }}
        toInput={({ companyName, inviteCode, ...values }) => ({
          ...values,
          ...(mode === 'invite' ? { inviteCode } : { companyName }),
        })}
        submitLabel={accountText.createAccount}
        onSubmit={(body) => api.request(routes.signUp, { body }).then(saveSession)}
      >
        {(form) => (
          <>
            {mode === 'invite' && (
              <TextInput autoComplete="off" label={accountText.inviteCode} {...form.getInputProps('inviteCode')} />
            )}
            {mode === 'company' && (
              <TextInput
                autoComplete="organization"
                label={accountText.companyName}
                {...form.getInputProps('companyName')}
              />
            )}
            <TextInput autoComplete="name" label={accountText.yourName} {...form.getInputProps('displayName')} />
            <TextInput type="email" autoComplete="username" label={commonText.email} {...form.getInputProps('email')} />
            <PasswordInput
              autoComplete="new-password"
              label={accountText.password}
              description={formatMessage(accountText.passwordHint, { limit: LIMITS.minPasswordLength })}
              {...form.getInputProps('password')}
            />
          </>
        )}
      </SchemaForm>
    </SignedOutLayout>
  );
}

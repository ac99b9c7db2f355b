import { Button, PasswordInput, Text } from '@mantine/core';
import { routes } from '@project-documentation/domain';
import type { ReactNode } from 'react';
import { api } from '../../api/session';
import { accountText } from '../../i18n/texts';
import { openDialog } from '../../ui/dialogs';
import { SchemaForm } from '../../ui/SchemaForm';

interface DeletionButtonProps {
  label: string;
  message: string;
  route: typeof routes.deleteAccount | typeof routes.deleteCompany;
}

/** Deletes the account or the company after the user has confirmed with their password. */
export function DeletionButton({ label, message, route }: DeletionButtonProps): ReactNode {
  const confirmation = (
    <SchemaForm
      schema={route.body}
      initialValues={{ password: '' }}
      submitLabel={accountText.deleteForGood}
      submitTone="danger"
      onSubmit={(body) => api.request(route, { body }).then(() => window.location.assign('/login'))}
    >
      {(form) => (
        <>
          <Text>{message}</Text>
          <PasswordInput
            autoComplete="current-password"
            label={accountText.password}
            description={accountText.confirmWithPassword}
            {...form.getInputProps('password')}
          />
        </>
      )}
    </SchemaForm>
  );
  return (
    <Button variant="light" color="danger" onClick={() => openDialog(label, confirmation)}>
      {label}
    </Button>
  );
}

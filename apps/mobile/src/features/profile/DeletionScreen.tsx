import { routes } from '@project-documentation/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/params';
import { countUnsentChanges } from '../../outbox/outbox-queries';
import { useManifest } from '../../runtime/hooks';
import { useAccount, useRuntime } from '../../runtime/runtime-context';
import { useDatabaseQuery } from '../../runtime/use-database-query';
import { Banner, FormScreen, Header, Panel, SubmitButton, Text, useSchemaForm } from '../../ui';
import { PasswordField } from '../auth/CredentialFields';

/** Deletes the user's own account, or the whole company. */
export function DeletionScreen({ route }: ScreenProps<'Deletion'>): ReactNode {
  const { t } = useTranslation(['accounts', 'admin', 'home']);
  const { session } = useRuntime();
  const { client } = useAccount();
  const name = useManifest()?.company.name;
  const isCompany = route.params.subject === 'company';
  const deletionRoute = isCompany ? routes.deleteCompany : routes.deleteAccount;
  const { data: unsentCount = 0 } = useDatabaseQuery({
    key: ['unsentCount'],
    topics: ['outbox'],
    query: countUnsentChanges,
  });
  const form = useSchemaForm({
    schema: deletionRoute.body,
    defaultValues: { password: '' },
    inputByErrorCode: { wrong_password: 'password' },
    onSubmit: (body) => client.request(deletionRoute, { body }).then(session.signOutAndErase),
  });
  return (
    <FormScreen footer={<SubmitButton form={form} label={t('deleteForGood')} variant="danger" />}>
      <Header title={t(isCompany ? 'admin:company.delete' : 'deleteAccount')} />
      {unsentCount > 0 && <Banner tone="warning" message={t('home:profile.deletionUnsent')} />}
      <Panel>
        <Text>{t(isCompany ? 'admin:company.deleteMessage' : 'deleteAccountMessage', { name })}</Text>
        <PasswordField form={form} name="password" hint={t('confirmWithPassword')} onSubmitEditing={undefined} />
      </Panel>
    </FormScreen>
  );
}

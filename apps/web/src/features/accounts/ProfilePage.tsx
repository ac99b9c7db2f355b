import { Button, Group, PasswordInput, TextInput, useMantineColorScheme } from '@mantine/core';
import {
  changePasswordSchema,
  LIMITS,
  routes,
  updateUserSchema,
  type ChangePasswordInput,
  type UpdateUserInput,
  type User,
} from '@project-documentation/domain';
import { formatMessage } from '@project-documentation/translations';
import type { ReactNode } from 'react';
import { sendChange } from '../../api/invalidation';
import { buildFileUrl } from '../../api/session';
import { useCompany } from '../../api/use-company';
import { language, switchLanguage } from '../../i18n/language';
import { accountText, commonText, desktopText, homeText } from '../../i18n/texts';
import { DownloadButton } from '../../ui/buttons';
import { closeDialog, openDialog } from '../../ui/dialogs';
import { reportFailure, showSuccess } from '../../ui/feedback';
import { EnumSelect } from '../../ui/inputs';
import { PageLayout, Section } from '../../ui/layout';
import { SchemaForm } from '../../ui/SchemaForm';
import { DeletionButton } from './DeletionButton';
import { DeviceList } from './DeviceList';

function PasswordForm(): ReactNode {
  async function changePassword(body: ChangePasswordInput): Promise<void> {
    await sendChange(routes.changePassword, { body });
    closeDialog();
    showSuccess(accountText.passwordChanged);
  }
  return (
    <SchemaForm
      schema={changePasswordSchema}
      initialValues={{ currentPassword: '', newPassword: '' }}
      onSubmit={changePassword}
    >
      {(form) => (
        <>
          <PasswordInput
            data-autofocus
            autoComplete="current-password"
            label={accountText.currentPassword}
            {...form.getInputProps('currentPassword')}
          />
          <PasswordInput
            autoComplete="new-password"
            label={accountText.newPassword}
            description={formatMessage(accountText.newPasswordHint, { limit: LIMITS.minPasswordLength })}
            {...form.getInputProps('newPassword')}
          />
        </>
      )}
    </SchemaForm>
  );
}

export function ProfilePage(): ReactNode {
  const { currentUser } = useCompany();
  const { colorScheme, setColorScheme } = useMantineColorScheme();
  const updateProfile = (body: UpdateUserInput): Promise<User> =>
    sendChange(routes.updateUser, { params: { id: currentUser.id }, body });
  return (
    <PageLayout title={commonText.tabs.profile} maxWidth={600}>
      <SchemaForm
        schema={updateUserSchema}
        initialValues={{ displayName: currentUser.displayName }}
        onSubmit={(body) => updateProfile(body).then(() => showSuccess(commonText.saved))}
      >
        {(form) => (
          <TextInput
            label={accountText.yourName}
            description={`${currentUser.email} · ${commonText.roles[currentUser.role]}`}
            {...form.getInputProps('displayName')}
          />
        )}
      </SchemaForm>
      <Section title={homeText.profile.settings}>
        <Group grow>
          <EnumSelect
            label={accountText.language}
            labels={commonText.languages}
            value={language}
            onChange={(value) => reportFailure(updateProfile({ language: value }).then(() => switchLanguage(value)))}
          />
          <EnumSelect
            label={desktopText.colorScheme}
            labels={desktopText.colorSchemes}
            value={colorScheme}
            onChange={setColorScheme}
          />
        </Group>
      </Section>
      <Section title={accountText.devices}>
        <DeviceList userId={currentUser.id} />
      </Section>
      <Section title={accountText.account}>
        <Group gap={8}>
          <Button variant="default" onClick={() => openDialog(accountText.changePassword, <PasswordForm />)}>
            {accountText.changePassword}
          </Button>
          <DownloadButton href={buildFileUrl(routes.exportUserData, currentUser.id)}>
            {accountText.exportOwnData}
          </DownloadButton>
          <DeletionButton
            label={accountText.deleteAccount}
            message={accountText.deleteAccountMessage}
            route={routes.deleteAccount}
          />
        </Group>
      </Section>
    </PageLayout>
  );
}

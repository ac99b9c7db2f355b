import { changePasswordSchema, LIMITS, routes } from '@project-documentation/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSendRequest } from '../../api/use-send-request';
import type { ScreenProps } from '../../navigation/params';
import { FormScreen, Header, Panel, SubmitButton, useDialogs, useSchemaForm } from '../../ui';
import { PasswordField } from '../auth/CredentialFields';

export function ChangePasswordScreen({ navigation }: ScreenProps<'ChangePassword'>): ReactNode {
  const { t } = useTranslation('accounts');
  const sendRequest = useSendRequest();
  const { showSuccess } = useDialogs();
  const form = useSchemaForm({
    schema: changePasswordSchema,
    defaultValues: { currentPassword: '', newPassword: '' },
    inputByErrorCode: { wrong_password: 'currentPassword' },
    onSubmit: async (body) => {
      await sendRequest(routes.changePassword, { body });
      showSuccess(t('passwordChanged'));
      navigation.goBack();
    },
  });
  return (
    <FormScreen footer={<SubmitButton form={form} label={t('changePassword')} />}>
      <Header title={t('password')} />
      <Panel>
        <PasswordField
          form={form}
          name="currentPassword"
          label={t('currentPassword')}
          onSubmitEditing={() => form.setFocus('newPassword')}
        />
        <PasswordField
          form={form}
          name="newPassword"
          label={t('newPassword')}
          hint={t('newPasswordHint', { limit: LIMITS.minPasswordLength })}
          autoComplete="new-password"
        />
      </Panel>
    </FormScreen>
  );
}

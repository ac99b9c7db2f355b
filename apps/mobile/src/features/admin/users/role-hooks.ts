import { roleSchema, routes, type Role, type User } from '@project-documentation/domain';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSendRequest } from '../../../api/use-send-request';
import { useAccount } from '../../../runtime/runtime-context';
import { useDialogs, type Option } from '../../../ui';

export function useRoleOptions(): Option<Role>[] {
  const { t } = useTranslation();
  return roleSchema.options.map((role) => ({
    value: role,
    label: t(`roles.${role}`),
    description: t(`roleDescriptions.${role}`),
  }));
}

/** Lets an admin give a user another role. */
export function useRoleMenu(): (user: User) => void {
  const { t } = useTranslation(['admin', 'common']);
  const navigation = useNavigation();
  const { userId } = useAccount();
  const options = useRoleOptions();
  const sendRequest = useSendRequest();
  const { showMenu, showConfirmation } = useDialogs();

  function changeRole(user: User, role: Role): unknown {
    const saveRole = (): Promise<User> => sendRequest(routes.updateUser, { params: { id: user.id }, body: { role } });
    if (user.id !== userId || role === 'admin') return saveRole();
    return showConfirmation({
      title: t('users.demoteSelfTitle'),
      message: t('users.demoteSelfMessage'),
      confirmLabel: t('common:save'),
      onConfirm: () => saveRole().then(() => navigation.dispatch(StackActions.popToTop())),
    });
  }

  return (user) =>
    showMenu({
      title: user.displayName,
      items: options.map((option) => ({
        ...option,
        isSelected: option.value === user.role,
        onPress: () => changeRole(user, option.value),
      })),
    });
}

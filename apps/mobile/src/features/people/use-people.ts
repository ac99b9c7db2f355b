import type { Group, User } from '@project-documentation/domain';
import { useTranslation } from 'react-i18next';
import { useManifest } from '../../runtime/hooks';

interface People {
  /** Sorted by name, including deactivated users. */
  users: User[];
  groups: Group[];
  /** The name of a user or group. */
  getName: (id: string | null) => string;
}

export function usePeople(): People {
  const { t } = useTranslation();
  const manifest = useManifest();
  const { users = [], groups = [] } = manifest ?? {};
  return {
    users,
    groups,
    getName: (id) =>
      users.find((user) => user.id === id)?.displayName ??
      groups.find((group) => group.id === id)?.name ??
      t('unknownUser'),
  };
}

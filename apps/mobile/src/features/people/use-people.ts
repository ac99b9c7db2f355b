import type { Group, User } from '@project-documentation/domain';
import { useTranslation } from 'react-i18next';
import { useManifest } from '../../runtime/hooks';
import { useAccount } from '../../runtime/runtime-context';

interface People {
  /** Sorted by name, including deactivated users. */
  users: User[];
  groups: Group[];
  /** The name of a user or group. */
  findName: (id: string | null) => string | undefined;
  /** Like findName, with a placeholder for an unknown id. */
  getName: (id: string | null) => string;
}

export function usePeople(): People {
  const { t } = useTranslation();
  const manifest = useManifest();
  const { users = [], groups = [] } = manifest ?? {};
  const findName: People['findName'] = (id) =>
    users.find((user) => user.id === id)?.displayName ?? groups.find((group) => group.id === id)?.name;
  return { users, groups, findName, getName: (id) => findName(id) ?? t('unknownUser') };
}

/** The ids of the signed-in user and of their groups. */
export function useOwnPrincipalIds(): string[] {
  const { userId } = useAccount();
  return [userId, ...usePeople().groups.flatMap(({ id, memberIds }) => (memberIds.includes(userId) ? id : []))];
}

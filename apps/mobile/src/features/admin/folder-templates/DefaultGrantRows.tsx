import type { DefaultGrant } from '@project-documentation/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Panel, Row, Text } from '../../../ui';
import { useLevelMenu } from '../../access/use-level-menu';
import { usePeople } from '../../people/use-people';

/** One row per group, with the level that it gets in each new project. */
export function DefaultGrantRows({
  grants = [],
  onChange,
}: {
  grants: DefaultGrant[] | undefined;
  onChange: (grants: DefaultGrant[]) => void;
}): ReactNode {
  const { t } = useTranslation(['admin', 'common']);
  const { groups } = usePeople();
  const showLevelMenu = useLevelMenu();
  if (groups.length === 0)
    return (
      <Panel>
        <Text variant="secondary">{t('templates.defaultGrantsNeedGroup')}</Text>
      </Panel>
    );

  return groups.map(({ id: groupId, name }) => {
    const grant = grants.find((candidate) => candidate.groupId === groupId);
    const otherGrants = grants.filter((candidate) => candidate !== grant);
    const chooseLevel = (): void =>
      showLevelMenu({
        title: name,
        currentLevel: grant?.level,
        onSelect: (level) => onChange([...otherGrants, { groupId, level }]),
        onRemove: grant && (() => onChange(otherGrants)),
      });
    return (
      <Row
        key={groupId}
        icon="users"
        title={name}
        value={t(grant ? `common:levels.${grant.level}` : 'common:noAccess')}
        onPress={chooseLevel}
      />
    );
  });
}

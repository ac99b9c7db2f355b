import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, Header, List, Panel, Row, Screen, Section, Text } from '../../../ui';
import { usePeople } from '../../people/use-people';
import { useRoleMenu, useRoleOptions } from './role-hooks';

export function RolesScreen(): ReactNode {
  const { t } = useTranslation('admin');
  const { users } = usePeople();
  const showRoleMenu = useRoleMenu();
  const items = useRoleOptions().flatMap((option) => [
    option,
    ...users.filter(({ active, role }) => active && role === option.value),
  ]);
  return (
    <Screen>
      <Header title={t('users.roles')} />
      <List
        data={items}
        keyExtractor={(item) => ('id' in item ? item.id : item.value)}
        renderItem={({ item }) =>
          'id' in item ? (
            <Row
              leading={<Avatar name={item.displayName} />}
              title={item.displayName}
              onPress={() => showRoleMenu(item)}
            />
          ) : (
            <Section title={item.label}>
              <Panel>
                <Text variant="secondary">{item.description}</Text>
              </Panel>
            </Section>
          )
        }
      />
    </Screen>
  );
}

import { SimpleGrid, Text } from '@mantine/core';
import type { AccessLevel, DefaultGrant } from '@project-documentation/domain';
import type { ReactNode } from 'react';
import { useCompany } from '../../api/use-company';
import { adminText, commonText } from '../../i18n/texts';
import { EnumSelect } from '../../ui/inputs';

export function DefaultGrantsInput({
  value = [],
  onChange,
}: {
  value?: DefaultGrant[];
  onChange: (grants: DefaultGrant[]) => void;
}): ReactNode {
  const { groups } = useCompany();

  function changeLevel(groupId: string, level: AccessLevel | 'none'): void {
    const otherGrants = value.filter((grant) => grant.groupId !== groupId);
    onChange(level === 'none' ? otherGrants : [...otherGrants, { groupId, level }]);
  }

  if (groups.length === 0) return <Text c="dimmed">{adminText.templates.defaultGrantsNeedGroup}</Text>;
  return (
    <SimpleGrid cols={3} spacing={8}>
      {groups.map(({ id, name }) => (
        <EnumSelect
          key={id}
          size="xs"
          label={name}
          labels={{ none: commonText.none, ...commonText.levels }}
          value={value.find(({ groupId }) => groupId === id)?.level ?? 'none'}
          onChange={(level) => changeLevel(id, level)}
        />
      ))}
    </SimpleGrid>
  );
}

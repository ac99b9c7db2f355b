import { Group, Select, Stack, Text } from '@mantine/core';
import {
  listMentionCandidates,
  routes,
  type AccessEntry,
  type AccessLevel,
  type Target,
} from '@project-documentation/domain';
import { formatMessage } from '@project-documentation/translations';
import { UserIcon, UsersIcon, XIcon } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { sendChange } from '../../api/invalidation';
import { useApiQuery } from '../../api/queries';
import { useCompany } from '../../api/use-company';
import { accessText, commonText, desktopText } from '../../i18n/texts';
import { ActionButton, IconButton } from '../../ui/buttons';
import { reportFailure } from '../../ui/feedback';
import { EnumSelect, listEntityOptions } from '../../ui/inputs';
import { Row, Section } from '../../ui/layout';
import { QueryView } from '../../ui/states';

export function AccessDialog({ target }: { target: Target }): ReactNode {
  const { users, groups, getName } = useCompany();
  const query = useApiQuery(routes.listAccess, { query: target });
  const [principalId, setPrincipalId] = useState<string | null>(null);
  const [newLevel, setNewLevel] = useState<AccessLevel>('edit');
  const principals = listMentionCandidates(users, groups);

  async function saveGrant(id: string, level: AccessLevel): Promise<void> {
    const principalType = groups.some((group) => group.id === id) ? 'group' : 'user';
    const targetField = target.targetType === 'folder' ? { folderId: target.targetId } : { projectId: target.targetId };
    await sendChange(routes.saveGrant, { body: { ...targetField, principalType, principalId: id, level } });
    setPrincipalId(null);
  }

  function renderEntry(entry: AccessEntry, index: number): ReactNode {
    const { source, grantId, level } = entry;
    const rowProps = {
      icon: entry.principalType === 'group' ? UsersIcon : UserIcon,
      title: getName(entry.principalId),
    };
    if (source !== 'direct') {
      return (
        <Row
          key={index}
          {...rowProps}
          details={[formatMessage(accessText.sources[source], { name: entry.sourceName ?? '' })]}
        >
          <Text c="dimmed">{commonText.levels[level]}</Text>
        </Row>
      );
    }
    return (
      <Row key={grantId} {...rowProps}>
        <EnumSelect
          w={140}
          aria-label={rowProps.title}
          labels={commonText.levels}
          value={level}
          onChange={(value) => reportFailure(saveGrant(entry.principalId, value))}
        />
        <IconButton
          icon={XIcon}
          label={accessText.removeAccess}
          onClick={() => reportFailure(sendChange(routes.deleteGrant, { params: { id: grantId ?? '' } }))}
        />
      </Row>
    );
  }

  return (
    <Stack gap="lg">
      <div>
        <Group align="end" gap={8}>
          <Select
            flex={1}
            searchable
            label={accessText.userOrGroup}
            data={listEntityOptions(principals)}
            value={principalId}
            onChange={setPrincipalId}
          />
          <EnumSelect<AccessLevel>
            w={140}
            label={desktopText.level}
            labels={commonText.levels}
            value={newLevel}
            onChange={setNewLevel}
          />
          <ActionButton variant="filled" disabled={!principalId} action={() => saveGrant(principalId ?? '', newLevel)}>
            {accessText.grant}
          </ActionButton>
        </Group>
        <Text size="xs" c="dimmed" mt={6}>
          {commonText.levels[newLevel]}: {commonText.levelDescriptions[newLevel]}
        </Text>
      </div>
      <QueryView query={query}>
        {({ items }) => {
          const { direct, inherited } = Object.groupBy(items, ({ source }) =>
            source === 'direct' ? 'direct' : 'inherited',
          );
          return (
            <>
              <Section title={accessText.direct}>
                <div>{direct?.map(renderEntry) ?? <Text c="dimmed">{accessText.noDirect}</Text>}</div>
              </Section>
              <Section title={accessText.inherited}>
                <div>{inherited?.map(renderEntry)}</div>
                <Text size="xs" c="dimmed">
                  {accessText.inheritedHint}
                </Text>
              </Section>
            </>
          );
        }}
      </QueryView>
    </Stack>
  );
}

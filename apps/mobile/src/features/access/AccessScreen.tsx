import { routes, type AccessEntry } from '@project-documentation/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSendRequest } from '../../api/use-send-request';
import { useServerQuery } from '../../api/use-server-query';
import type { ScreenProps } from '../../navigation/params';
import { Avatar, PendingState, Row, Section, SheetScreen } from '../../ui';
import { PrincipalIcon, PrincipalPickerSheet } from '../people/PrincipalPickerSheet';
import { usePeople } from '../people/use-people';
import { useLevelMenu } from './use-level-menu';

/** A user or group, with its direct grant if it has one. */
type Principal = Pick<AccessEntry, 'principalType' | 'principalId'> & Partial<Pick<AccessEntry, 'grantId' | 'level'>>;

export function AccessScreen({ route }: ScreenProps<'Access'>): ReactNode {
  const { t } = useTranslation('access');
  const { target, name } = route.params;
  const sendRequest = useSendRequest();
  const showLevelMenu = useLevelMenu();
  const { getName } = usePeople();
  const [isPicking, setIsPicking] = useState(false);
  const query = useServerQuery({
    key: ['access', target],
    fetch: (client) => client.request(routes.listAccess, { query: target }),
  });
  if (!query.data)
    return (
      <SheetScreen title={t('titleFor', { name })}>
        <PendingState query={query} />
      </SheetScreen>
    );

  const directEntries = query.data.items.filter(({ source }) => source === 'direct');
  const inheritedEntries = query.data.items.filter(({ source }) => source !== 'direct');

  function chooseLevel({ principalType, principalId, grantId, level: currentLevel }: Principal): void {
    const scope = target.targetType === 'project' ? { projectId: target.targetId } : { folderId: target.targetId };
    setIsPicking(false);
    showLevelMenu({
      title: getName(principalId),
      currentLevel,
      onSelect: (level) => sendRequest(routes.saveGrant, { body: { ...scope, principalType, principalId, level } }),
      onRemove: grantId ? () => sendRequest(routes.deleteGrant, { params: { id: grantId } }) : undefined,
    });
  }

  return (
    <SheetScreen title={t('titleFor', { name })}>
      <Section title={t('direct')} footer={directEntries.length === 0 ? t('noDirect') : undefined}>
        {directEntries.map((entry) => (
          <AccessRow key={entry.principalId} entry={entry} onPress={() => chooseLevel(entry)} />
        ))}
        <Row
          leading={<Avatar name="" icon="plus" />}
          color="primary"
          title={t('grant')}
          onPress={() => setIsPicking(true)}
        />
      </Section>
      <Section title={t('inherited')} footer={t('inheritedHint')}>
        {inheritedEntries.map((entry) => (
          <AccessRow key={entry.grantId ?? entry.principalId} entry={entry} />
        ))}
      </Section>
      {isPicking && (
        <PrincipalPickerSheet
          title={t('grant')}
          excludedIds={directEntries.map(({ principalId }) => principalId)}
          onSelect={({ type, id }) => chooseLevel({ principalType: type, principalId: id })}
          onClose={() => setIsPicking(false)}
        />
      )}
    </SheetScreen>
  );
}

function AccessRow({ entry, onPress }: { entry: AccessEntry; onPress?: () => void }): ReactNode {
  const { t } = useTranslation(['access', 'common']);
  const name = usePeople().getName(entry.principalId);
  return (
    <Row
      leading={<PrincipalIcon type={entry.principalType} name={name} />}
      title={name}
      subtitle={entry.source === 'direct' ? undefined : t(`sources.${entry.source}`, { name: entry.sourceName })}
      value={t(`common:levels.${entry.level}`)}
      onPress={onPress}
    />
  );
}

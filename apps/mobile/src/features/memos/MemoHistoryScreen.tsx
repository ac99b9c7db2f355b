import { routes, type AuditEvent } from '@project-documentation/domain';
import { describeAuditEvent } from '@project-documentation/translations/describe-audit-event';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServerPages } from '../../api/use-server-query';
import { useDates } from '../../i18n/use-dates';
import { useLanguage } from '../../i18n/use-language';
import type { ScreenProps } from '../../navigation/params';
import { Avatar, EmptyState, Header, joinDetails, QueryList, Row, Screen, Text } from '../../ui';
import { useProjectFolders } from '../folders/folder-hooks';
import { usePeople } from '../people/use-people';

export function MemoHistoryScreen({ route }: ScreenProps<'MemoHistory'>): ReactNode {
  const { t } = useTranslation(['history', 'memos']);
  const { memoId, projectId } = route.params;
  const { query, loadMore } = useServerPages({
    key: ['memoHistory', memoId],
    fetchPage: (client, cursor) =>
      client.request(routes.listMemoHistory, { params: { id: memoId }, query: { cursor } }),
  });
  return (
    <Screen>
      <Header title={t('title')} />
      <QueryList
        query={query}
        emptyState={<EmptyState icon="history" title={t('memos:notSent')} />}
        renderItem={(event) => <HistoryRow event={event} projectId={projectId} />}
        onEndReached={loadMore}
      />
    </Screen>
  );
}

function HistoryRow({ event, projectId }: { event: AuditEvent; projectId: string }): ReactNode {
  const language = useLanguage();
  const { formatTime } = useDates();
  const { getName, findName } = usePeople();
  const folders = useProjectFolders(projectId);
  const actorName = getName(event.actorId);
  const { title, changes } = describeAuditEvent(event, {
    language,
    getName: (id) => findName(id) ?? folders?.find((folder) => folder.id === id)?.path,
  });
  return (
    <Row
      leading={<Avatar name={actorName} />}
      title={title}
      subtitle={joinDetails([actorName, formatTime(event.createdAt)])}
    >
      {changes.length > 0 && (
        <Text variant="secondary" color="text" selectable>
          {changes.join('\n')}
        </Text>
      )}
    </Row>
  );
}

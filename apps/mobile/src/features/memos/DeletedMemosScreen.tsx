import { routes, type MemoSummary } from '@project-documentation/domain';
import { formatDate } from '@project-documentation/translations';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSendRequest } from '../../api/use-send-request';
import { useServerPages } from '../../api/use-server-query';
import { useLanguage } from '../../i18n/use-language';
import type { ScreenProps } from '../../navigation/params';
import { useCurrentUser } from '../../runtime/hooks';
import { EmptyState, Header, joinDetails, QueryList, Row, Screen, useDialogs } from '../../ui';
import { usePeople } from '../people/use-people';
import { KIND_ICONS } from './kind-icons';

export function DeletedMemosScreen({ route }: ScreenProps<'DeletedMemos'>): ReactNode {
  const { t } = useTranslation('projects');
  const { targetType, targetId } = route.params;
  const { query, loadMore } = useServerPages({
    key: ['deletedMemos', targetId],
    fetchPage: (client, cursor) =>
      client.request(targetType === 'project' ? routes.listProjectMemos : routes.listFolderMemos, {
        params: { id: targetId },
        query: { deleted: true, cursor },
      }),
  });
  return (
    <Screen>
      <Header title={t('deleted.title')} />
      <QueryList
        query={query}
        emptyState={<EmptyState icon="trash-2" title={t('deleted.empty')} message={t('deleted.emptyMessage')} />}
        renderItem={(memo) => <DeletedMemoRow memo={memo} />}
        onEndReached={loadMore}
      />
    </Screen>
  );
}

function DeletedMemoRow({ memo }: { memo: MemoSummary }): ReactNode {
  const { t } = useTranslation(['projects', 'common', 'admin']);
  const language = useLanguage();
  const { role } = useCurrentUser();
  const { getName } = usePeople();
  const sendRequest = useSendRequest();
  const { showMenu, showConfirmation, showSuccess } = useDialogs();
  const params = { id: memo.id };

  function confirmErasure(): void {
    showConfirmation({
      title: memo.title,
      message: t('admin:erasure.message'),
      confirmLabel: t('admin:erasure.erase'),
      isDestructive: true,
      onConfirm: () => sendRequest(routes.eraseMemo, { params }),
    });
  }

  function openMenu(): void {
    showMenu({
      title: memo.title,
      items: [
        {
          label: t('common:restore'),
          icon: 'rotate-ccw',
          onPress: () => sendRequest(routes.restoreMemo, { params }).then(() => showSuccess(t('deleted.restored'))),
        },
        role === 'admin' && {
          label: t('admin:erasure.erase'),
          icon: 'trash-2',
          isDestructive: true,
          onPress: confirmErasure,
        },
      ],
    });
  }

  return (
    <Row
      icon={KIND_ICONS[memo.kind]}
      title={memo.title}
      subtitle={joinDetails([getName(memo.createdBy), formatDate(memo.captureDate, language)])}
      onPress={openMenu}
    />
  );
}

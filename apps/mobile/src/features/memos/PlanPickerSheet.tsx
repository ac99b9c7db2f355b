import type { Memo } from '@project-documentation/domain';
import { useNavigation } from '@react-navigation/native';
import { and, eq, ne } from 'drizzle-orm';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { memos } from '../../database/schema';
import { useDatabaseQuery } from '../../runtime/use-database-query';
import { EmptyState, QueryList, Sheet } from '../../ui';
import { listCards } from './card-queries';
import { MemoCardRow } from './MemoCardRow';

/** The first step of pinning a memo: which of the project's plans it belongs on. */
export function PlanPickerSheet({
  memo: { id: memoId, projectId },
  onClose,
}: {
  memo: Memo;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation('memos');
  const navigation = useNavigation();
  const query = useDatabaseQuery({
    key: ['plans', projectId, memoId],
    topics: [`projectMemos:${projectId}`],
    query: (reader) =>
      listCards(reader, and(eq(memos.projectId, projectId), eq(memos.kind, 'pdf'), ne(memos.id, memoId))),
  });

  function selectPlan(planMemoId: string): void {
    onClose();
    navigation.navigate('PinPicker', { memoId, planMemoId });
  }

  return (
    <Sheet title={t('actions.pin')} isFullHeight onClose={onClose}>
      <QueryList
        query={query}
        emptyState={<EmptyState icon="file-text" title={t('noPlans')} message={t('noPlansMessage')} />}
        renderItem={(card) => <MemoCardRow card={card} onPress={selectPlan} />}
      />
    </Sheet>
  );
}

import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { updateMemo } from '../../outbox/memo-actions';
import { useAccount } from '../../runtime/runtime-context';
import { Button, Sheet, Stack, useDialogs } from '../../ui';
import { UnreachableNotice } from '../comments/UnreachableNotice';
import type { MemoContext } from '../memos/memo-context';
import { DefectFields, type DefectAssignment } from './DefectFields';

/** Makes a memo a defect, or changes its assignment. */
export function DefectSheet({ context, onClose }: { context: MemoContext; onClose: () => void }): ReactNode {
  const { t } = useTranslation(['defects', 'common']);
  const { memo } = context;
  const account = useAccount();
  const { runAction } = useDialogs();
  const [changes, setChanges] = useState<Partial<DefectAssignment>>({});
  const value = { assignee: null, dueDate: null, ...memo.defect, ...changes };
  return (
    <Sheet title={t(memo.defect ? 'defect' : 'markAsDefect')} onClose={onClose}>
      <Stack padding="lg" gap="lg">
        <DefectFields
          projectId={memo.projectId}
          value={value}
          onChange={(change) => setChanges({ ...changes, ...change })}
        />
        {value.assignee && value.assignee.type !== 'firm' && (
          <UnreachableNotice context={context} mentions={[value.assignee]} />
        )}
        <Button
          label={t('common:save')}
          onPress={() => runAction(() => updateMemo(account, memo.id, { defect: changes }).then(onClose))}
        />
      </Stack>
    </Sheet>
  );
}

import { Button, Group } from '@mantine/core';
import { hasLevel, listNextDefectStatuses, routes, type Defect } from '@project-documentation/domain';
import { UploadIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { useCompleteList } from '../../api/queries';
import { defectText } from '../../i18n/texts';
import { ActionButton } from '../../ui/buttons';
import { reportFailure } from '../../ui/feedback';
import { Section } from '../../ui/layout';
import { pickFiles } from '../../ui/pick-files';
import { importFiles } from '../import/import-actions';
import { listPickedEntries } from '../import/import-entries';
import { updateMemo } from '../memos/memo-actions';
import type { MemoContext } from '../memos/memo-context';
import { MemoRow } from '../memos/MemoRow';
import { DefectBadge } from './DefectBadge';
import { DefectFields } from './DefectFields';

export function DefectSection({ memo, defect, projectData, writeLevel }: MemoContext & { defect: Defect }): ReactNode {
  const repairMemos =
    useCompleteList(routes.listProjectMemos, { params: { id: memo.projectId }, query: { repairOfMemoId: memo.id } })
      .data ?? [];
  const canEdit = hasLevel(writeLevel, 'edit');

  async function addRepairPhotos(): Promise<void> {
    const files = await pickFiles({ accept: 'image/*', multiple: true });
    importFiles(projectData, projectData.findFolder(memo.folderId), listPickedEntries(files), {
      repairOfMemoId: memo.id,
    });
  }

  return (
    <Section isRuled title={defectText.defect} actions={<DefectBadge defect={defect} />}>
      <DefectFields
        projectId={memo.projectId}
        value={defect}
        isReadOnly={!canEdit}
        onChange={(changes) => reportFailure(updateMemo(memo.id, { defect: changes }))}
      />
      <Group gap={8}>
        {listNextDefectStatuses(defect.status, writeLevel).map((status) => (
          <ActionButton key={status} size="xs" action={() => updateMemo(memo.id, { defect: { status } })}>
            {defectText.statusActions[status]}
          </ActionButton>
        ))}
        {canEdit && (
          <Button
            size="xs"
            variant="subtle"
            px={6}
            leftSection={<UploadIcon size={14} />}
            onClick={() => reportFailure(addRepairPhotos())}
          >
            {defectText.repairPhotos}
          </Button>
        )}
      </Group>
      {repairMemos.map((repairMemo) => (
        <MemoRow key={repairMemo.id} memo={repairMemo} />
      ))}
    </Section>
  );
}

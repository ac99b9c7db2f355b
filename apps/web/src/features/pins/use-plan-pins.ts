import type { EditorHandle } from '@project-documentation/document-editor/view';
import { routes, type DefectStatus, type Memo, type MemoSummary } from '@project-documentation/domain';
import { useEffect, useState, type RefObject } from 'react';
import { useCompleteList } from '../../api/queries';
import { useUrlParameters } from '../../navigation/use-url-parameters';

export interface PlanPins {
  hasPins: boolean;
  /** The pinned memos that pass the status filter. */
  memos: MemoSummary[];
  status: DefectStatus | 'all';
  selectedId: string | null;
  setStatus: (status: DefectStatus | 'all') => void;
  selectPin: (memoId: string) => void;
}

/** Loads a plan's pins, and moves the editor to the one that the URL parameter `focus` names. */
export function usePlanPins(plan: Memo, editorRef: RefObject<EditorHandle | null>, isEditorOpen: boolean): PlanPins {
  const { parameters, setParameters } = useUrlParameters();
  const [status, setStatus] = useState<PlanPins['status']>('all');
  const pinnedMemos =
    useCompleteList(routes.listProjectMemos, { params: { id: plan.projectId }, query: { planMemoId: plan.id } }).data ??
    [];
  const point = pinnedMemos.find(({ id }) => id === parameters.focus)?.pin;

  useEffect(() => {
    if (point && isEditorOpen) editorRef.current?.runCommand({ type: 'focus-point', point });
  }, [editorRef, point, isEditorOpen]);

  return {
    hasPins: pinnedMemos.length > 0,
    memos: pinnedMemos.filter(({ defect }) => status === 'all' || defect?.status === status),
    status,
    selectedId: parameters.focus ?? null,
    setStatus,
    selectPin: (memoId) => setParameters({ focus: memoId }, { replace: true }),
  };
}

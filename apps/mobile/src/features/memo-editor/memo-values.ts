import {
  buildChecklistChanges,
  listFilledItems,
  normalizeTags,
  type CreateMemoInput,
  type Defect,
  type EditableItem,
  type UpdateMemoInput,
} from '@project-documentation/domain';
import type { DisplayedMemo } from '../../memos/displayed-memo';
import { getMemo } from '../../memos/get-memo';
import { createMemo, updateChecklist, updateMemo } from '../../outbox/memo-actions';
import type { AccountContext } from '../../runtime/account-context';

export interface MemoValues {
  /** Empty keeps the title that the memo has or gets by default. */
  title: string;
  description: string;
  tags: string[];
  checklistItems: EditableItem[] | null;
  defect: Pick<Defect, 'assignee' | 'dueDate'> | null;
}

export const EMPTY_VALUES: MemoValues = { title: '', description: '', tags: [], checklistItems: null, defect: null };

export function getMemoValues({ title, description, tags, kind, checklistItems, defect }: DisplayedMemo): MemoValues {
  return {
    title,
    description,
    tags,
    checklistItems: kind === 'checklist' || checklistItems.length > 0 ? listFilledItems(checklistItems) : null,
    defect: defect && { assignee: defect.assignee, dueDate: defect.dueDate },
  };
}

/** Returns the properties of `values` that differ from initialValues. */
function pickChanges<Values extends object>(initialValues: Values, values: Values): Partial<Values> {
  const keys = Object.keys(values) as (keyof Values)[];
  const changedKeys = keys.filter((key) => JSON.stringify(values[key]) !== JSON.stringify(initialValues[key]));
  return Object.fromEntries(changedKeys.map((key) => [key, values[key]])) as Partial<Values>;
}

export async function saveNewMemo(
  context: AccountContext,
  defaults: CreateMemoInput,
  values: MemoValues,
): Promise<void> {
  await createMemo(context, {
    ...defaults,
    title: values.title.trim() || defaults.title,
    description: values.description,
    tags: values.tags,
    checklistItems: values.checklistItems ? listFilledItems(values.checklistItems) : undefined,
    defect: values.defect ?? undefined,
  });
}

/** Saves only what the user changed since initialValues, so that a colleague's changes in between survive. */
export async function saveMemoChanges(
  context: AccountContext,
  memoId: string,
  initialValues: MemoValues,
  values: MemoValues,
): Promise<void> {
  const { title, description, tags, checklistItems, defect } = pickChanges(initialValues, values);
  const currentTags = (await getMemo(context.database, memoId))?.tags ?? [];
  const otherTags = currentTags.filter((tag) => !initialValues.tags.includes(tag));
  const fields: UpdateMemoInput = {
    title: title?.trim() || undefined,
    description,
    tags: tags && normalizeTags([...otherTags, ...tags]),
    defect: defect && initialValues.defect ? pickChanges(initialValues.defect, defect) : undefined,
  };
  if (Object.values(fields).some((value) => value !== undefined)) await updateMemo(context, memoId, fields);

  const checklistChanges = checklistItems && buildChecklistChanges(initialValues.checklistItems ?? [], checklistItems);
  if (checklistChanges) await updateChecklist(context, memoId, checklistChanges);
}

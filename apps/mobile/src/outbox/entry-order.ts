import type { Change } from './changes';
import { groupByTarget, type EntryWithJob } from './outbox-queries';

/** The memos that must exist on the server before it accepts the change. */
function listReferencedMemoIds(change: Change): unknown[] {
  if (change.type !== 'createMemo' && change.type !== 'updateMemo') return [];
  return [change.fields.pin?.planMemoId, change.fields.repairOfMemoId];
}

/** The values of a form's answers. Those of a photo field are memos whose files the rendered form needs. */
function listAnswerValues(change: Change): unknown[] {
  if (change.type !== 'createEdit') return [];
  return change.operations.flatMap((operation): unknown => (operation.type === 'formAnswer' ? operation.value : []));
}

/**
 * Returns the entries that can be sent now, by target. A target's entries go in order. Only text changes pass an
 * unfinished upload, so that a photo has its title when a background transfer makes it visible.
 */
export function listSendableEntries(pendingEntries: EntryWithJob[]): Map<string, EntryWithJob[]> {
  const sendableEntries: EntryWithJob[] = [];
  // Each set holds the targets of earlier entries only, so two entries never wait for each other.
  const uncreatedIds = new Set<unknown>();
  const uploadingIds = new Set<unknown>();
  const blockedIds = new Set<string>();

  for (const entry of pendingEntries) {
    const { targetId, change, job } = entry;
    const mustWait =
      (uploadingIds.has(targetId) && (change.type === 'createEdit' || change.type === 'deleteMemo')) ||
      listReferencedMemoIds(change).some((id) => uncreatedIds.has(id)) ||
      listAnswerValues(change).some((value) => uploadingIds.has(value));

    if (job && job.state !== 'done') uploadingIds.add(targetId);
    else if (mustWait) blockedIds.add(targetId);
    else if (!blockedIds.has(targetId)) sendableEntries.push(entry);

    if (change.type === 'createMemo') uncreatedIds.add(targetId);
  }
  return groupByTarget(sendableEntries);
}

/** An upload starts once the server has its memo and every version before it. */
export function listStartableUploadIds(pendingEntries: EntryWithJob[]): Set<string> {
  const startableIds = new Set<string>();
  const blockedIds = new Set<string>();
  for (const { id, targetId, change } of pendingEntries) {
    if (change.type === 'uploadFile' && !blockedIds.has(targetId)) startableIds.add(id);
    if (['createMemo', 'createEdit', 'uploadFile'].includes(change.type)) blockedIds.add(targetId);
  }
  return startableIds;
}

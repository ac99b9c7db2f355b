import type { EditOperation } from '@project-documentation/domain';
import type { Change } from './changes';
import { groupByTarget, type EntryWithJob } from './outbox-queries';

/** The text values of list answers. Those of a photo field are memo ids. */
function listAnswerValues(operations: EditOperation[]): string[] {
  return operations
    .flatMap((operation): unknown[] => (operation.type === 'formAnswer' ? [operation.value].flat() : []))
    .filter((value) => typeof value === 'string');
}

/** Whether the server would refuse `change` until it has `earlierEntry`, which belongs to another memo. */
function refersToEntry(change: Change, earlierEntry: EntryWithJob): boolean {
  const { targetId, change: earlierChange } = earlierEntry;
  if (change.type === 'createEdit') return listAnswerValues(change.operations).includes(targetId);
  if (change.type !== 'createMemo' && change.type !== 'updateMemo') return false;
  const { pin, repairOfMemoId } = change.fields;
  return earlierChange.type === 'createMemo' && (pin?.planMemoId === targetId || repairOfMemoId === targetId);
}

/**
 * Returns the entries that can be sent now, by target. A target's entries go in order. Only text changes pass an
 * unfinished upload, so that a photo has its title when a background transfer makes it visible.
 */
export function listSendableEntries(pendingEntries: EntryWithJob[]): Map<string, EntryWithJob[]> {
  const sendableEntries: EntryWithJob[] = [];
  const creatingEntries: EntryWithJob[] = [];
  const uploadingTargetIds = new Set<string>();
  const blockedTargetIds = new Set<string>();

  for (const entry of pendingEntries) {
    const { targetId, change, job } = entry;
    const waitsForUpload =
      uploadingTargetIds.has(targetId) && (change.type === 'createEdit' || change.type === 'deleteMemo');
    const waitsForOtherMemo = creatingEntries.some(
      (other) => other.targetId !== targetId && refersToEntry(change, other),
    );

    if (job && job.state !== 'done') uploadingTargetIds.add(targetId);
    else if (waitsForUpload || waitsForOtherMemo) blockedTargetIds.add(targetId);
    else if (!blockedTargetIds.has(targetId)) sendableEntries.push(entry);

    if (change.type === 'createMemo' || change.type === 'uploadFile') creatingEntries.push(entry);
  }
  return groupByTarget(sendableEntries);
}

/** An upload starts once the server has its memo and every version before it. */
export function listStartableUploadIds(pendingEntries: EntryWithJob[]): Set<string> {
  const startableIds = new Set<string>();
  const blockedTargetIds = new Set<string>();
  for (const { id, targetId, change } of pendingEntries) {
    if (change.type === 'uploadFile' && !blockedTargetIds.has(targetId)) startableIds.add(id);
    if (['createMemo', 'createEdit', 'uploadFile'].includes(change.type)) blockedTargetIds.add(targetId);
  }
  return startableIds;
}

import { and, desc, eq, inArray, isNotNull, ne } from 'drizzle-orm';
import { isOneOf } from '../../database/batch-statements';
import type { Reader } from '../../database/database';
import { memos, outbox } from '../../database/schema';
import type { ChangeSubject } from '../../outbox/changes';
import { groupByTarget, listEntries, type EntryWithJob } from '../../outbox/outbox-queries';
import { isUploadEntry, type UploadEntry } from '../../uploads/upload-jobs';

const RECENT_ENTRY_COUNT = 60;

export const UPLOAD_SECTIONS = ['attention', 'waiting', 'sent'] as const;
export type UploadSection = (typeof UPLOAD_SECTIONS)[number];

/** The entries of one memo that are in the same state. */
export interface UploadItem extends ChangeSubject {
  memoId: string;
  state: EntryWithJob['state'];
  section: UploadSection;
  entries: EntryWithJob[];
  /** The upload that is next or in progress. */
  upload: UploadEntry | undefined;
}

function buildItems(allEntries: EntryWithJob[], state: UploadItem['state']): UploadItem[] {
  const entriesByMemoId = groupByTarget(allEntries.filter((entry) => entry.state === state));
  return [...entriesByMemoId].flatMap(([memoId, entries]) => {
    const subject = entries.at(-1)?.subject;
    const upload = entries.find(isUploadEntry);
    const needsAttention = state === 'rejected' || upload?.job.state === 'failed';
    const section = state === 'accepted' ? 'sent' : needsAttention ? 'attention' : 'waiting';
    const titles = entries.flatMap(({ change }) => (change.type === 'updateMemo' ? (change.fields.title ?? []) : []));
    return subject
      ? { ...subject, title: titles.at(-1) ?? subject.title, memoId, state, section, entries, upload }
      : [];
  });
}

export async function listUploadItems(reader: Reader): Promise<UploadItem[]> {
  const isListed = isNotNull(outbox.subject);
  const unsentEntries = await listEntries(reader, and(isListed, ne(outbox.state, 'accepted')));
  const recentIds = reader
    .select({ id: outbox.id })
    .from(outbox)
    .where(and(isListed, eq(outbox.state, 'accepted')))
    .orderBy(desc(outbox.sequence))
    .limit(RECENT_ENTRY_COUNT);
  const sentItems = buildItems(await listEntries(reader, inArray(outbox.id, recentIds)), 'accepted').reverse();

  // A sent memo is listed only while it is on the device, and not beside its unsent changes.
  const displayedRows = await reader
    .select({ id: memos.id })
    .from(memos)
    .where(
      isOneOf(
        memos.id,
        sentItems.map(({ memoId }) => memoId),
      ),
    );
  const listedIds = new Set(displayedRows.map(({ id }) => id));
  for (const { targetId } of unsentEntries) listedIds.delete(targetId);
  return [
    ...buildItems(unsentEntries, 'rejected'),
    ...buildItems(unsentEntries, 'pending'),
    ...sentItems.filter(({ memoId }) => listedIds.has(memoId)),
  ];
}

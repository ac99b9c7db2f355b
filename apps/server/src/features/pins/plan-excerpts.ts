import { getKindForMimeType, type Memo } from '@project-documentation/domain';
import { requireRow } from '../../errors';
import type { FileResponse } from '../../http/send-file';
import type { RequestContext } from '../../request-context';
import { getMemo } from '../memos/get-memo';
import type { Marker } from './render-plan-excerpts';

/** Returns an excerpt of the plan's current version for each of the memos that is pinned to it, by memo id. */
export async function createPlanExcerpts(
  { storage, taskPool, user }: RequestContext,
  plan: Memo,
  memos: Memo[],
): Promise<Map<string, Uint8Array>> {
  const markers = memos.flatMap(({ id, pin, defect }): Marker[] =>
    pin?.planMemoId === plan.id ? [{ ...pin, memoId: id, status: defect?.status ?? 'memo' }] : [],
  );
  const version = plan.versions.at(-1);
  const kind = version && getKindForMimeType(version.mimeType);
  if (
    markers.length === 0 ||
    !version ||
    version.previewState === 'unavailable' ||
    (kind !== 'pdf' && kind !== 'photo')
  )
    return new Map();
  return storage.useLocalPath(version.fileKey, (file) =>
    taskPool.runTask('renderPlanExcerpts', { file, isPdf: kind === 'pdf', markers }, { companyId: user.companyId }),
  );
}

export async function getPlanExcerpt(context: RequestContext, memoId: string): Promise<FileResponse> {
  const memo = await getMemo(context, memoId);
  const plan = await getMemo(context, requireRow(memo.pin ?? undefined, `the pin of memo ${memoId}`).planMemoId);
  const excerpt = requireRow((await createPlanExcerpts(context, plan, [memo])).get(memoId), 'the pinned page');
  return { content: Buffer.from(excerpt), mimeType: 'image/jpeg', fileName: 'plan-excerpt.jpg' };
}

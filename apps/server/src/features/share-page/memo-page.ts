import { getKindForMimeType, type ChecklistItem, type Language, type MemoVersion } from '@project-documentation/domain';
import { formatDate } from '@project-documentation/translations';
import { documentTranslations } from '@project-documentation/translations/generated-documents';
import { and, asc, desc, eq, gt, lt, not, sql } from 'drizzle-orm';
import type { Database } from '../../database/database';
import { memos, type MemoRow } from '../../database/schema';
import { html, type Html, type HtmlValue } from '../../html/html';
import { listChecklistItems } from '../memos/select-memos';
import { findVersion } from '../versions/version-rows';
import { getSharedMemo, type Share } from './load-share';
import { renderIcon, renderSharePage, type IconName } from './share-layout';

async function findAdjacentMemoId(
  database: Database,
  memo: MemoRow,
  direction: 'newer' | 'older',
): Promise<string | undefined> {
  const [compareValues, orderColumn] = direction === 'newer' ? [gt, asc] : [lt, desc];
  const isBeyondMemo = compareValues(sql`(${memos.createdAt}, ${memos.id})`, sql`(${memo.createdAt}, ${memo.id})`);
  const [row] = await database
    .select({ id: memos.id })
    .from(memos)
    .where(and(eq(memos.folderId, memo.folderId), not(memos.deleted), not(memos.awaitingUpload), isBeyondMemo))
    .orderBy(orderColumn(memos.createdAt), orderColumn(memos.id))
    .limit(1);
  return row?.id;
}

function renderMedia(memoUrl: string, title: string, { mimeType, previewState }: MemoVersion): HtmlValue {
  const kind = getKindForMimeType(mimeType);
  if (kind === 'video')
    return html`<video
      class="media"
      src="${memoUrl}/file"
      poster="${memoUrl}/preview"
      controls
      playsinline
      preload="none"
    ></video>`;
  if (kind === 'audio') return html`<audio src="${memoUrl}/file" controls preload="none"></audio>`;
  return (
    previewState === 'ready' &&
    html`<a href="${memoUrl}/file"><img class="media" src="${memoUrl}/preview" alt="${title}" /></a>`
  );
}

function renderChecklistItem({ text, done }: ChecklistItem, language: Language): Html {
  const { labels } = documentTranslations[language];
  return html`<div>
    ${renderIcon(done ? 'SquareCheck' : 'Square')}<span>${text}</span
    ><span class="muted">${done ? labels.done : labels.open}</span>
  </div>`;
}

/** Without a URL the button stays as a disabled one, so that the other keeps its position from page to page. */
function renderStepButton(url: string | undefined, label: string, icon: IconName): Html {
  return url
    ? html`<a class="button step" href="${url}" aria-label="${label}" title="${label}">${renderIcon(icon)}</a>`
    : html`<span class="button step">${renderIcon(icon)}</span>`;
}

export async function renderMemoPage(share: Share, language: Language, memoId: string): Promise<string> {
  const { database } = share.context;
  const texts = documentTranslations[language].share;
  const memo = await getSharedMemo(share, memoId);
  const [version, checklistItems, newerId, olderId] = await Promise.all([
    memo.currentVersionId ? findVersion(database, memo.currentVersionId) : undefined,
    listChecklistItems(database, memoId),
    findAdjacentMemoId(database, memo, 'newer'),
    findAdjacentMemoId(database, memo, 'older'),
  ]);

  const getMemoUrl = (id: string): string => `${share.basePath}/memos/${id}`;
  const memoUrl = getMemoUrl(memoId);
  const content = html`${version && renderMedia(memoUrl, memo.title, version)}
    <div class="bar">
      <div>
        <h1>${memo.title}</h1>
        <p class="muted">${formatDate(memo.captureDate, language, 'long')}</p>
      </div>
      ${version?.mimeType === 'application/pdf' && html`<a class="button" href="${memoUrl}/file">${texts.open}</a>`}
      ${version && html`<a class="button primary" href="${memoUrl}/download">${renderIcon('Download')}${texts.download}</a>`}
    </div>
    ${memo.description && html`<p class="text">${memo.description}</p>`}
    ${checklistItems.length > 0 && html`<div class="rows">${checklistItems.map((item) => renderChecklistItem(item, language))}</div>`}`;
  const stepButtons = (newerId || olderId) && [
    renderStepButton(newerId && getMemoUrl(newerId), texts.previous, 'ChevronLeft'),
    renderStepButton(olderId && getMemoUrl(olderId), texts.next, 'ChevronRight'),
  ];
  return renderSharePage(share, language, { title: memo.title, parentPathIds: memo.pathIds, stepButtons, content });
}

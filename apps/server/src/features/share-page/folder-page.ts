import { splitFileName, type Language, type MemoKind, type MemoSummary } from '@project-documentation/domain';
import { formatDate, formatFileSize, formatMessage, formatNumber } from '@project-documentation/translations';
import { commonTranslations } from '@project-documentation/translations/common';
import { documentTranslations } from '@project-documentation/translations/generated-documents';
import { parseJsonText } from '../../database/json-text';
import type { FolderRow } from '../../database/schema';
import { html, type Html } from '../../html/html';
import { listChildFolders } from '../folders/folder-rows';
import { listFolderMemos } from '../memos/list-memos';
import { getChildContents, type FolderContents } from './folder-contents';
import type { Share } from './load-share';
import { renderIcon, renderSharePage, type IconName } from './share-layout';

const PAGE_SIZE = 120;
const ICON_BY_KIND: Partial<Record<MemoKind, IconName>> = {
  note: 'StickyNote',
  checklist: 'ListChecks',
  audio: 'Mic',
  video: 'Play',
};

const isInGallery = ({ kind, currentVersion }: MemoSummary): boolean =>
  (kind === 'photo' || kind === 'video') && currentVersion?.previewState === 'ready';

function renderSection(title: string, className: string, items: Html[]): Html | false {
  return (
    items.length > 0 &&
    html`<h2>${title}</h2>
      <div class="${className}">${items}</div>`
  );
}

function renderThumbnail({ basePath }: Share, memoId: string): Html {
  return html`<img src="${basePath}/memos/${memoId}/thumbnail" alt="" loading="lazy" />`;
}

/** An empty folder is no link, because a template creates many of them. */
function renderFolderRow(share: Share, language: Language, { id, name }: FolderRow, contents?: FolderContents): Html {
  const texts = documentTranslations[language].share;
  if (!contents)
    return html`<div class="empty-folder">${renderIcon('Folder')}<span>${name}</span>${texts.emptyFolder}</div>`;
  const { memoCount, coverMemoId } = contents;
  const details = formatMessage(memoCount === 1 ? texts.entryCount_one : texts.entryCount_other, {
    count: formatNumber(memoCount, language),
  });
  return html`<a href="${share.basePath}/folders/${id}">
    ${coverMemoId ? renderThumbnail(share, coverMemoId) : renderIcon('Folder')}
    <span>${name}<small>${details}</small></span>
    ${renderIcon('ChevronRight')}
  </a>`;
}

function renderTile(share: Share, language: Language, { id, kind, title, captureDate }: MemoSummary): Html {
  return html`<a href="${share.basePath}/memos/${id}">
    ${renderThumbnail(share, id)}${kind === 'video' && renderIcon('Play')} ${title}<small
      >${formatDate(captureDate, language)}</small
    >
  </a>`;
}

function renderMemoRow(share: Share, language: Language, memo: MemoSummary): Html {
  const { id, kind, title, captureDate, currentVersion: version } = memo;
  const extension = kind === 'file' && version && splitFileName(version.fileName).extension.toUpperCase();
  const details = [
    extension || commonTranslations[language].kinds[kind],
    formatDate(captureDate, language),
    version && formatFileSize(version.sizeBytes, language),
  ];
  return html`<a href="${share.basePath}/memos/${id}">
    ${version?.previewState === 'ready' ? renderThumbnail(share, id) : renderIcon(ICON_BY_KIND[kind] ?? 'FileText')}
    <span>${title}<small>${details.filter(Boolean).join(' · ')}</small></span>
  </a>`;
}

/** A null folder is the top level of a shared project. */
export async function renderFolderPage(
  share: Share,
  language: Language,
  folder: FolderRow | null,
  cursor?: string,
): Promise<string> {
  const texts = documentTranslations[language].share;
  const children = await listChildFolders(share.context.database, share.projectId, folder?.id ?? null);
  const page = folder && (await listFolderMemos(share.context, folder.id, { cursor, limit: PAGE_SIZE }));
  const memos = page?.items.texts.map(parseJsonText).filter((memo) => !memo.awaitingUpload) ?? [];

  const title = folder?.name ?? share.title;
  const contentsById =
    children.length > 0 ? await getChildContents(share.context.database, share.projectId, folder) : null;
  const folderRows = children.map((child) => renderFolderRow(share, language, child, contentsById?.get(child.id)));
  const content = html`<h1>${title}</h1>
    ${renderSection(texts.folders, 'rows illustrated', folderRows)}
    ${renderSection(
      texts.photos,
      'gallery',
      memos.filter(isInGallery).map((memo) => renderTile(share, language, memo)),
    )}
    ${renderSection(
      texts.documents,
      'rows illustrated',
      memos.filter((memo) => !isInGallery(memo)).map((memo) => renderMemoRow(share, language, memo)),
    )}
    ${children.length + memos.length === 0 && html`<p class="muted">${texts.empty}</p>`}
    ${page?.nextCursor && html`<p class="actions"><a class="button" href="?cursor=${page.nextCursor}">${texts.showMore}</a></p>`}`;
  return renderSharePage(share, language, {
    title,
    content,
    parentPathIds: folder?.id === share.rootFolder?.id ? undefined : folder?.pathIds.slice(0, -1),
  });
}

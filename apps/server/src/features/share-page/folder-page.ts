import type { Language, MemoKind, MemoSummary } from '@project-documentation/domain';
import { formatDate } from '@project-documentation/translations';
import { commonTranslations } from '@project-documentation/translations/common';
import { documentTranslations } from '@project-documentation/translations/generated-documents';
import { parseJsonText } from '../../database/json-text';
import type { FolderRow } from '../../database/schema';
import { html, type Html } from '../../html/html';
import { listChildFolders } from '../folders/folder-rows';
import { listFolderMemos } from '../memos/list-memos';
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

function renderTile({ basePath }: Share, language: Language, { id, kind, title, captureDate }: MemoSummary): Html {
  return html`<a href="${basePath}/memos/${id}">
    <img src="${basePath}/memos/${id}/thumbnail" alt="" loading="lazy" />${kind === 'video' && renderIcon('Play')}
    ${title}<small>${formatDate(captureDate, language)}</small>
  </a>`;
}

function renderRow({ basePath }: Share, language: Language, { id, kind, title, captureDate }: MemoSummary): Html {
  const details = `${commonTranslations[language].kinds[kind]} · ${formatDate(captureDate, language)}`;
  return html`<a href="${basePath}/memos/${id}"
    >${renderIcon(ICON_BY_KIND[kind] ?? 'FileText')}<span>${title}<small>${details}</small></span></a
  >`;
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
  const folderRows = children.map(
    ({ id, name }) => html`<a href="${share.basePath}/folders/${id}">${renderIcon('Folder')}<span>${name}</span></a>`,
  );
  const content = html`<h1>${title}</h1>
    ${renderSection(texts.folders, 'rows', folderRows)}
    ${renderSection(
      texts.photos,
      'gallery',
      memos.filter(isInGallery).map((memo) => renderTile(share, language, memo)),
    )}
    ${renderSection(
      texts.documents,
      'rows',
      memos.filter((memo) => !isInGallery(memo)).map((memo) => renderRow(share, language, memo)),
    )}
    ${children.length + memos.length === 0 && html`<p class="muted">${texts.empty}</p>`}
    ${page?.nextCursor && html`<p class="actions"><a class="button" href="?cursor=${page.nextCursor}">${texts.showMore}</a></p>`}`;
  return renderSharePage(share, language, {
    title,
    content,
    parentPathIds: folder?.id === share.rootFolder?.id ? undefined : folder?.pathIds.slice(0, -1),
  });
}

import { getKindForMimeType } from '@project-documentation/domain';
import { documentTranslations } from '@project-documentation/translations/generated-documents';
import { html, type Html } from '../../html/html';
import { renderPage } from '../../html/page';
import { describeCaptureTime, listChecklistLines, listCommentLines } from '../printing/memo-texts';
import { describeDefect } from './describe-defect';
import type { ExportedFolder, ExportedMemo } from './plan-export';
import type { ExportOverview } from './render-overview';

const BROWSER_IMAGE_TYPES = ['image/jpeg', 'image/png', 'image/webp', 'image/gif', 'image/avif'];

const toRelativeUrl = (path: string): string => path.split('/').map(encodeURIComponent).join('/');

function renderMedia({ memo, files: [file] }: ExportedMemo): Html | undefined {
  if (!file) return undefined;
  const url = toRelativeUrl(file.path);
  if (BROWSER_IMAGE_TYPES.includes(file.version.mimeType))
    return html`<a href="${url}"><img src="${url}" alt="${memo.title}" loading="lazy" /></a>`;
  return getKindForMimeType(file.version.mimeType) === 'video'
    ? html`<video src="${url}" controls preload="none"></video>`
    : undefined;
}

function renderMemo(overview: ExportOverview, exportedMemo: ExportedMemo): Html {
  const { memo, files } = exportedMemo;
  const { labels } = documentTranslations[overview.language];
  const details = [
    memo.deleted && labels.deleted,
    describeCaptureTime(memo, overview),
    overview.namesById.get(memo.createdBy),
    memo.tags.join(', '),
    files[0]?.version.signed && labels.signatureKind,
  ];
  const checklistLines = listChecklistLines(memo, overview);
  return html`<article class="entry">
    ${renderMedia(exportedMemo)}
    <div>
      <h3>${memo.title}</h3>
      <p class="muted">${details.filter(Boolean).join(' · ')}</p>
      ${memo.defect && html`<p>${describeDefect(memo.defect, overview)}</p>`}
      ${memo.description && html`<p class="text">${memo.description}</p>`}
      ${
        checklistLines.length > 0 &&
        html`<ul>
          ${checklistLines.map((line) => html`<li>${line}</li>`)}
        </ul>`
      }
      ${listCommentLines(memo, overview).map((line) => html`<blockquote class="text">${line}</blockquote>`)}
      ${files.map(({ path, version }) => html`<p><a href="${toRelativeUrl(path)}">${version.fileName} (${labels.version} ${version.number})</a></p>`)}
    </div>
  </article>`;
}

function renderFolder(overview: ExportOverview, folder: ExportedFolder, index: number): Html {
  return html`<section id="folder-${index}">
    <h2>${folder.names.join(' / ')}</h2>
    ${folder.memos.map((memo) => renderMemo(overview, memo))}
  </section>`;
}

/** A page without scripts that links to the files beside it, so that it works offline and in any future browser. */
export function renderIndexPage(overview: ExportOverview): string {
  const { title, companyName, language } = overview;
  const folders = overview.folders.filter(({ memos }) => memos.length > 0);
  const links = folders.map(
    ({ names, memos }, index) =>
      html`<a href="#folder-${index}"><span>${names.join(' / ')}</span><span class="muted">${memos.length}</span></a>`,
  );
  const content = html`<h1>${title}</h1>
    <nav class="rows" aria-label="${documentTranslations[language].labels.contents}">${links}</nav>
    ${folders.map((folder, index) => renderFolder(overview, folder, index))}`;
  return renderPage({ language, title, header: html`<strong>${companyName}</strong>`, content });
}

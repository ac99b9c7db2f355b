import { getLocalDate, type ErrorCode, type Language } from '@project-documentation/domain';
import { describeErrorCode, formatDate, formatMessage } from '@project-documentation/translations';
import { documentTranslations } from '@project-documentation/translations/generated-documents';
import {
  ChevronLeft,
  ChevronRight,
  Download,
  FileText,
  Folder,
  ListChecks,
  Mic,
  Play,
  Square,
  SquareCheck,
  StickyNote,
} from 'lucide-static';
import { isAnyOf } from '../../database/queries';
import { folders } from '../../database/schema';
import { html, Html, type HtmlValue } from '../../html/html';
import { renderPage } from '../../html/page';
import type { Share } from './load-share';

const ICONS = {
  ChevronLeft,
  ChevronRight,
  Download,
  FileText,
  Folder,
  ListChecks,
  Mic,
  Play,
  Square,
  SquareCheck,
  StickyNote,
};

export type IconName = keyof typeof ICONS;

export const renderIcon = (name: IconName): Html => new Html(ICONS[name].replace('<svg', '<svg aria-hidden="true"'));

/** Links from the top of the share down to the last of pathIds. Folders above the shared one are left out. */
async function renderPath(
  { context, rootFolder, basePath, title }: Share,
  pathIds: string[],
  language: Language,
): Promise<Html> {
  const sharedIds = rootFolder ? pathIds.slice(pathIds.indexOf(rootFolder.id) + 1) : pathIds;
  const rows = await context.database.select().from(folders).where(isAnyOf(folders.id, sharedIds));
  const links = rows
    .sort((left, right) => left.pathIds.length - right.pathIds.length)
    .map(({ id, name }) => html`<span aria-hidden="true">/</span><a href="${basePath}/folders/${id}">${name}</a>`);
  return html`<nav class="path" aria-label="${documentTranslations[language].share.path}">
    <a href="${basePath}">${title}</a>${links}
  </nav>`;
}

/** parentPathIds is omitted for the top page of the share. */
export async function renderSharePage(
  share: Share,
  language: Language,
  page: { title: string; parentPathIds?: string[]; stepButtons?: HtmlValue; content: Html },
): Promise<string> {
  const { company, basePath, expiresAt } = share;
  const date = expiresAt && formatDate(getLocalDate(expiresAt, company.timeZone), language, 'long');
  const path = page.parentPathIds && (await renderPath(share, page.parentPathIds, language));
  return renderPage({
    language,
    title: `${page.title} · ${company.name}`,
    header: html`${company.logoId && html`<img src="${basePath}/logo" alt="" />`}<strong>${company.name}</strong>`,
    content: html`${path && html`<div class="bar">${path}${page.stepButtons}</div>`}${page.content}`,
    footer: date && formatMessage(documentTranslations[language].share.validUntil, { date }),
  });
}

export function renderErrorPage(code: ErrorCode, language: Language): string {
  const texts = documentTranslations[language].share;
  const title = code === 'not_found' ? texts.notFound : describeErrorCode(code, language);
  const isLinkProblem = ['share_link_expired', 'share_link_revoked', 'not_found'].includes(code);
  return renderPage({
    language,
    title,
    content: html`<div class="notice">
      <h1>${title}</h1>
      ${isLinkProblem && html`<p class="muted">${texts.askForLink}</p>`}
    </div>`,
  });
}

import { commonTranslations } from '@project-documentation/translations/common';
import { documentTranslations } from '@project-documentation/translations/generated-documents';
import { listChecklistLines, listCommentLines, type TextSettings } from '../printing/memo-texts';
import { renderSpreadsheet, type Spreadsheet } from '../printing/render-spreadsheet';
import { describeDefect } from './describe-defect';
import type { ExportedFolder } from './plan-export';
import { renderIndexPage } from './render-index-page';

export interface ExportOverview extends TextSettings {
  title: string;
  companyName: string;
  folders: ExportedFolder[];
}

function buildMemoTable(overview: ExportOverview): Spreadsheet {
  const { language, namesById, folders } = overview;
  const { labels } = documentTranslations[language];
  const widthsByLabel = {
    folder: 28,
    title: 36,
    kind: 12,
    date: 12,
    author: 20,
    tags: 22,
    description: 50,
    checklist: 40,
    comments: 50,
    latitude: 12,
    longitude: 12,
    file: 44,
    defect: 44,
  };
  return {
    columns: Object.entries(widthsByLabel).map(([label, width]) => ({
      title: labels[label as keyof typeof widthsByLabel],
      width,
    })),
    rows: folders.flatMap((folder) =>
      folder.memos.map(({ memo, files, textPath }) => [
        folder.names.join(' / '),
        memo.deleted ? `${memo.title} (${labels.deleted})` : memo.title,
        commonTranslations[language].kinds[memo.kind],
        { date: memo.captureDate },
        namesById.get(memo.createdBy),
        memo.tags.join(', '),
        memo.description,
        listChecklistLines(memo, overview).join('\n'),
        listCommentLines(memo, overview).join('\n'),
        memo.lat,
        memo.lng,
        files[0]?.path ?? textPath,
        memo.defect && describeDefect(memo.defect, overview),
      ]),
    ),
  };
}

export async function renderExportOverview(
  overview: ExportOverview,
): Promise<{ indexPage: Uint8Array; memoTable: Uint8Array }> {
  return {
    indexPage: Buffer.from(renderIndexPage(overview)),
    memoTable: await renderSpreadsheet(buildMemoTable(overview)),
  };
}

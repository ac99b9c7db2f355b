import type { Language, Memo } from '@project-documentation/domain';
import { formatCaptureTime, formatDateTime } from '@project-documentation/translations';
import { documentTranslations } from '@project-documentation/translations/generated-documents';

export interface TextSettings {
  language: Language;
  timeZone: string;
  namesById: Map<string, string>;
}

export function describeCaptureTime(memo: Memo, { language, timeZone }: Omit<TextSettings, 'namesById'>): string {
  const capturedAt = memo.versions[0]?.capturedAt;
  return capturedAt ? formatCaptureTime(capturedAt, language) : formatDateTime(memo.createdAt, language, timeZone);
}

export function listChecklistLines(memo: Memo, { language, timeZone, namesById }: TextSettings): string[] {
  const { labels } = documentTranslations[language];
  return memo.checklistItems.map(({ text, doneBy, doneAt }) =>
    doneBy && doneAt
      ? `${text} (${labels.done}: ${namesById.get(doneBy)}, ${formatDateTime(doneAt, language, timeZone)})`
      : `${text} (${labels.open})`,
  );
}

export function listCommentLines(memo: Memo, { language, timeZone, namesById }: TextSettings): string[] {
  return memo.comments.map(
    ({ authorId, createdAt, body }) =>
      `${namesById.get(authorId)}, ${formatDateTime(createdAt, language, timeZone)}: ${body}`,
  );
}

import type { Defect } from '@project-documentation/domain';
import { formatDate, formatMessage } from '@project-documentation/translations';
import { defectTranslations } from '@project-documentation/translations/defects';
import type { TextSettings } from '../printing/memo-texts';

/** The number, status, assignee and due date in one line. */
export function describeDefect(
  { number, status, assignee, dueDate }: Defect,
  { language, namesById }: TextSettings,
): string {
  const texts = defectTranslations[language];
  const parts = [
    formatMessage(texts.numbered, { number: number ?? '' }),
    texts.statuses[status],
    assignee && (assignee.type === 'firm' ? assignee.name : namesById.get(assignee.id)),
    dueDate && formatMessage(texts.due, { date: formatDate(dueDate, language) }),
  ];
  return parts.filter(Boolean).join(' · ');
}

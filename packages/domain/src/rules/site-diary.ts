import { LIMITS } from '../limits';
import type { Language, User } from '../schemas/accounts';
import type { FormAnswers, FormField, FormTemplate } from '../schemas/forms';
import type { Memo } from '../schemas/memos';
import type { Folder } from '../schemas/projects';
import { hasLevel, listAdditionalReaderIds, type ProjectAudience } from './access-levels';
import { getFormAnswers, listVersionOperations } from './document-state';
import { isEmptyAnswer, isValidAnswer } from './form-answers';
import { getLocalDate } from './local-date';
import { removeInvalidCharacters } from './text';

/** The templates that can start a new form: the company's own, and the built-in ones in the user's language. */
export function listUsableFormTemplates(templates: FormTemplate[], language: Language): FormTemplate[] {
  return templates.filter((template) => !template.deleted && (template.language ?? language) === language);
}

export function findSiteDiaryTemplate(templates: FormTemplate[], language: Language): FormTemplate | undefined {
  const candidates = templates.filter((template) => template.isSiteDiary && !template.deleted);
  return candidates.find((template) => template.language === language) ?? candidates[0];
}

/** Whether every reader of the report's folder can also read the memo. A draft uses other memos only on request. */
export function isSharedWithFolder(
  memo: Pick<Memo, 'folderId'>,
  reportFolderId: string,
  access: { audience: ProjectAudience; folders: Pick<Folder, 'id' | 'pathIds'>[] },
): boolean {
  const getPathIds = (folderId: string): string[] => access.folders.find(({ id }) => id === folderId)?.pathIds ?? [];
  return listAdditionalReaderIds(access.audience, getPathIds(memo.folderId), getPathIds(reportFolderId)).length === 0;
}

/** The folder of the previous report, or one named like a site diary, or else the first that the user can add to. */
export function suggestDiaryFolder(
  folders: Folder[],
  previousReport: Pick<Memo, 'folderId'> | null,
): Folder | undefined {
  const candidates = folders.filter(({ level }) => hasLevel(level, 'edit'));
  return (
    candidates.find(({ id }) => id === previousReport?.folderId) ??
    candidates.find(({ name }) => /diary|daily|tagebuch|tagesbericht/i.test(name)) ??
    candidates[0]
  );
}

function isOnLocalDate(timestamp: string | null | undefined, date: string, timeZone: string): boolean {
  return timestamp ? getLocalDate(timestamp, timeZone) === date : false;
}

/** Whether the memo was recorded on the date, or had an item ticked or its defect opened or resolved on it. */
export function isDiarySource(memo: Memo, date: string, timeZone: string): boolean {
  const timestamps = [
    memo.defect?.openedAt,
    memo.defect?.resolvedAt,
    ...memo.checklistItems.map(({ doneAt }) => doneAt),
  ];
  return memo.captureDate === date || timestamps.some((timestamp) => isOnLocalDate(timestamp, date, timeZone));
}

export interface SiteDiarySources {
  date: string;
  timeZone: string;
  /** The fields of the template version that the report uses. */
  fields: FormField[];
  /** Memos that were recorded on the date, or whose checklist or defect changed on it. Others are ignored. */
  memos: Memo[];
  previousReport: { versions: Pick<Memo['versions'][number], 'operations'>[] } | null;
  users: Pick<User, 'id' | 'displayName'>[];
}

function joinLines(lines: string[]): string {
  const text = [...new Set(lines)].join('\n');
  if (text.length <= LIMITS.maxDescriptionLength) return text;
  return `${removeInvalidCharacters(text.slice(0, LIMITS.maxDescriptionLength - 1))}…`;
}

const describeMemo = ({ title, description }: Memo): string => (description ? `${title}: ${description}` : title);
const describeDefect = ({ title, defect }: Memo): string => (defect?.number ? `#${defect.number} ${title}` : title);

/** Fills the built-in daily site report. Fields that the company has removed or changed are left out. */
export function draftSiteDiary({ date, timeZone, fields, users, ...sources }: SiteDiarySources): FormAnswers {
  const isOnDate = (timestamp: string | null | undefined): boolean => isOnLocalDate(timestamp, date, timeZone);
  const memos = sources.memos
    .filter((memo) => !memo.deleted && memo.diaryDate === null)
    .sort((first, second) => first.createdAt.localeCompare(second.createdAt));
  const recordedMemos = memos.filter((memo) => memo.captureDate === date);
  const tickedItems = memos.flatMap((memo) => memo.checklistItems).filter((item) => isOnDate(item.doneAt));
  const authorIds = new Set([
    ...recordedMemos.map((memo) => memo.createdBy),
    ...tickedItems.map((item) => item.doneBy),
  ]);
  const notes = recordedMemos.filter((memo) => !memo.defect && (memo.kind === 'note' || memo.description !== ''));
  const photos = recordedMemos.filter((memo) => memo.kind === 'photo').slice(0, LIMITS.maxRowsPerFormField);

  const answers: FormAnswers = {
    date,
    firms: getFormAnswers(listVersionOperations(sources.previousReport?.versions ?? [])).firms ?? null,
    recordedBy: users.flatMap((user) => (authorIds.has(user.id) ? [user.displayName] : [])).join(', '),
    notes: joinLines(notes.map(describeMemo)),
    completedItems: joinLines(tickedItems.map((item) => item.text)),
    openedDefects: joinLines(memos.filter((memo) => isOnDate(memo.defect?.openedAt)).map(describeDefect)),
    resolvedDefects: joinLines(memos.filter((memo) => isOnDate(memo.defect?.resolvedAt)).map(describeDefect)),
    photos: photos.map((memo) => memo.id),
  };
  return Object.fromEntries(
    Object.entries(answers).filter(
      ([fieldId, answer]) =>
        !isEmptyAnswer(answer) && fields.some((field) => field.id === fieldId && isValidAnswer(field, answer)),
    ),
  );
}

import {
  assigneeSchema,
  checklistItemSchema,
  dateSchema,
  idSchema,
  pinSchema,
  type AuditEvent,
  type FieldChange,
  type Language,
} from '@project-documentation/domain';
import { commonTranslations } from './common';
import { defectTranslations } from './defects';
import { formatDate, formatDateTime, formatMessage, formatNumber } from './formats';
import { historyTranslations } from './history';

export interface AuditContext {
  language: Language;
  /** The name of the user, group or folder with this id, if the reader knows it. */
  getName: (id: string) => string | undefined;
}

type Labels = Partial<Record<string, string>>;

const itemStateSchema = checklistItemSchema.pick({ text: true, done: true });

function describeText(field: string, text: string, { language, getName }: AuditContext): string {
  if (idSchema.safeParse(text).success) return getName(text) ?? historyTranslations[language].unknown;
  if (field === 'dueDate' && dateSchema.safeParse(text).success) return formatDate(text, language);
  if (field === 'expiresAt') return formatDateTime(text, language);
  const { roles, levels, languages } = commonTranslations[language];
  const labelsByField: Partial<Record<string, Labels>> = {
    role: roles,
    level: levels,
    language: languages,
    status: defectTranslations[language].statuses,
  };
  return labelsByField[field]?.[text] ?? text;
}

function describeValue(field: string, value: unknown, context: AuditContext): string {
  const texts = historyTranslations[context.language];
  if (value === null || value === undefined || value === '') return texts.emptyValue;
  if (typeof value === 'string') return describeText(field, value, context);
  if (typeof value === 'number') return formatNumber(value, context.language);
  if (typeof value === 'boolean') return value ? texts.on : texts.off;
  if (Array.isArray(value))
    return value.map((item) => describeValue(field, item, context)).join(', ') || texts.emptyValue;

  const assignee = assigneeSchema.safeParse(value).data;
  if (assignee) return assignee.type === 'firm' ? assignee.name : describeText(field, assignee.id, context);
  const pin = pinSchema.safeParse(value).data;
  return pin ? formatMessage(texts.page, { number: pin.pageIndex + 1 }) : JSON.stringify(value);
}

function describeChecklistChange(change: FieldChange, language: Language): string[] {
  const texts = historyTranslations[language].checklist;
  const previous = itemStateSchema.safeParse(change.previous).data;
  const current = itemStateSchema.safeParse(change.value).data;
  if (!current) return [formatMessage(texts.removed, { text: previous?.text })];
  const { text, done } = current;
  if (!previous) return [formatMessage(texts.added, { text })];
  return [
    ...(text === previous.text ? [] : [`${previous.text} → ${text}`]),
    ...(done === previous.done ? [] : [formatMessage(done ? texts.ticked : texts.unticked, { text })]),
  ];
}

function describeChange(change: FieldChange, context: AuditContext): string[] {
  const { field, previous, value } = change;
  if (field === 'checklistItem') return describeChecklistChange(change, context.language);
  const fieldLabels: Labels = historyTranslations[context.language].fields;
  const values = previous === undefined ? [value] : [previous, value];
  return [`${fieldLabels[field] ?? field}: ${values.map((item) => describeValue(field, item, context)).join(' → ')}`];
}

/** Returns what happened, and one line per changed field with its previous value. */
export function describeAuditEvent(
  event: Pick<AuditEvent, 'type' | 'details'>,
  context: AuditContext,
): { title: string; changes: string[] } {
  // A new memo lists all of its fields, which is evidence but no change.
  const changes = event.type === 'memo-created' ? [] : (event.details?.changes ?? []);
  return {
    title: historyTranslations[context.language].types[event.type],
    changes: changes.flatMap((change) => describeChange(change, context)),
  };
}

import type { OperationOfType } from '../schemas/edit-operations';
import type {
  FormAnswer,
  FormAnswerRow,
  FormAnswers,
  FormField,
  FormTemplate,
  FormTemplateVersion,
} from '../schemas/forms';
import { isEmptyAnswer, listVisibleFields } from './form-answers';
import { normalizeText } from './text';

/** Finds the version that a form was started with, also in a template that has since been changed or deleted. */
export function findFormTemplateVersion(
  templates: FormTemplate[],
  versionId: string | null | undefined,
): FormTemplateVersion | undefined {
  return templates.flatMap(({ versions }) => versions).find(({ id }) => id === versionId);
}

export function getAnswerRows(answer: FormAnswer | undefined): FormAnswerRow[] {
  return Array.isArray(answer) ? answer.filter((entry) => typeof entry === 'object') : [];
}

/** The options of a multiple choice, or the memo ids of a photo field. */
export function getAnswerValues(answer: FormAnswer | undefined): string[] {
  return Array.isArray(answer) ? answer.filter((entry) => typeof entry === 'string') : [];
}

function normalizeAnswer(field: FormField, answer: FormAnswer = null): FormAnswer {
  let value = typeof answer === 'string' ? normalizeText(answer) : answer;
  if (field.type === 'rows') value = getAnswerRows(answer).filter((row) => !Object.values(row).every(isEmptyAnswer));
  return isEmptyAnswer(value) ? null : value;
}

/** Gives every field its stored form: trimmed, without empty rows, and null when it is empty or hidden. */
export function normalizeAnswers(fields: FormField[], answers: FormAnswers): FormAnswers {
  const visibleFields = new Set(listVisibleFields(fields, answers));
  return Object.fromEntries(
    fields.map((field) => [field.id, visibleFields.has(field) ? normalizeAnswer(field, answers[field.id]) : null]),
  );
}

/** Returns one operation per changed answer, so that two people who fill different fields keep both answers. */
export function buildAnswerOperations(
  fields: FormField[],
  previousAnswers: FormAnswers,
  answers: FormAnswers,
): OperationOfType<'formAnswer'>[] {
  return Object.entries(normalizeAnswers(fields, answers))
    .filter(([fieldId, value]) => JSON.stringify(value) !== JSON.stringify(previousAnswers[fieldId] ?? null))
    .map(([fieldId, value]) => ({ type: 'formAnswer', fieldId, value }));
}

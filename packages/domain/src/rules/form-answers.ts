import { z } from 'zod';
import type { FormAnswer, FormAnswers, FormField } from '../schemas/forms';
import { dateSchema, idSchema } from '../schemas/primitives';

export function isEmptyAnswer(answer: FormAnswer | undefined): boolean {
  return answer === undefined || answer === null || answer === '' || (Array.isArray(answer) && answer.length === 0);
}

/** A field is hidden while its condition is not met, or while the field that it depends on is hidden. */
export function listVisibleFields(fields: FormField[], answers: FormAnswers): FormField[] {
  const visibleIds = new Set<string>();
  return fields.filter(({ id, dependsOn }) => {
    if (dependsOn) {
      const values: unknown[] = [answers[dependsOn.fieldId]].flat();
      if (!visibleIds.has(dependsOn.fieldId) || !values.map(String).includes(dependsOn.value)) return false;
    }
    visibleIds.add(id);
    return true;
  });
}

/** The visible required fields without an answer. A form can be saved with them, but not signed. */
export function listMissingFields(fields: FormField[], answers: FormAnswers): FormField[] {
  return listVisibleFields(fields, answers).filter(
    (field) =>
      field.required && field.type !== 'section' && field.type !== 'signature' && isEmptyAnswer(answers[field.id]),
  );
}

function createAnswerSchema(field: FormField): z.ZodType {
  switch (field.type) {
    case 'text':
      return z.string();
    case 'number':
      return z.number();
    case 'date':
      return dateSchema;
    case 'time':
      return z.iso.time({ precision: -1 });
    case 'yesNo':
      return z.enum(['yes', 'no', 'notApplicable']);
    case 'singleChoice':
      return z.enum(field.options);
    case 'multipleChoice':
      return z.array(z.enum(field.options));
    case 'photo':
      return z.array(idSchema);
    case 'rows': {
      const cellSchemas = field.columns.map(
        (column) => [column.id, createAnswerSchema(column).or(z.literal('')).nullish()] as const,
      );
      return z.array(z.strictObject(Object.fromEntries(cellSchemas)));
    }
    case 'section':
    case 'signature':
      return z.never();
  }
}

export function isValidAnswer(field: FormField, answer: FormAnswer): boolean {
  return isEmptyAnswer(answer) || createAnswerSchema(field).safeParse(answer).success;
}

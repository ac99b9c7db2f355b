import type { FormColumn, FormField } from '../schemas/forms';

export type FormFieldType = FormField['type'];

export const FORM_COLUMN_TYPES = [
  'text',
  'number',
  'date',
  'time',
  'singleChoice',
  'yesNo',
] satisfies FormColumn['type'][];
export const FORM_FIELD_TYPES: FormFieldType[] = [
  ...FORM_COLUMN_TYPES,
  'multipleChoice',
  'photo',
  'rows',
  'signature',
  'section',
];
export const YES_NO_ANSWERS = ['yes', 'no', 'notApplicable'] as const;

/** Returns a field without a label, whose id none of its siblings has. */
export function createFormField(type: FormFieldType, siblings: { id: string }[]): FormField {
  let number = siblings.length + 1;
  while (siblings.some(({ id }) => id === `field${number}`)) number += 1;
  const commonFields = { id: `field${number}`, label: '' };
  if (type === 'singleChoice' || type === 'multipleChoice') return { ...commonFields, type, options: [] };
  return type === 'rows' ? { ...commonFields, type, columns: [] } : { ...commonFields, type };
}

/** The answers of a field that another field can depend on. */
export function listConditionValues(field: FormField): readonly string[] {
  if (field.type === 'yesNo') return YES_NO_ANSWERS;
  return 'options' in field ? field.options : [];
}

/** The fields that the field at index can depend on. */
export function listConditionSources(fields: FormField[], index: number): FormField[] {
  return fields.slice(0, index).filter((field) => listConditionValues(field).length > 0);
}

/** Call after each edit: a condition on a removed, later or changed field would hide its field for good. */
export function removeInvalidConditions(fields: FormField[]): FormField[] {
  return fields.map((field, index) => {
    const { dependsOn } = field;
    if (!dependsOn) return field;
    const source = fields.slice(0, index).find(({ id }) => id === dependsOn.fieldId);
    const isValid = source !== undefined && (!('options' in source) || source.options.includes(dependsOn.value));
    return isValid ? field : { ...field, dependsOn: undefined };
  });
}

/** Reads options or checklist items that were typed or pasted one per line. */
export function splitLines(text: string): string[] {
  return text
    .split(/[\r\n]+/)
    .map((line) => line.trim())
    .filter((line) => line !== '');
}

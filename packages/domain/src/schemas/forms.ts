import { z } from 'zod';
import { LIMITS } from '../limits';
import { createTextSchema, idSchema, nameSchema, timestampSchema } from './primitives';

export const fieldIdSchema = z
  .string()
  .regex(/^[A-Za-z0-9][\w-]{0,63}$/)
  .refine((id) => !(id in Object.prototype), 'id is a reserved name');

const labelSchema = createTextSchema(1, LIMITS.maxTitleLength);
const optionsSchema = z.array(labelSchema).min(1).max(100);

const commonFields = {
  id: fieldIdSchema,
  label: labelSchema,
  required: z.boolean().optional(),
  dependsOn: z
    .object({ fieldId: fieldIdSchema, value: labelSchema })
    .optional()
    .describe('Shows the field only while the answer to an earlier field is or includes `value`.'),
};

const columnSchemas = [
  z.object({ ...commonFields, type: z.literal('text'), multiline: z.boolean().optional() }),
  z.object({ ...commonFields, type: z.literal('number'), unit: createTextSchema(0, 20).optional() }),
  z.object({ ...commonFields, type: z.literal('date') }),
  z.object({ ...commonFields, type: z.literal('time') }),
  z.object({ ...commonFields, type: z.literal('singleChoice'), options: optionsSchema }),
  z.object({ ...commonFields, type: z.literal('yesNo') }),
] as const;

const hasUniqueIds = (fields: { id: string }[]): boolean => new Set(fields.map(({ id }) => id)).size === fields.length;
const DUPLICATE_ID_ISSUE = { message: 'ids must be unique', params: { code: 'duplicate' } };

const formColumnSchema = z.discriminatedUnion('type', columnSchemas);
export type FormColumn = z.infer<typeof formColumnSchema>;

const formFieldSchema = z.discriminatedUnion('type', [
  ...columnSchemas,
  z.object({ ...commonFields, type: z.literal('section') }),
  z.object({ ...commonFields, type: z.literal('multipleChoice'), options: optionsSchema }),
  z.object({ ...commonFields, type: z.literal('photo') }),
  z.object({
    ...commonFields,
    type: z.literal('rows'),
    columns: z.array(formColumnSchema).min(1).max(8).refine(hasUniqueIds, DUPLICATE_ID_ISSUE),
  }),
  z.object({ ...commonFields, type: z.literal('signature') }),
]);
export type FormField = z.infer<typeof formFieldSchema>;

function hasOnlyEarlierDependencies(fields: FormField[]): boolean {
  return fields.every(
    ({ dependsOn }, index) => !dependsOn || fields.slice(0, index).some(({ id }) => id === dependsOn.fieldId),
  );
}

const formFieldsSchema = z
  .array(formFieldSchema)
  .min(1)
  .max(LIMITS.maxFieldsPerForm)
  .refine(hasUniqueIds, DUPLICATE_ID_ISSUE)
  .refine(hasOnlyEarlierDependencies, {
    message: 'dependsOn.fieldId must name an earlier field',
    params: { code: 'unknown_reference' },
  });

const scalarAnswerSchema = z.union([createTextSchema(0, LIMITS.maxDescriptionLength), z.number(), z.null()]);
const answerRowSchema = z.record(fieldIdSchema, scalarAnswerSchema);
export type FormAnswerRow = z.infer<typeof answerRowSchema>;

export const formAnswerSchema = z
  .union([
    scalarAnswerSchema,
    z.array(labelSchema).max(LIMITS.maxRowsPerFormField),
    z.array(answerRowSchema).max(LIMITS.maxRowsPerFormField),
  ])
  .describe(
    'By field type: text, a number, yyyy-mm-dd, HH:mm, an option, a list of options, `yes`, `no` or ' +
      '`notApplicable`, a list of photo memo ids, or a list of rows keyed by column id. Null clears the answer.',
  );
export type FormAnswer = z.infer<typeof formAnswerSchema>;
export type FormAnswers = Record<string, FormAnswer>;

const formTemplateVersionSchema = z.object({
  id: idSchema,
  number: z.int(),
  name: z.string(),
  fields: formFieldsSchema,
  createdAt: timestampSchema,
});
export type FormTemplateVersion = z.infer<typeof formTemplateVersionSchema>;

export const formTemplateSchema = z.object({
  id: idSchema,
  name: z.string(),
  language: z.enum(['en', 'de']).nullable().describe('Set for the built-in templates.'),
  isSiteDiary: z.boolean().describe('Whether "Draft today\'s report" can use this template.'),
  deleted: z.boolean().describe('A deleted template starts no new form. Existing forms still need its versions.'),
  versions: z.array(formTemplateVersionSchema).describe('Immutable, oldest first.'),
});
export type FormTemplate = z.infer<typeof formTemplateSchema>;

export const formTemplateFieldsSchema = z.object({ name: nameSchema, fields: formFieldsSchema });
export type FormTemplateFields = z.infer<typeof formTemplateFieldsSchema>;

export const checklistTemplateFieldsSchema = z.object({
  name: nameSchema,
  items: z.array(createTextSchema(1, LIMITS.maxChecklistItemLength)).min(1).max(LIMITS.maxChecklistItemsPerMemo),
});
export type ChecklistTemplateFields = z.infer<typeof checklistTemplateFieldsSchema>;

export const checklistTemplateSchema = checklistTemplateFieldsSchema.extend({ id: idSchema, companyId: idSchema });
export type ChecklistTemplate = z.infer<typeof checklistTemplateSchema>;

import { z } from 'zod';
import { LIMITS } from '../limits';
import { removeInvalidCharacters } from '../rules/text';
import { fieldIdSchema, formAnswerSchema } from './forms';
import {
  createBase64Schema,
  createTextSchema,
  idListSchema,
  idSchema,
  nameSchema,
  pageFractionSchema,
  pageIndexSchema,
  timestampSchema,
} from './primitives';

/** Sizes are fractions of the displayed page's width, so a mark looks the same at every resolution. */
export const ANNOTATION_DEFAULTS = { color: '#D92D20', strokeWidth: 0.004, fontSize: 0.025 } as const;

const operationIdSchema = createTextSchema(1, 64);
const pointSchema = z.object({ x: pageFractionSchema, y: pageFractionSchema });
export type PagePoint = z.infer<typeof pointSchema>;

const idField = { id: operationIdSchema.optional().describe('Assigned by the server when omitted.') };
const markFields = {
  ...idField,
  pageIndex: pageIndexSchema,
  color: z
    .string()
    .regex(/^#[0-9A-Fa-f]{6}$/)
    .optional(),
};
const relativeSizeSchema = z
  .number()
  .positive()
  .max(0.5)
  .optional()
  .describe("Fraction of the displayed page's width.");
const signatureFields = {
  ...idField,
  signerName: nameSchema,
  pngBase64: createBase64Schema(LIMITS.maxStampBytes),
  signedAt: timestampSchema.optional().describe("The device's time. Defaults to, and is capped at, the receipt time."),
};

// Names and option values of PDF fields must match exactly, so they are neither trimmed nor normalized.
const exactTextSchema = z.string().overwrite(removeInvalidCharacters).max(LIMITS.maxDescriptionLength);

export const editOperationSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('ink'),
    ...markFields,
    strokeWidth: relativeSizeSchema,
    points: z.array(pointSchema).min(1).max(10_000),
  }),
  z.object({
    type: z.literal('shape'),
    ...markFields,
    strokeWidth: relativeSizeSchema,
    shape: z.enum(['arrow', 'rectangle', 'ellipse']),
    start: pointSchema,
    end: pointSchema,
  }),
  z.object({
    type: z.literal('text'),
    ...markFields,
    ...pointSchema.shape,
    fontSize: relativeSizeSchema,
    text: createTextSchema(1, 2_000),
  }),
  z.object({ type: z.literal('removeAnnotation'), ...idField, operationId: operationIdSchema }),
  z.object({
    type: z.literal('field'),
    ...idField,
    fieldName: exactTextSchema,
    value: z.union([exactTextSchema, z.boolean()]),
  }),
  z.object({
    type: z.literal('signature'),
    ...signatureFields,
    pageIndex: pageIndexSchema,
    ...pointSchema.shape,
    width: pageFractionSchema.positive(),
    height: pageFractionSchema.positive(),
  }),
  z.object({ type: z.literal('formAnswer'), ...idField, fieldId: fieldIdSchema, value: formAnswerSchema }),
  z.object({ type: z.literal('formSignature'), ...signatureFields, fieldId: fieldIdSchema }),
]);
export type EditOperation = z.infer<typeof editOperationSchema>;
export type OperationOfType<Type extends EditOperation['type']> = Extract<EditOperation, { type: Type }>;

export const createEditSchema = z.object({
  id: idSchema.optional().describe('Becomes the id of the new version.'),
  baseVersionId: idSchema.nullable().describe('The newest server version that the author saw. Null for a new form.'),
  precedingEditIds: idListSchema.default([]).describe("The author's own edits on top of it, oldest first."),
  operations: z.array(editOperationSchema).min(1).max(LIMITS.maxOperationsPerEdit),
});
export type CreateEditInput = z.infer<typeof createEditSchema>;

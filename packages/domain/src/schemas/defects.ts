import { z } from 'zod';
import { principalTypeSchema } from './access';
import { dateSchema, idSchema, nameSchema, pageFractionSchema, pageIndexSchema, timestampSchema } from './primitives';

export const pinSchema = z.object({
  planMemoId: idSchema.describe('A PDF or photo memo in the same project.'),
  pageIndex: pageIndexSchema,
  x: pageFractionSchema,
  y: pageFractionSchema,
});
export type Pin = z.infer<typeof pinSchema>;

export const defectStatusSchema = z.enum(['open', 'resolved', 'accepted']);
export type DefectStatus = z.infer<typeof defectStatusSchema>;

export const assigneeSchema = z.discriminatedUnion('type', [
  z.object({ type: principalTypeSchema, id: idSchema }),
  z.object({ type: z.literal('firm'), name: nameSchema }),
]);
export type Assignee = z.infer<typeof assigneeSchema>;

export const defectSchema = z.object({
  number: z.int().nullable().describe('Per project. Null only on a device, until the server assigns it.'),
  status: defectStatusSchema,
  assignee: assigneeSchema.nullable(),
  dueDate: dateSchema.nullable(),
  openedAt: timestampSchema,
  resolvedAt: timestampSchema.nullable(),
});
export type Defect = z.infer<typeof defectSchema>;

export const defectChangesSchema = defectSchema
  .pick({ status: true, assignee: true, dueDate: true })
  .extend({ changedAt: timestampSchema.describe('When the change was made offline.') })
  .partial();
export type DefectChanges = z.infer<typeof defectChangesSchema>;

import { z } from 'zod';
import { dateSchema, idSchema, pageQuerySchema, timestampSchema } from './primitives';

export const auditEventTypeSchema = z.enum([
  'company-created',
  'company-updated',
  'user-joined',
  'user-updated',
  'user-anonymized',
  'password-changed',
  'device-revoked',
  'invite-created',
  'invite-deleted',
  'group-saved',
  'group-deleted',
  'template-saved',
  'template-deleted',
  'api-key-created',
  'api-key-revoked',
  'webhook-saved',
  'webhook-deleted',
  'project-created',
  'project-updated',
  'project-archived',
  'project-restored',
  'project-exported',
  'folder-created',
  'folder-updated',
  'folder-deleted',
  'grant-saved',
  'grant-deleted',
  'share-link-created',
  'share-link-revoked',
  'memo-created',
  'memo-updated',
  'memo-moved',
  'memo-deleted',
  'memo-restored',
  'memo-erased',
  'checklist-updated',
  'defect-updated',
  'version-created',
  'version-signed',
  'comment-created',
  'comment-updated',
]);
export type AuditEventType = z.infer<typeof auditEventTypeSchema>;

const auditDetailsSchema = z.object({
  name: z.string().optional().describe("The subject's name, title or file name."),
  changes: z
    .array(z.object({ field: z.string(), previous: z.unknown().optional(), value: z.unknown().optional() }))
    .optional(),
});
export type AuditDetails = z.infer<typeof auditDetailsSchema>;
export type FieldChange = NonNullable<AuditDetails['changes']>[number];

export const auditEventSchema = z.object({
  id: z.int(),
  type: auditEventTypeSchema,
  actorId: idSchema,
  projectId: idSchema.nullable(),
  memoId: idSchema.nullable(),
  subjectId: idSchema.describe('The id of the entity that the type names.'),
  details: auditDetailsSchema.nullable().describe('Null after erasure.'),
  createdAt: timestampSchema,
});
export type AuditEvent = z.infer<typeof auditEventSchema>;

export const auditQuerySchema = pageQuerySchema.extend({
  projectId: idSchema.optional(),
  actorId: idSchema.optional(),
  type: auditEventTypeSchema.optional(),
  fromDate: dateSchema.optional(),
  toDate: dateSchema.optional(),
});
export type AuditQuery = z.infer<typeof auditQuerySchema>;

import { z } from 'zod';
import { auditEventTypeSchema } from './audit';
import { createTextSchema, idSchema, nameSchema, timestampSchema } from './primitives';

export const createApiKeySchema = z.object({
  id: idSchema.optional(),
  name: nameSchema,
  scope: z.enum(['read', 'write']),
});
export type CreateApiKeyInput = z.infer<typeof createApiKeySchema>;

export const apiKeySchema = createApiKeySchema.required().extend({
  keyPrefix: z.string(),
  createdBy: idSchema,
  createdAt: timestampSchema,
  lastUsedAt: timestampSchema.nullable(),
});
export type ApiKey = z.infer<typeof apiKeySchema>;

export const webhookEventSchema = auditEventTypeSchema.extract([
  'project-created',
  'project-updated',
  'project-archived',
  'project-restored',
  'folder-created',
  'folder-updated',
  'folder-deleted',
  'memo-created',
  'memo-updated',
  'memo-moved',
  'memo-deleted',
  'memo-restored',
  'checklist-updated',
  'defect-updated',
  'version-created',
  'version-signed',
  'comment-created',
  'comment-updated',
]);
export type WebhookEvent = z.infer<typeof webhookEventSchema>;

export const webhookFieldsSchema = z.object({
  url: createTextSchema(1, 2_000).check(z.url({ protocol: /^https?$/ })),
  events: z.array(webhookEventSchema).min(1).max(100),
  active: z.boolean().optional(),
});
export type WebhookFields = z.infer<typeof webhookFieldsSchema>;

export const webhookSchema = webhookFieldsSchema
  .required()
  .extend({ id: idSchema, companyId: idSchema, createdAt: timestampSchema });
export type Webhook = z.infer<typeof webhookSchema>;

export const webhookDeliverySchema = z.object({
  id: idSchema,
  webhookId: idSchema,
  eventType: z.string(),
  payload: z.string().describe('The exact request body.'),
  state: z.enum(['pending', 'delivered', 'failed']),
  attemptCount: z.int(),
  responseStatus: z.int().nullable(),
  error: z.string().nullable(),
  createdAt: timestampSchema,
  lastAttemptAt: timestampSchema.nullable(),
});
export type WebhookDelivery = z.infer<typeof webhookDeliverySchema>;

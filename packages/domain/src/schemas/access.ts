import { z } from 'zod';
import { idSchema } from './primitives';

export const accessLevelSchema = z.enum(['view', 'edit', 'manage']);
export type AccessLevel = z.infer<typeof accessLevelSchema>;

export const principalTypeSchema = z.enum(['user', 'group']);
export type PrincipalType = z.infer<typeof principalTypeSchema>;

export const targetSchema = z.object({ targetType: z.enum(['project', 'folder']), targetId: idSchema });
export type Target = z.infer<typeof targetSchema>;

export const grantSchema = z.object({
  id: idSchema,
  projectId: idSchema,
  folderId: idSchema.nullable(),
  principalType: principalTypeSchema,
  principalId: idSchema,
  level: accessLevelSchema,
});
export type Grant = z.infer<typeof grantSchema>;

/** The part of a grant that tells who can read a folder. Every reader of the folder may see it. */
export const readerGrantSchema = grantSchema.pick({ folderId: true, principalId: true });
export type ReaderGrant = z.infer<typeof readerGrantSchema>;

export const createGrantSchema = z
  .object({
    id: idSchema.optional(),
    projectId: idSchema.optional(),
    folderId: idSchema.optional(),
    principalType: principalTypeSchema,
    principalId: idSchema,
    level: accessLevelSchema,
  })
  .refine((input) => input.projectId !== undefined || input.folderId !== undefined, {
    path: ['projectId'],
    message: 'projectId or folderId is required',
    params: { code: 'required' },
  });
export type CreateGrantInput = z.infer<typeof createGrantSchema>;

export const accessEntrySchema = z.object({
  principalType: principalTypeSchema,
  principalId: idSchema,
  level: accessLevelSchema,
  source: z
    .enum(['direct', 'folder', 'project', 'creator', 'admin'])
    .describe('`direct` is a grant on the target itself. `folder` and `project` are inherited grants.'),
  sourceName: z.string().nullable().describe('Name of the folder or project that an inherited grant is on.'),
  grantId: idSchema.nullable(),
});
export type AccessEntry = z.infer<typeof accessEntrySchema>;

import { z } from 'zod';
import { LIMITS } from '../limits';
import { accessLevelSchema } from './access';
import { createTextSchema, idSchema, latitudeSchema, longitudeSchema, nameSchema, timestampSchema } from './primitives';

export const projectStatusSchema = z.enum(['active', 'archived']);

export const projectSchema = z.object({
  id: idSchema,
  companyId: idSchema,
  name: z.string(),
  templateId: idSchema.nullable(),
  address: z.string().nullable(),
  projectNumber: z.string().nullable(),
  customerName: z.string().nullable(),
  externalId: z.string().nullable(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  radiusM: z.int(),
  status: projectStatusSchema,
  qrCode: z.string(),
  createdBy: idSchema,
  createdAt: timestampSchema,
  level: accessLevelSchema
    .nullable()
    .describe("The caller's level on the whole project. Null with folder grants only."),
});
export type Project = z.infer<typeof projectSchema>;

export const updateProjectSchema = z
  .object({
    name: nameSchema,
    address: createTextSchema(0, LIMITS.maxAddressLength).nullable().describe('Geocoded unless `lat` is given.'),
    projectNumber: createTextSchema(0, LIMITS.maxNameLength).nullable(),
    customerName: createTextSchema(0, LIMITS.maxNameLength).nullable(),
    externalId: nameSchema.nullable().describe('The id in another system. Unique within the company.'),
    lat: latitudeSchema.nullable(),
    lng: longitudeSchema.nullable(),
    radiusM: z.int().min(10).max(50_000),
  })
  .partial();
export type UpdateProjectInput = z.infer<typeof updateProjectSchema>;

export const createProjectSchema = updateProjectSchema.extend({
  id: idSchema.optional(),
  name: nameSchema,
  templateId: idSchema.nullish(),
});
export type CreateProjectInput = z.infer<typeof createProjectSchema>;

export const folderSchema = z.object({
  id: idSchema,
  projectId: idSchema,
  parentId: idSchema.nullable(),
  name: z.string(),
  path: z.string().describe('The names from the top folder to this one, joined by `/`.'),
  pathIds: z.array(idSchema).describe('The ids from the top folder to this one.'),
  order: z.int(),
  qrCode: z.string(),
  level: accessLevelSchema.nullable().describe("The caller's level. Null for an ancestor that is listed only by name."),
});
export type Folder = z.infer<typeof folderSchema>;

export const createFolderSchema = z.object({
  id: idSchema.optional(),
  projectId: idSchema,
  parentId: idSchema.nullish(),
  name: nameSchema,
});
export type CreateFolderInput = z.infer<typeof createFolderSchema>;

export const updateFolderSchema = z
  .object({
    name: nameSchema,
    parentId: idSchema.nullable().describe('Moves the folder within its project. Null is the top level.'),
    order: z.int().min(0).max(LIMITS.maxFoldersPerProject).describe('The new index among its siblings.'),
  })
  .partial();
export type UpdateFolderInput = z.infer<typeof updateFolderSchema>;

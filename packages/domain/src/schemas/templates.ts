import { z } from 'zod';
import { LIMITS } from '../limits';
import { accessLevelSchema } from './access';
import { idSchema, nameSchema } from './primitives';

const defaultGrantsSchema = z.array(z.object({ groupId: idSchema, level: accessLevelSchema })).max(100);
export type DefaultGrant = z.infer<typeof defaultGrantsSchema>[number];

export interface FolderNode {
  name: string;
  children: FolderNode[];
  defaultGrants?: DefaultGrant[];
}

interface FolderNodeInput {
  name: string;
  children?: FolderNodeInput[];
  defaultGrants?: DefaultGrant[];
}

/** The schema is unrolled to the depth limit, so that an arbitrarily deep input cannot overflow the stack. */
function createLevelSchema(depth: number): z.ZodType<FolderNode[], FolderNodeInput[]> {
  if (depth > LIMITS.maxTemplateDepth) {
    return z.array(z.any()).refine((nodes) => nodes.length === 0, {
      message: `folderTree exceeds the depth limit of ${LIMITS.maxTemplateDepth}`,
      params: { code: 'too_deep', limit: LIMITS.maxTemplateDepth },
    });
  }
  return z.array(
    z.object({
      name: nameSchema,
      children: createLevelSchema(depth + 1).default([]),
      defaultGrants: defaultGrantsSchema.optional(),
    }),
  );
}

export function countFolderNodes(nodes: FolderNode[]): number {
  return nodes.reduce((count, node) => count + 1 + countFolderNodes(node.children), 0);
}

const folderTreeSchema = createLevelSchema(1).refine(
  (nodes) => countFolderNodes(nodes) <= LIMITS.maxFoldersPerProject,
  {
    message: `folderTree exceeds the limit of ${LIMITS.maxFoldersPerProject} folders`,
    params: { code: 'too_many', limit: LIMITS.maxFoldersPerProject },
    when: (payload) => payload.issues.length === 0,
  },
);

export const templateFieldsSchema = z.object({
  name: nameSchema,
  folderTree: folderTreeSchema,
  defaultGrants: defaultGrantsSchema.optional().describe('Grants on the whole of each new project.'),
});
export type TemplateFields = z.infer<typeof templateFieldsSchema>;

export const templateSchema = templateFieldsSchema.required().extend({ id: idSchema, companyId: idSchema });
export type Template = z.infer<typeof templateSchema>;

import { z } from 'zod';
import { errorCodeSchema } from '../errors/problem';
import { LIMITS } from '../limits';
import { languageSchema } from './accounts';
import { assigneeSchema, defectStatusSchema } from './defects';
import { memoKindSchema, tagSchema } from './memos';
import { createTextSchema, dateSchema, idListSchema, idSchema, nameSchema, timestampSchema } from './primitives';

export const reportSettingsSchema = z.object({
  filter: z
    .object({
      kinds: z.array(memoKindSchema).max(8),
      tags: z.array(tagSchema).max(LIMITS.maxTagsPerMemo).describe('A memo needs at least one of them.'),
      authorIds: idListSchema,
      fromDate: dateSchema,
      toDate: dateSchema,
    })
    .partial(),
  grouping: z.enum(['none', 'folder', 'day', 'tag', 'author']),
  layout: z.enum(['photos-1', 'photos-2', 'photos-4', 'photos-6', 'table']),
  fields: z
    .array(z.enum(['description', 'date', 'author', 'folder', 'tags', 'position', 'checklist', 'comments']))
    .max(8),
  introduction: createTextSchema(0, LIMITS.maxDescriptionLength),
  showLetterhead: z.boolean().describe("Prints the company's logo, its name and `letterheadText`."),
  letterheadText: createTextSchema(0, LIMITS.maxAddressLength),
  signatureLines: z.array(nameSchema).max(4).describe('The caption of each line.'),
});
export type ReportSettings = z.infer<typeof reportSettingsSchema>;

export const reportTemplateFieldsSchema = z.object({ name: nameSchema, settings: reportSettingsSchema });
export type ReportTemplateFields = z.infer<typeof reportTemplateFieldsSchema>;

export const reportTemplateSchema = reportTemplateFieldsSchema.extend({
  id: idSchema,
  wordFileName: z.string().nullable().describe("Set when DOCX output uses the company's own Word template."),
});
export type ReportTemplate = z.infer<typeof reportTemplateSchema>;

const commonFields = {
  id: idSchema.optional(),
  projectId: idSchema,
  title: createTextSchema(1, LIMITS.maxTitleLength),
  language: languageSchema.optional(),
};

export const createReportSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('memos'),
    ...commonFields,
    format: z.enum(['pdf', 'docx']),
    folderId: idSchema.optional().describe('Only this folder and the folders below it.'),
    memoIds: z.array(idSchema).max(LIMITS.maxMemosPerReport).optional(),
    templateId: idSchema.optional().describe('The report template whose Word file is used.'),
    settings: reportSettingsSchema,
  }),
  z.object({
    type: z.literal('defects'),
    ...commonFields,
    format: z.enum(['pdf', 'xlsx']),
    assignee: assigneeSchema.optional(),
    statuses: z.array(defectStatusSchema).max(3).optional(),
    isOverdue: z
      .boolean()
      .optional()
      .describe("Only open defects that were due before today in the company's time zone."),
  }),
  z.object({
    type: z.literal('site-diary'),
    ...commonFields,
    format: z.literal('pdf'),
    fromDate: dateSchema,
    toDate: dateSchema,
  }),
]);
export type CreateReportInput = z.infer<typeof createReportSchema>;

export const reportSchema = z.object({
  id: idSchema,
  projectId: idSchema,
  title: z.string(),
  format: z.enum(['pdf', 'docx', 'xlsx']),
  state: z.enum(['queued', 'running', 'done', 'failed']),
  progress: z.number().describe('From 0 to 1.'),
  memoCount: z.int(),
  errorCode: errorCodeSchema.nullable(),
  createdAt: timestampSchema,
});
export type Report = z.infer<typeof reportSchema>;

export const saveReportSchema = z.object({
  folderId: idSchema,
  allowWiderAudience: z.boolean().optional().describe('Confirms a `wider_audience` refusal.'),
});
export type SaveReportInput = z.infer<typeof saveReportSchema>;

export const diaryDaySchema = z.object({
  date: dateSchema,
  memoCount: z.int().describe('Memos of that day, without its reports.'),
  reportMemoIds: z.array(idSchema),
});
export type DiaryDay = z.infer<typeof diaryDaySchema>;

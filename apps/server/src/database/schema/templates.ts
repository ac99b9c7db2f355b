import type { DefaultGrant, FolderNode, FormField, Language, ReportSettings } from '@project-documentation/domain';
import { boolean, index, integer, jsonb, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { companyReference } from './accounts';
import { bytea, referenceWithinCompany, timestamp } from './columns';

const templateColumns = { id: uuid().primaryKey(), ...companyReference, name: text().notNull() };

export const templates = pgTable(
  'templates',
  {
    ...templateColumns,
    folderTree: jsonb().$type<FolderNode[]>().notNull(),
    defaultGrants: jsonb().$type<DefaultGrant[]>().notNull(),
  },
  (table) => [index().on(table.companyId)],
);

export const formTemplates = pgTable(
  'form_templates',
  {
    ...templateColumns,
    language: text().$type<Language>(),
    isSiteDiary: boolean().notNull().default(false),
    deleted: boolean().notNull().default(false),
  },
  (table) => [unique('form_templates_company_key').on(table.companyId, table.id)],
);

export const formTemplateVersions = pgTable(
  'form_template_versions',
  {
    id: uuid().primaryKey(),
    companyId: uuid().notNull(),
    templateId: uuid().notNull(),
    number: integer().notNull(),
    name: text().notNull(),
    fields: jsonb().$type<FormField[]>().notNull(),
    createdAt: timestamp().notNull(),
  },
  (table) => [
    unique('form_template_versions_company_key').on(table.companyId, table.id),
    unique('form_template_versions_number').on(table.templateId, table.number),
    referenceWithinCompany('form_template_versions_template', [table.companyId, table.templateId], formTemplates),
  ],
);

export const checklistTemplates = pgTable(
  'checklist_templates',
  { ...templateColumns, items: jsonb().$type<string[]>().notNull() },
  (table) => [index().on(table.companyId)],
);

export const reportTemplates = pgTable(
  'report_templates',
  { ...templateColumns, settings: jsonb().$type<ReportSettings>().notNull(), wordFileName: text(), wordFile: bytea() },
  (table) => [index().on(table.companyId)],
);

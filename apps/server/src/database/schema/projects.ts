import type {
  AccessLevel,
  CreateReportInput,
  ErrorCode,
  PrincipalType,
  Project,
  Report,
} from '@project-documentation/domain';
import { sql } from 'drizzle-orm';
import { boolean, doublePrecision, index, integer, jsonb, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { groups, users } from './accounts';
import { createBigIntegerColumn, referenceWithinCompany, timestamp } from './columns';

export const projects = pgTable(
  'projects',
  {
    id: uuid().primaryKey(),
    companyId: uuid().notNull(),
    name: text().notNull(),
    templateId: uuid(),
    address: text(),
    projectNumber: text(),
    customerName: text(),
    externalId: text(),
    lat: doublePrecision(),
    lng: doublePrecision(),
    radiusM: integer().notNull().default(300),
    status: text().$type<Project['status']>().notNull().default('active'),
    qrCode: text().notNull().unique('projects_qr_code_unique'),
    createdBy: uuid().notNull(),
    createdAt: timestamp().notNull(),
    /** The time of the last write. It increases strictly, so that read marks can compare timestamps. */
    changedAt: timestamp().notNull(),
    changeNumber: createBigIntegerColumn().notNull().default(0),
    folderChangeNumber: createBigIntegerColumn().notNull().default(0),
    lastDefectNumber: integer().notNull().default(0),
    /** Counted here because the row is locked anyway. Only the sum over a company is meaningful. */
    storedBytes: createBigIntegerColumn().notNull().default(0),
  },
  (table) => [
    unique('projects_company_key').on(table.companyId, table.id),
    unique('projects_external_id').on(table.companyId, table.externalId),
    referenceWithinCompany('projects_creator', [table.companyId, table.createdBy], users),
  ],
);
export type ProjectRow = typeof projects.$inferSelect;

export const folders = pgTable(
  'folders',
  {
    id: uuid().primaryKey(),
    companyId: uuid().notNull(),
    projectId: uuid().notNull(),
    parentId: uuid(),
    name: text().notNull(),
    path: text().notNull(),
    pathIds: uuid().array().notNull(),
    order: integer().notNull(),
    qrCode: text().notNull().unique('folders_qr_code_unique'),
    deleted: boolean().notNull().default(false),
  },
  (table) => [
    unique('folders_company_key').on(table.companyId, table.id),
    referenceWithinCompany('folders_project', [table.companyId, table.projectId], projects),
    referenceWithinCompany('folders_parent', [table.companyId, table.parentId], table),
    index().on(table.projectId),
    index().on(table.parentId),
  ],
);
export type FolderRow = typeof folders.$inferSelect;

export const grants = pgTable(
  'grants',
  {
    id: uuid().primaryKey(),
    companyId: uuid().notNull(),
    projectId: uuid().notNull(),
    folderId: uuid(),
    principalType: text().$type<PrincipalType>().notNull(),
    principalId: uuid().notNull(),
    level: text().$type<AccessLevel>().notNull(),
    // These two columns exist for their foreign keys.
    userId: uuid().generatedAlwaysAs(sql`case when principal_type = 'user' then principal_id end`),
    groupId: uuid().generatedAlwaysAs(sql`case when principal_type = 'group' then principal_id end`),
  },
  (table) => [
    unique('grants_target').on(table.projectId, table.principalId, table.folderId).nullsNotDistinct(),
    referenceWithinCompany('grants_project', [table.companyId, table.projectId], projects),
    referenceWithinCompany('grants_folder', [table.companyId, table.folderId], folders),
    referenceWithinCompany('grants_user', [table.companyId, table.userId], users),
    referenceWithinCompany('grants_group', [table.companyId, table.groupId], groups),
    index().on(table.principalId),
    index().on(table.companyId, table.folderId),
  ],
);

export const shareLinks = pgTable(
  'share_links',
  {
    id: uuid().primaryKey(),
    companyId: uuid().notNull(),
    projectId: uuid().notNull(),
    folderId: uuid(),
    token: text().notNull().unique(),
    expiresAt: timestamp(),
    revoked: boolean().notNull().default(false),
    createdBy: uuid().notNull(),
    createdAt: timestamp().notNull(),
  },
  (table) => [
    referenceWithinCompany('share_links_project', [table.companyId, table.projectId], projects),
    referenceWithinCompany('share_links_folder', [table.companyId, table.folderId], folders),
    referenceWithinCompany('share_links_creator', [table.companyId, table.createdBy], users),
    index().on(table.companyId, table.projectId),
  ],
);

export const reports = pgTable(
  'reports',
  {
    id: uuid().primaryKey(),
    companyId: uuid().notNull(),
    projectId: uuid().notNull(),
    input: jsonb().$type<CreateReportInput>().notNull(),
    state: text().$type<Report['state']>().notNull(),
    progress: doublePrecision().notNull().default(0),
    attemptCount: integer().notNull().default(0),
    memoIds: uuid().array().notNull(),
    /** Plans and repair photos that the report shows too. */
    relatedMemoIds: uuid().array().notNull(),
    errorCode: text().$type<ErrorCode>(),
    createdBy: uuid().notNull(),
    createdAt: timestamp().notNull(),
  },
  (table) => [
    referenceWithinCompany('reports_project', [table.companyId, table.projectId], projects),
    referenceWithinCompany('reports_creator', [table.companyId, table.createdBy], users),
    index().on(table.companyId, table.projectId),
  ],
);
export type ReportRow = typeof reports.$inferSelect;

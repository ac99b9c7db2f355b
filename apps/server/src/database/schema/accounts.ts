import { DEFAULT_TIME_ZONE, type Language, type PushRegistration, type Role } from '@project-documentation/domain';
import { boolean, index, integer, pgTable, primaryKey, text, unique, uuid } from 'drizzle-orm/pg-core';
import { bytea, createBigIntegerColumn, referenceWithinCompany, timestamp } from './columns';

export const companies = pgTable('companies', {
  id: uuid().primaryKey(),
  name: text().notNull(),
  timeZone: text().notNull().default(DEFAULT_TIME_ZONE),
  logoId: uuid(),
  omitNamesInPush: boolean().notNull().default(false),
  createdAt: timestamp().notNull(),
});

/** The column of a row that belongs directly to a company. */
export const companyReference = {
  companyId: uuid()
    .notNull()
    .references(() => companies.id, { onDelete: 'cascade' }),
};

export const companyLogos = pgTable('company_logos', { ...companyReference, png: bytea().notNull() }, (table) => [
  primaryKey({ columns: [table.companyId] }),
]);

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey(),
    ...companyReference,
    displayName: text().notNull(),
    email: text().notNull().unique(),
    passwordHash: text(),
    role: text().$type<Role>().notNull(),
    active: boolean().notNull().default(true),
    language: text().$type<Language>().notNull(),
    /** Orders the changes of the user's read marks. */
    stateChangeNumber: createBigIntegerColumn().notNull().default(0),
    lastSeenAt: timestamp().notNull(),
  },
  (table) => [unique('users_company_key').on(table.companyId, table.id)],
);

export const deviceSessions = pgTable(
  'device_sessions',
  {
    id: uuid().primaryKey(),
    companyId: uuid().notNull(),
    userId: uuid().notNull(),
    deviceName: text(),
    refreshTokenHash: text().notNull(),
    previousRefreshTokenHash: text(),
    pushPlatform: text().$type<PushRegistration['platform']>(),
    pushToken: text(),
    createdAt: timestamp().notNull(),
    lastSeenAt: timestamp().notNull(),
  },
  (table) => [
    referenceWithinCompany('device_sessions_user', [table.companyId, table.userId], users),
    index().on(table.userId),
    index().on(table.refreshTokenHash),
    index().on(table.previousRefreshTokenHash),
    index().using('hash', table.pushToken),
  ],
);

export const signInCodes = pgTable('sign_in_codes', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  codeHash: text().notNull(),
  attemptCount: integer().notNull(),
  expiresAt: timestamp().notNull(),
});

export const attemptCounters = pgTable('attempt_counters', {
  keyHash: text().primaryKey(),
  count: integer().notNull(),
  expiresAt: timestamp().notNull(),
});

export const invites = pgTable(
  'invites',
  {
    id: uuid().primaryKey(),
    companyId: uuid().notNull(),
    codeHash: text().notNull().unique('invites_code_hash_unique'),
    role: text().$type<Role>().notNull(),
    email: text(),
    groupIds: uuid().array().notNull(),
    createdBy: uuid().notNull(),
    createdAt: timestamp().notNull(),
    expiresAt: timestamp().notNull(),
    usedAt: timestamp(),
  },
  (table) => [
    referenceWithinCompany('invites_creator', [table.companyId, table.createdBy], users),
    index().on(table.companyId),
  ],
);

export const groups = pgTable(
  'groups',
  { id: uuid().primaryKey(), ...companyReference, name: text().notNull() },
  (table) => [unique('groups_company_key').on(table.companyId, table.id)],
);

export const groupMembers = pgTable(
  'group_members',
  { companyId: uuid().notNull(), groupId: uuid().notNull(), userId: uuid().notNull() },
  (table) => [
    primaryKey({ columns: [table.groupId, table.userId] }),
    referenceWithinCompany('group_members_group', [table.companyId, table.groupId], groups),
    referenceWithinCompany('group_members_user', [table.companyId, table.userId], users),
    index().on(table.userId),
  ],
);

import {
  emailSchema,
  normalizeSearchText,
  normalizeText,
  roleSchema,
  type Group,
  type Role,
} from '@project-documentation/domain';
import { commonTranslations } from '@project-documentation/translations/common';
import Papa from 'papaparse';

type Column = 'email' | 'role' | 'groups';

export interface InviteRow {
  /** As a spreadsheet counts rows: from 1, with empty ones. */
  rowNumber: number;
  email: string;
  role: Role;
  groupIds: string[];
  /** `value` is the cell that caused it. */
  problem?: {
    code:
      | 'missingEmail'
      | 'invalidEmail'
      | 'unknownRole'
      | 'unknownGroup'
      | 'duplicate'
      | 'existing'
      | 'encoding'
      | 'quotes';
    value: string;
  };
}

interface InviteContext {
  groups: Pick<Group, 'id' | 'name'>[];
  /** The addresses of users and of open invites. */
  existingEmails: string[];
}

const HEADING_PATTERNS: [Column, RegExp][] = [
  ['email', /^(e ?)?mail/],
  ['role', /^(role|rolle)/],
  ['groups', /^(group|gruppe|team|kolonne)/],
];
const ROLES_BY_NAME = new Map(
  roleSchema.options.flatMap((role) =>
    [role, commonTranslations.en.roles[role], commonTranslations.de.roles[role]].map((name) => [
      normalizeSearchText(name),
      role,
    ]),
  ),
);

function findColumn(cell: string): Column | undefined {
  return HEADING_PATTERNS.find(([, pattern]) => pattern.test(normalizeSearchText(cell)))?.[0];
}

/** Title rows mislead the parser's own guess. This takes the delimiter that leaves the most addresses in a cell of their own. */
function findDelimiter(text: string): string {
  const countAddresses = (delimiter: string): number =>
    Papa.parse<string[]>(text, { delimiter })
      .data.flat()
      .filter((cell) => cell.includes('@') && parseEmail(cell)).length;
  return ['\t', ';', '|', ','].reduce((best, delimiter) =>
    text.includes(delimiter) && (!text.includes(best) || countAddresses(delimiter) > countAddresses(best))
      ? delimiter
      : best,
  );
}

/** Also reads "Name <address>" and mailto links, as mail programs copy them. */
function parseEmail(cell: string): string | undefined {
  return emailSchema.safeParse(cell.replace(/^[^<]*<([^>]*)>$/, '$1').replace(/^mailto:/i, '')).data;
}

const findRole = (name: string): Role | undefined => ROLES_BY_NAME.get(normalizeSearchText(name));

function findGroupId(groups: InviteContext['groups'], name: string): string | undefined {
  return groups.find((group) => group.name.toLowerCase() === name.toLowerCase())?.id;
}

/** Cells before the address hold the person's name. If one names a role or a group, the order is unknown. */
function listDefaultColumns(cells: string[], groups: InviteContext['groups']): (Column | undefined)[] {
  const leadingCells = cells.slice(
    0,
    Math.max(
      0,
      cells.findIndex((cell) => cell.includes('@')),
    ),
  );
  const nameCells = leadingCells.some((cell) => findRole(cell) ?? findGroupId(groups, cell)) ? [] : leadingCells;
  return [...nameCells.map(() => undefined), 'email', 'role', ...cells.map(() => 'groups' as const)];
}

function parseRow(
  cells: string[],
  columns: (Column | undefined)[],
  groups: InviteContext['groups'],
): Omit<InviteRow, 'rowNumber'> {
  const listCells = (column: Column): string[] => cells.filter((cell, index) => cell && columns[index] === column);

  const [emailCell = ''] = listCells('email');
  const [roleName = 'member'] = listCells('role');
  const groupNames = listCells('groups').flatMap((cell) =>
    findGroupId(groups, cell) ? cell : cell.split(/\s*[,;\n]\s*/).filter(Boolean),
  );
  const email = parseEmail(emailCell);
  const role = findRole(roleName);
  const row = {
    email: email ?? emailCell,
    role: role ?? 'member',
    groupIds: [...new Set(groupNames.flatMap((name) => findGroupId(groups, name) ?? []))],
  };

  const undecodedCell = [emailCell, roleName, ...groupNames].find((cell) => cell.includes('\uFFFD'));
  const unknownGroupName = groupNames.find((name) => !findGroupId(groups, name));
  if (undecodedCell) return { ...row, problem: { code: 'encoding', value: undecodedCell } };
  if (!email) return { ...row, problem: { code: emailCell ? 'invalidEmail' : 'missingEmail', value: emailCell } };
  if (!role) return { ...row, problem: { code: 'unknownRole', value: roleName } };
  return unknownGroupName ? { ...row, problem: { code: 'unknownGroup', value: unknownGroupName } } : row;
}

/** Reads CSV or pasted spreadsheet rows. Without headings, the address is followed by the role and the groups. */
export function parseInviteList(input: string, { groups, existingEmails }: InviteContext): InviteRow[] {
  const text = input.replace(/\r\n?/g, '\n');
  const { data, errors } = Papa.parse<string[]>(text, { delimiter: findDelimiter(text) });
  const table = data.map((cells) => cells.map((cell) => normalizeText(cell).replace(/[^\S\n]+/g, ' ')));
  const firstAddressIndex = table.findIndex((cells) => cells.join().includes('@'));
  if (firstAddressIndex === -1) return [];
  const headingIndex = table
    .slice(0, firstAddressIndex)
    .findLastIndex((cells) => cells.map(findColumn).includes('email'));
  const headings = table[headingIndex];
  const listColumns = (cells: string[]): (Column | undefined)[] =>
    headings?.map(findColumn) ?? listDefaultColumns(cells, groups);

  const seenEmails = new Set<string>();
  return table.flatMap((cells, index): InviteRow | [] => {
    if (index <= headingIndex || cells.every((cell) => !cell) || cells.join() === headings?.join()) return [];
    const row = { rowNumber: index + 1, ...parseRow(cells, listColumns(cells), groups) };
    if (errors.some((error) => error.row === index)) return { ...row, problem: { code: 'quotes', value: '' } };
    if (row.problem) return row;
    if (existingEmails.includes(row.email)) return { ...row, problem: { code: 'existing', value: row.email } };
    if (seenEmails.has(row.email)) return { ...row, problem: { code: 'duplicate', value: row.email } };
    seenEmails.add(row.email);
    return row;
  });
}

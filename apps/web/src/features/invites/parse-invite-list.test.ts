import { expect, it } from 'vitest';
import { parseInviteList } from './parse-invite-list';

const CONTEXT = {
  groups: [
    { id: 'office', name: 'Büro' },
    { id: 'site', name: 'Site' },
  ],
  existingEmails: ['old@firm.de'],
};

it.each([
  ['comma-separated', 'email,role,groups\neva@firm.de,manager,"Büro, Site"'],
  ['German Excel', '\uFEFFName;E-Mail-Adresse;Rolle;Gruppen\r\nRoth, Eva;Eva@Firm.de ;Manager;Büro, Site\r\n;;;\r\n'],
  ['pasted without headings', 'eva@firm.de\tmanager\tbüro\tSite'],
  ['pasted with names before the address', 'Roth\tEva\teva@firm.de\tmanager\tBüro, Site'],
  [
    'a title above reordered columns',
    'sep=;\nMitarbeiter 2026\n\nGruppe 1;Gruppe 2;Rolle;Mail\nBu\u0308ro;Site;MANAGER;Eva Roth <eva@firm.de>',
  ],
])('reads a list that is %s', (_description, text) => {
  expect(parseInviteList(text, CONTEXT)).toEqual([
    { rowNumber: expect.any(Number), email: 'eva@firm.de', role: 'manager', groupIds: ['office', 'site'] },
  ]);
});

it('makes an address without a role a member', () => {
  expect(parseInviteList('mail@firm.de', CONTEXT)).toEqual([
    { rowNumber: 1, email: 'mail@firm.de', role: 'member', groupIds: [] },
  ]);
});

it.each([
  ['max(at)firm.de', 'invalidEmail', 'max(at)firm.de'],
  [';member', 'missingEmail', ''],
  ['Admin;max@firm.de', 'invalidEmail', 'Admin'],
  ['max@firm.de;Chef', 'unknownRole', 'Chef'],
  ['max@firm.de;;Lager', 'unknownGroup', 'Lager'],
  ['max@firm.de;;B\uFFFDro', 'encoding', 'B\uFFFDro'],
  ['EVA@firm.de', 'duplicate', 'eva@firm.de'],
  ['old@firm.de', 'existing', 'old@firm.de'],
  ['max@firm.de;"member', 'quotes', ''],
])('names the row and cause for %s', (line, code, value) => {
  expect(parseInviteList(`eva@firm.de;member\n\n${line}`, CONTEXT)[1]).toMatchObject({
    rowNumber: 3,
    problem: { code, value },
  });
});

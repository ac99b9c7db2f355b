import { describe, expect, it } from 'vitest';
import { describeAuditEvent } from './describe-audit-event';

const KNOWN_ID = '00000000-0000-4000-8000-000000000001';
const UNKNOWN_ID = '00000000-0000-4000-8000-000000000002';
const context = { language: 'en', getName: (id) => (id === KNOWN_ID ? 'Roof' : undefined) };

describe('describeAuditEvent', () => {
  it.each([
    [{ field: 'title', previous: 'Old', value: 'New' }, 'Title: Old → New'],
    [{ field: 'tags', previous: [], value: ['roof', 'north'] }, 'Tags: empty → roof, north'],
    [{ field: 'folderId', previous: UNKNOWN_ID, value: KNOWN_ID }, 'Folder: not available → Roof'],
    [{ field: 'level', value: 'manage' }, 'Level: Manage'],
    [{ field: 'assignee', previous: null, value: { type: 'firm', name: 'Nord' } }, 'Responsible: empty → Nord'],
    [{ field: 'checklistItem', previous: { text: 'A', done: false }, value: { text: 'A', done: true } }, 'Ticked: A'],
    [{ field: 'checklistItem', previous: { text: 'A', done: false } }, 'Removed: A'],
  ])('describes %j', (change, expectedLine) => {
    const { changes } = describeAuditEvent({ type: 'memo-updated', details: { changes: [change] } }, context);

    expect(changes).toEqual([expectedLine]);
  });

  it('describes an erased event by its type alone', () => {
    expect(describeAuditEvent({ type: 'memo-updated', details: null }, context)).toEqual({
      title: 'Memo changed',
      changes: [],
    });
  });
});

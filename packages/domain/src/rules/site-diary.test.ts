import { describe, expect, it } from 'vitest';
import { LIMITS } from '../limits';
import { draftSiteDiary, isSharedWithFolder } from './site-diary';

const DATE = '2026-03-10';
const PHOTO_ID = '00000000-0000-4000-8000-000000000001';
const fields = [
  { id: 'date', type: 'date' },
  { id: 'firms', type: 'rows', columns: [{ id: 'firm', type: 'text' }] },
  { id: 'photos', type: 'photo' },
  ...['recordedBy', 'notes', 'completedItems', 'openedDefects', 'resolvedDefects'].map((id) => ({ id, type: 'text' })),
];
const users = [
  { id: 'anna', displayName: 'Anna' },
  { id: 'ben', displayName: 'Ben' },
];

function createMemo(overrides) {
  return {
    id: 'memo',
    kind: 'photo',
    title: 'Roof',
    description: '',
    captureDate: DATE,
    createdAt: `${DATE}T08:00:00.000Z`,
    createdBy: 'anna',
    diaryDate: null,
    defect: null,
    checklistItems: [],
    ...overrides,
  };
}

function draftReport(overrides) {
  return draftSiteDiary({
    date: DATE,
    timeZone: 'Europe/Berlin',
    fields,
    users,
    memos: [],
    previousReport: null,
    ...overrides,
  });
}

describe('draftSiteDiary', () => {
  it('lists the photos and authors of that day only', () => {
    const memos = [createMemo({ id: PHOTO_ID }), createMemo({ captureDate: '2026-03-09', createdBy: 'ben' })];

    expect(draftReport({ memos })).toEqual({ date: DATE, photos: [PHOTO_ID], recordedBy: 'Anna' });
  });

  it('writes each note on its own line', () => {
    const memos = [createMemo({ kind: 'note', title: 'Crane', description: 'Late' }), createMemo({ kind: 'note' })];

    expect(draftReport({ memos }).notes).toBe('Crane: Late\nRoof');
  });

  it("assigns a ticked item to its day in the company's time zone", () => {
    const checklistItems = [
      { text: 'Battens', doneAt: '2026-03-09T23:30:00.000Z' },
      { text: 'Tiles', doneAt: '2026-03-10T23:30:00.000Z' },
    ];

    expect(draftReport({ memos: [createMemo({ checklistItems })] }).completedItems).toBe('Battens');
  });

  it('lists an older defect only as resolved', () => {
    const defect = { number: 4, openedAt: '2026-03-02T08:00:00.000Z', resolvedAt: `${DATE}T10:00:00.000Z` };

    const answers = draftReport({ memos: [createMemo({ captureDate: '2026-03-02', defect })] });

    expect(answers).toEqual({ date: DATE, resolvedDefects: '#4 Roof' });
  });

  it('copies the firms of the previous report', () => {
    const operations = [{ type: 'formAnswer', fieldId: 'firms', value: [{ firm: 'Gerüstbau Nord' }] }];

    expect(draftReport({ previousReport: { versions: [{ operations }] } }).firms).toEqual([{ firm: 'Gerüstbau Nord' }]);
  });

  it('omits an answer whose field was removed or changed', () => {
    const answers = draftReport({ memos: [createMemo({})], fields: [{ id: 'photos', type: 'number' }] });

    expect(answers).toEqual({});
  });

  it('shortens long notes to the limit of an answer', () => {
    const memos = ['a', 'b'].map((title) => createMemo({ title, description: '🏗 roof '.repeat(1_200) }));

    expect(draftReport({ memos }).notes.length).toBeLessThanOrEqual(LIMITS.maxDescriptionLength);
  });
});

describe('isSharedWithFolder', () => {
  const access = {
    folders: ['diary', 'office'].map((id) => ({ id, pathIds: [id] })),
    audience: {
      project: { createdBy: 'anna' },
      users: [{ id: 'ben', role: 'member', active: true }],
      groups: [],
      readerGrants: [{ folderId: 'diary', principalId: 'ben' }],
    },
  };

  it("is false when a reader of the report's folder cannot read the memo", () => {
    expect(isSharedWithFolder({ folderId: 'office' }, 'diary', access)).toBe(false);
  });

  it('is true when the memo has the wider audience', () => {
    expect(isSharedWithFolder({ folderId: 'diary' }, 'office', access)).toBe(true);
  });
});

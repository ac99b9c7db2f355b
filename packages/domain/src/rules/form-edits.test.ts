import { describe, expect, it } from 'vitest';
import type { FormField } from '../schemas/forms';
import { buildAnswerOperations } from './form-edits';

const fields: FormField[] = [
  { id: 'client', type: 'text', label: 'Client' },
  { id: 'hours', type: 'number', label: 'Hours' },
  { id: 'hasDefects', type: 'yesNo', label: 'Defects?' },
  { id: 'defects', type: 'text', label: 'Defects', dependsOn: { fieldId: 'hasDefects', value: 'yes' } },
  { id: 'crew', type: 'rows', label: 'Crew', columns: [{ id: 'name', type: 'text', label: 'Name' }] },
];

describe('buildAnswerOperations', () => {
  it('returns only the changed answers', () => {
    const operations = buildAnswerOperations(fields, { client: 'Weber' }, { client: ' Weber ', hours: 0 });

    expect(operations).toEqual([{ type: 'formAnswer', fieldId: 'hours', value: 0 }]);
  });

  it('clears an emptied answer with null', () => {
    const operations = buildAnswerOperations(fields, { client: 'Weber' }, { client: '' });

    expect(operations).toEqual([{ type: 'formAnswer', fieldId: 'client', value: null }]);
  });

  it('clears the answer of a field that became hidden', () => {
    const previousAnswers = { hasDefects: 'yes', defects: 'Crack' };

    const operations = buildAnswerOperations(fields, previousAnswers, { ...previousAnswers, hasDefects: 'no' });

    expect(operations).toContainEqual({ type: 'formAnswer', fieldId: 'defects', value: null });
  });

  it('omits empty rows', () => {
    const operations = buildAnswerOperations(fields, {}, { crew: [{}, { name: 'Ali' }, { name: '' }] });

    expect(operations).toEqual([{ type: 'formAnswer', fieldId: 'crew', value: [{ name: 'Ali' }] }]);
  });
});

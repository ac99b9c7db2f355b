import { describe, expect, it } from 'vitest';
import type { FormField } from '../schemas/forms';
import { createFormField, listConditionSources, removeInvalidConditions, splitLines } from './form-field-editing';

const source: FormField = { id: 'roof', type: 'singleChoice', label: 'Roof', options: ['Flat', 'Pitched'] };
const dependent: FormField = {
  id: 'angle',
  type: 'number',
  label: 'Angle',
  dependsOn: { fieldId: 'roof', value: 'Pitched' },
};

describe('form field editing', () => {
  it('gives a new field an unused id', () => {
    expect(createFormField('text', [{ id: 'field2' }]).id).toBe('field3');
  });

  it('offers only earlier fields with fixed answers as a condition', () => {
    expect(listConditionSources([dependent, source, dependent, source], 2)).toEqual([source]);
  });

  it('keeps a valid condition', () => {
    expect(removeInvalidConditions([source, dependent])).toEqual([source, dependent]);
  });

  it.each([
    ['was removed', [dependent]],
    ['comes later', [dependent, source]],
    ['lost the option', [{ ...source, options: ['Flat'] }, dependent]],
  ])('removes a condition whose source %s', (_title, fields) => {
    expect(removeInvalidConditions(fields).some((field) => field.dependsOn)).toBe(false);
  });

  it('splits pasted lines and omits blank ones', () => {
    expect(splitLines('Flat\r\n\r\n Pitched \n')).toEqual(['Flat', 'Pitched']);
  });
});

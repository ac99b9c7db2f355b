import { expect, it } from 'vitest';
import { addDraftOperation, EMPTY_DRAFT, listOperationsToSave, redoDraftOperation, undoDraftOperation } from './draft';

const createText = (id, text = 'Crack') => ({ type: 'text', id, pageIndex: 0, x: 0, y: 0, text });
const createField = (fieldName, value) => ({ type: 'field', fieldName, value });
const createRemoval = (operationId) => ({ type: 'removeAnnotation', operationId });
const buildDraft = (...operations) => operations.reduce(addDraftOperation, EMPTY_DRAFT);

it('undoes a typed text in one step', () => {
  const draft = buildDraft(createText('a', 'C'), createText('a', 'Cr'));

  expect(undoDraftOperation(draft).operations).toEqual([]);
});

it('returns a field to its earlier value when a later visit to it is undone', () => {
  const draft = buildDraft(
    createField('name', 'Eva'),
    createField('city', 'Ulm'),
    createField('name', 'M'),
    createField('name', 'Max'),
  );

  expect(listOperationsToSave(undoDraftOperation(draft))).toContainEqual(createField('name', 'Eva'));
});

it('redoes what was undone', () => {
  const draft = buildDraft(createText('a'), createText('b'));

  expect(redoDraftOperation(undoDraftOperation(draft))).toEqual(draft);
});

it('saves nothing for a mark that was drawn and removed in the same draft', () => {
  expect(listOperationsToSave(buildDraft(createText('a'), createRemoval('a')))).toEqual([]);
});

it('saves the removal of a mark from an earlier version', () => {
  expect(listOperationsToSave(buildDraft(createRemoval('saved')))).toEqual([createRemoval('saved')]);
});

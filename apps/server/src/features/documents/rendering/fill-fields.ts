import { PdfName, PdfString, type DropdownField, type FormField, type PDF, type TextField } from '@libpdf/core';
import { ApiError, type OperationOfType } from '@project-documentation/domain';
import { setTextAppearance, setTickAppearance, type FormTarget } from './field-appearances';

type FieldValue = OperationOfType<'field'>['value'];

const OFF_STATE = 'Off';
const DEFAULT_ON_STATE = 'Yes';

function createValueError({ name, type }: FormField, value: FieldValue): ApiError {
  return new ApiError(
    'invalid_field_value',
    `value ${JSON.stringify(value)} does not fit the ${type} field "${name}"`,
    { parameters: { name } },
  );
}

function fillText(target: FormTarget, field: TextField, text: string): void {
  const { isMultiline, alignment, isComb, maxLength } = field;
  const format = { isMultiline, alignment, cellCount: isComb ? maxLength : undefined };
  field.getDict().set('V', PdfString.fromString(text));
  // A rich text value would take precedence over /V.
  field.getDict().delete('RV');
  for (const widget of field.getWidgets()) setTextAppearance(target, widget, text, format);
}

/** `text` is an option's export value or its label. */
function fillChoice(target: FormTarget, field: DropdownField, text: string): void {
  const options = field.getOptions();
  const option = options.find(({ display }) => display === text) ?? options.find(({ value }) => value === text);
  if (!option && text !== '' && !field.isEditable) throw createValueError(field, text);
  field.getDict().set('V', PdfString.fromString(option?.value ?? text));
  field.getDict().delete('I');
  for (const widget of field.getWidgets()) setTextAppearance(target, widget, option?.display ?? text);
}

/** `value` is the state name of the button to turn on. True is the first button, and false is none. */
function fillButtons(target: FormTarget, field: FormField, value: FieldValue): void {
  const widgets = field.getWidgets();
  const states = widgets.map((widget) => widget.getOnValue() ?? DEFAULT_ON_STATE);
  const state = value ? states.find((name) => value === true || name === value) : OFF_STATE;
  if (!state) throw createValueError(field, value);

  field.getDict().set('V', PdfName.of(state));
  widgets.forEach((widget, index) => {
    const isOn = states[index] === state;
    widget.setAppearanceState(isOn ? state : OFF_STATE);
    if (isOn) setTickAppearance(target, widget, state);
  });
}

function fillField(target: FormTarget, field: FormField, value: FieldValue): void {
  if (field.isReadOnly()) throw createValueError(field, value);
  if (field.type === 'checkbox' || field.type === 'radio') return fillButtons(target, field, value);
  if (typeof value !== 'string') throw createValueError(field, value);
  if (field.type === 'dropdown' || field.type === 'listbox') return fillChoice(target, field as DropdownField, value);
  const text = value.normalize('NFC');
  if (field.type !== 'text' || text.length > ((field as TextField).maxLength || Infinity))
    throw createValueError(field, value);
  fillText(target, field as TextField, text);
}

/** Acrobat shows a hybrid form's XFA data instead of its fields, and warns once its usage rights signature is broken. */
function removeXfa(pdf: PDF): void {
  pdf.getForm()?.acroForm().getDict().delete('XFA');
  pdf.getCatalog().getDict('Perms', pdf.getObject.bind(pdf))?.delete('UR3');
}

/** With /NeedAppearances, viewers redraw every field in the form's own font, which may lack characters. */
export function storeMissingAppearances(target: FormTarget): void {
  const form = target.pdf.getForm();
  if (!form?.acroForm().needAppearances) return;
  form.acroForm().getDict().delete('NeedAppearances');
  for (const field of form.getTextFields()) fillText(target, field, field.getValue());
  for (const field of form.getDropdowns()) {
    const text = field.getOptions().find(({ value }) => value === field.getValue())?.display ?? field.getValue();
    for (const widget of field.getWidgets()) setTextAppearance(target, widget, text);
  }
}

export function fillFields(target: FormTarget, operations: OperationOfType<'field'>[]): void {
  for (const { fieldName, value } of operations) {
    const fields =
      target.pdf
        .getForm()
        ?.getFields()
        .filter(({ name }) => name === fieldName) ?? [];
    if (fields.length === 0) {
      throw new ApiError('unknown_field', `the document has no field "${fieldName}"`, {
        parameters: { name: fieldName },
      });
    }
    for (const field of fields) fillField(target, field, value);
  }
  removeXfa(target.pdf);
}

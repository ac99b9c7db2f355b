import type { EditOperation } from '@project-documentation/domain';
import type { ReactNode } from 'react';
import type { PdfField } from '../pdfium';
import { FieldInput } from './FieldInput';
import type { FieldFocus } from './use-field-focus';

interface FieldLayerProps {
  fields: PdfField[];
  operations: EditOperation[];
  pageHeight: number;
  scale: number;
  isEditable: boolean;
  focus: FieldFocus;
  onOperation: (operation: EditOperation) => void;
}

/** While filling, shows every field of a page. Otherwise it shows those whose value differs from the source file. */
export function FieldLayer({ fields, operations, focus, onOperation, ...inputProps }: FieldLayerProps): ReactNode {
  const valuesByName = new Map(
    operations.flatMap((operation) => (operation.type === 'field' ? [[operation.fieldName, operation.value]] : [])),
  );
  return fields.map(
    (field, index) =>
      (inputProps.isEditable || valuesByName.has(field.name)) && (
        <FieldInput
          key={index}
          {...inputProps}
          field={field}
          value={valuesByName.get(field.name) ?? field.value}
          isActive={field === focus.activeField}
          onChange={(value) => onOperation({ type: 'field', fieldName: field.name, value })}
          onFocus={() => focus.activateField(field)}
          onStep={focus.stepField}
        />
      ),
  );
}

import { Input, Table } from '@mantine/core';
import { LIMITS, removeItem, replaceItem, type FormAnswerRow, type FormField } from '@project-documentation/domain';
import { XIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { commonText, formText } from '../../i18n/texts';
import { AddButton, IconButton } from '../../ui/buttons';
import { DataTable } from '../../ui/layout';
import { ScalarInput } from './ScalarInput';

export function RowsInput({
  field,
  rows,
  onChange,
}: {
  field: Extract<FormField, { type: 'rows' }>;
  rows: FormAnswerRow[];
  onChange: (rows: FormAnswerRow[]) => void;
}): ReactNode {
  return (
    <Input.Wrapper label={field.label} labelElement="div" withAsterisk={field.required}>
      <DataTable headings={[...field.columns.map(({ label }) => label), '']}>
        {rows.map((row, index) => (
          <Table.Tr key={index}>
            {field.columns.map((column) => (
              <Table.Td key={column.id} valign="top">
                <ScalarInput
                  isCell
                  field={column}
                  value={row[column.id]}
                  onChange={(value) => onChange(replaceItem(rows, index, { ...row, [column.id]: value }))}
                />
              </Table.Td>
            ))}
            <Table.Td w={32} px={0}>
              <IconButton icon={XIcon} label={commonText.remove} onClick={() => onChange(removeItem(rows, index))} />
            </Table.Td>
          </Table.Tr>
        ))}
      </DataTable>
      <AddButton
        size="xs"
        variant="subtle"
        mt={4}
        disabled={rows.length >= LIMITS.maxRowsPerFormField}
        onClick={() => onChange([...rows, {}])}
      >
        {formText.addRow}
      </AddButton>
    </Input.Wrapper>
  );
}

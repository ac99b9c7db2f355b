import { radii, spacing } from '@project-documentation/design-tokens';
import {
  LIMITS,
  moveItem,
  removeItem,
  replaceItem,
  type FormAnswerRow,
  type FormColumn,
} from '@project-documentation/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, createStyles, Field, Inline, ItemMenuButton, Stack, Text, type FieldProps } from '../../ui';
import { AnswerInput } from './AnswerInput';

interface RowsInputProps extends FieldProps {
  columns: FormColumn[];
  rows: FormAnswerRow[];
  onChange: (rows: FormAnswerRow[]) => void;
}

export function RowsInput({ columns, rows, onChange, ...fieldProps }: RowsInputProps): ReactNode {
  const { t } = useTranslation(['forms', 'common']);
  const styles = useStyles();
  return (
    <Field {...fieldProps}>
      <Stack gap="sm">
        {rows.map((row, index) => {
          const name = t('rowNumber', { number: index + 1 });
          return (
            <Stack key={index} gap="sm" style={styles.row}>
              <Inline style={styles.header}>
                <Text variant="overline">{name}</Text>
                <ItemMenuButton
                  name={name}
                  index={index}
                  count={rows.length}
                  onMove={(offset) => onChange(moveItem(rows, index, offset))}
                  onRemove={() => onChange(removeItem(rows, index))}
                />
              </Inline>
              {columns.map((column) => (
                <AnswerInput
                  key={column.id}
                  field={column}
                  label={column.label}
                  answer={row[column.id]}
                  onChange={(cell) =>
                    onChange(replaceItem(rows, index, { ...row, [column.id]: cell as FormAnswerRow[string] }))
                  }
                />
              ))}
            </Stack>
          );
        })}
        {rows.length < LIMITS.maxRowsPerFormField && (
          <Button
            label={t('addRow')}
            accessibilityLabel={`${t('addRow')}: ${fieldProps.label}`}
            icon="plus"
            variant="secondary"
            onPress={() => onChange([...rows, {}])}
          />
        )}
      </Stack>
    </Field>
  );
}

const useStyles = createStyles((colors) => ({
  row: { padding: spacing.md, paddingTop: 0, borderRadius: radii.md, backgroundColor: colors.background },
  header: { justifyContent: 'space-between', marginRight: -spacing.md, marginBottom: -spacing.sm },
}));

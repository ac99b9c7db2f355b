import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { TextFieldProps } from './Field';
import { FormTextField, SubmitButton } from './FormFields';
import { Sheet } from './Sheet';
import { Stack } from './Stack';
import { useSchemaForm } from './use-schema-form';

interface TextPromptSheetProps extends Pick<
  TextFieldProps,
  'label' | 'hint' | 'inputMode' | 'autoCapitalize' | 'autoCorrect' | 'multiline'
> {
  title: string;
  schema: z.ZodType<string, string>;
  initialValue?: string;
  /** The sheet closes when this succeeds, and otherwise shows the error. */
  onSubmit: (value: string) => unknown;
  onClose: () => void;
}

/** Asks for one text, such as a name. */
export function TextPromptSheet(props: TextPromptSheetProps): ReactNode {
  const { title, schema, initialValue = '', onSubmit, onClose, ...fieldProps } = props;
  const { t } = useTranslation();
  const form = useSchemaForm({
    schema: z.object({ value: schema }),
    defaultValues: { value: initialValue },
    inputByErrorCode: { name_taken: 'value' },
    onSubmit: async ({ value }) => {
      await onSubmit(value);
      onClose();
    },
  });
  return (
    <Sheet title={title} onClose={onClose}>
      <Stack padding="lg" gap="lg">
        <FormTextField form={form} name="value" autoFocus onSubmitEditing={form.submit} {...fieldProps} />
        <SubmitButton form={form} label={t('save')} />
      </Stack>
    </Sheet>
  );
}

import type { FieldValues } from 'react-hook-form';
import { useCloseGuard } from './use-close-guard';
import { useSchemaForm, type SchemaForm, type SchemaFormOptions } from './use-schema-form';

/** The form of a screen that closes after saving, and asks before unsaved input is discarded. */
export function useEditorForm<Input extends FieldValues, Output>(
  options: SchemaFormOptions<Input, Output>,
): SchemaForm<Input, Output> & { closeScreen: () => void } {
  const form = useSchemaForm({ ...options, onSubmit: saveAndClose });
  const closeScreen = useCloseGuard(form.formState.isDirty);

  async function saveAndClose(values: Output): Promise<void> {
    await options.onSubmit(values);
    closeScreen();
  }

  return { ...form, closeScreen };
}

import type { ReactNode } from 'react';
import { useController, useFormState, type FieldValues, type Path } from 'react-hook-form';
import { Banner } from './Banner';
import { Button, type ButtonProps } from './Button';
import { TextField, type TextFieldProps } from './Field';
import type { SchemaForm } from './use-schema-form';

interface FormProps<Input extends FieldValues, Output> {
  form: SchemaForm<Input, Output>;
}

export function FormTextField<Input extends FieldValues, Output>(
  props: FormProps<Input, Output> &
    TextFieldProps & {
      name: Path<Input>;
      /** An empty input then omits the value. */
      isOptional?: boolean;
    },
): ReactNode {
  const { form, name, isOptional, ...textFieldProps } = props;
  const { field, fieldState } = useController({ control: form.control, name });
  const { ref, value, onChange, onBlur } = field;
  return (
    <TextField
      ref={ref}
      value={value ?? ''}
      onChangeText={(text) => onChange(isOptional && text === '' ? undefined : text)}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...textFieldProps}
    />
  );
}

/** Submits the form, and shows the error that belongs to no input. */
export function SubmitButton<Input extends FieldValues, Output>(
  props: FormProps<Input, Output> & Omit<ButtonProps, 'onPress'>,
): ReactNode {
  const { form, ...buttonProps } = props;
  const { errors, isSubmitting } = useFormState({ control: form.control });
  return (
    <>
      {errors.root?.message !== undefined && <Banner tone="danger" message={errors.root.message} />}
      <Button {...buttonProps} isLoading={isSubmitting} onPress={form.submit} />
    </>
  );
}

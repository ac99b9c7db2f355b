import { Alert, Button, Stack } from '@mantine/core';
import { useForm, type UseFormReturnType } from '@mantine/form';
import { ApiError, createValidationError, listFieldErrors } from '@project-documentation/domain';
import { describeError, describeErrorCode } from '@project-documentation/translations';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { language } from '../i18n/language';
import { commonText } from '../i18n/texts';
import { describeFieldErrors } from './form-errors';
import type { Tone } from './theme';

interface SchemaFormProps<Values extends Record<string, unknown>, Output> {
  schema: z.ZodType<Output>;
  initialValues: Values;
  /** Converts the inputs' values to what the schema expects. */
  toInput?: (values: Values) => unknown;
  submitLabel?: string;
  submitTone?: Tone;
  onSubmit: (output: Output) => Promise<unknown>;
  children: (form: UseFormReturnType<Values>) => ReactNode;
}

/** Validates with the schema that the server uses, and shows errors of either beside their fields. */
export function SchemaForm<Values extends Record<string, unknown>, Output>({
  schema,
  initialValues,
  toInput = (values) => values,
  submitLabel = commonText.save,
  submitTone,
  onSubmit,
  children,
}: SchemaFormProps<Values, Output>): ReactNode {
  const form = useForm<Values>({ initialValues });
  const { mutate, error, isPending } = useMutation({
    async mutationFn(values: Values) {
      const result = schema.safeParse(toInput(values));
      if (!result.success) throw createValidationError(listFieldErrors(result.error));
      await onSubmit(result.data);
    },
    onError(submitError) {
      if (submitError instanceof ApiError) form.setErrors(describeFieldErrors(submitError.errors));
    },
  });

  return (
    <form noValidate onSubmit={form.onSubmit((values) => mutate(values))}>
      <Stack>
        {children(form)}
        <Stack className="form-footer">
          {error && (
            <Alert color="danger">
              {error instanceof ApiError
                ? describeErrorCode(error.code, language, error.parameters)
                : describeError(error, language)}
            </Alert>
          )}
          <Button type="submit" variant="filled" ml="auto" color={submitTone} loading={isPending}>
            {submitLabel}
          </Button>
        </Stack>
      </Stack>
    </form>
  );
}

import {
  ApiError,
  listFieldErrors,
  type ErrorCode,
  type FieldError,
  type Language,
} from '@project-documentation/domain';
import { describeError, describeFieldError } from '@project-documentation/translations';
import {
  useForm,
  type DefaultValues,
  type FieldErrors,
  type FieldValues,
  type Path,
  type Resolver,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { useLanguage } from '../i18n/use-language';

/** An error in `tags.2` is shown beside the input `tags`. */
const getInputName = ({ field }: FieldError): string => field.replace(/\..*/, '');

function createResolver<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  language: Language,
): Resolver<Input, unknown, Output> {
  return (values) => {
    const result = schema.safeParse(values);
    if (result.success) return { values: result.data, errors: {} };
    const errors: Record<string, { type: string; message: string }> = {};
    for (const error of listFieldErrors(result.error)) {
      errors[getInputName(error)] ??= { type: error.code, message: describeFieldError(error, language) };
    }
    return { values: {}, errors: errors as FieldErrors<Input> };
  };
}

export interface SchemaFormOptions<Input extends FieldValues, Output> {
  schema: z.ZodType<Output, Input>;
  defaultValues: NoInfer<DefaultValues<Input>>;
  onSubmit: (values: Output) => unknown;
  /** The input beside which a refusal is shown. Any other error appears above the SubmitButton. */
  inputByErrorCode?: Partial<Record<ErrorCode, NoInfer<Path<Input>>>>;
}

export interface SchemaForm<Input extends FieldValues, Output> extends UseFormReturn<Input, unknown, Output> {
  submit: () => void;
}

/** A form that validates with the server's own schema, and shows the server's refusals in the same way. */
export function useSchemaForm<Input extends FieldValues, Output>(
  options: SchemaFormOptions<Input, Output>,
): SchemaForm<Input, Output> {
  const { schema, defaultValues, onSubmit, inputByErrorCode } = options;
  const language = useLanguage();
  const form = useForm<Input, unknown, Output>({ defaultValues, resolver: createResolver(schema, language) });

  function findInputName(error: unknown): Path<Input> | undefined {
    if (!(error instanceof ApiError)) return undefined;
    const name = error.errors[0] && getInputName(error.errors[0]);
    return name && name in form.getValues() ? (name as Path<Input>) : inputByErrorCode?.[error.code];
  }

  async function submitValues(values: Output): Promise<void> {
    try {
      await onSubmit(values);
    } catch (error) {
      form.setError(findInputName(error) ?? 'root', { message: describeError(error, language) });
    }
  }

  return { ...form, submit: () => void form.handleSubmit(submitValues)() };
}

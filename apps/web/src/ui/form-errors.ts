import type { UseFormReturnType } from '@mantine/form';
import type { FieldError } from '@project-documentation/domain';
import { describeFieldError } from '@project-documentation/translations';
import type { ReactNode } from 'react';
import { language } from '../i18n/language';

/** Returns the first error at `path` or below it, such as that of `tags.2` for `tags`. */
export function findNestedError(errors: Record<string, ReactNode>, path: string): ReactNode {
  return Object.entries(errors).find(([field]) => `${field}.`.startsWith(`${path}.`))?.[1];
}

/** The props of an input that edits a whole list. */
export function getListInputProps<Values>(
  form: UseFormReturnType<Values>,
  path: string,
): ReturnType<UseFormReturnType<Values>['getInputProps']> {
  return { ...form.getInputProps(path), error: findNestedError(form.errors, path) };
}

/** Maps each field to the message of its first error. */
export function describeFieldErrors(errors: FieldError[]): Record<string, string> {
  return Object.fromEntries(errors.toReversed().map((error) => [error.field, describeFieldError(error, language)]));
}

import { ApiError, LIMITS, type ErrorCode, type FieldError, type Language } from '@project-documentation/domain';
import { errorTranslations } from './errors';
import { formatFileSize, formatMessage, formatNumber } from './formats';

/** The message to show beside a field. */
export function describeFieldError({ code, limit }: Pick<FieldError, 'code' | 'limit'>, language: Language): string {
  return formatMessage(errorTranslations[language].fields[code], { limit: formatNumber(limit ?? 0, language) });
}

export function describeErrorCode(
  code: ErrorCode,
  language: Language,
  parameters: ApiError['parameters'] = {},
): string {
  // A newer server may send a code that this client does not know.
  const messages: Partial<Record<ErrorCode, string>> = errorTranslations[language].codes;
  return formatMessage(messages[code] ?? errorTranslations[language].unexpected, {
    ...parameters,
    limit: formatNumber(Number(parameters.limit ?? 0), language),
    limitSize: formatFileSize(Number(parameters.limit ?? LIMITS.maxFileSizeBytes), language),
  });
}

/** The message for anything that a request can throw. */
export function describeError(error: unknown, language: Language): string {
  if (error instanceof ApiError) {
    const [fieldError] = error.errors;
    return fieldError
      ? describeFieldError(fieldError, language)
      : describeErrorCode(error.code, language, error.parameters);
  }
  const isNetworkError = error instanceof Error && error.name === 'NetworkError';
  return errorTranslations[language][isNetworkError ? 'network' : 'unexpected'];
}

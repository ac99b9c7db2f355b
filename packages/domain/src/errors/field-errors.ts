import type { z } from 'zod';
import type { FieldError } from './problem';

type Classification = Pick<FieldError, 'code' | 'limit'>;

function classifyIssue(issue: z.core.$ZodIssue): Classification {
  switch (issue.code) {
    case 'too_small': {
      const limit = Number(issue.minimum);
      if (issue.origin !== 'string' && issue.origin !== 'array') return { code: 'too_small', limit };
      return limit === 1 ? { code: 'required' } : { code: 'too_short', limit };
    }
    case 'too_big': {
      const limit = Number(issue.maximum);
      if (issue.origin === 'string') return { code: 'too_long', limit };
      return { code: issue.origin === 'array' ? 'too_many' : 'too_large', limit };
    }
    case 'invalid_type':
      return { code: issue.input === undefined ? 'required' : 'invalid' };
    case 'invalid_format':
      return { code: issue.format === 'email' ? 'invalid_email' : 'invalid' };
    case 'invalid_union': {
      // Only an alternative of the value's own type can find it too big.
      const sizeIssue = issue.errors.flat().find(({ code }) => code === 'too_big');
      return sizeIssue ? classifyIssue(sizeIssue) : { code: 'invalid' };
    }
    case 'custom':
      // A refinement states its own code and limit in `params`.
      return { code: 'invalid', ...(issue.params as Partial<Classification> | undefined) };
    default:
      return { code: 'invalid' };
  }
}

/** Converts schema issues to field errors, so that forms and the server report the same input in the same way. */
export function listFieldErrors(error: z.ZodError): FieldError[] {
  return error.issues.map((issue) => ({
    field: issue.path.join('.'),
    ...classifyIssue(issue),
    message: issue.message,
  }));
}

import { createValidationError, listFieldErrors } from '@project-documentation/domain';
import type { FastifyInstance } from 'fastify';
import type { z } from 'zod';

const MAX_REPORTED_ERRORS = 20;

export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input, { reportInput: true });
  if (!result.success) throw createValidationError(listFieldErrors(result.error).slice(0, MAX_REPORTED_ERRORS));
  return result.data;
}

export function configureValidation(app: FastifyInstance): void {
  app.setValidatorCompiler<z.ZodType>(({ schema }) => (input: unknown) => ({ value: parseInput(schema, input ?? {}) }));

  // Many HTTP clients declare JSON on every request, also on one without a body.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) => {
    if (body === '') done(null, undefined);
    else void parseJson(request, body, done);
  });
}

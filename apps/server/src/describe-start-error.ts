import { unwrapQueryError } from './database/database-errors';

export function describeStartError(error: unknown): string {
  const { code, message, port } = unwrapQueryError(error) as NodeJS.ErrnoException & { port?: number };
  if (code === 'EADDRINUSE')
    return `PORT: ${port} is in use. Stop the program that listens on it, or choose another port.`;
  const isDatabaseProblem = ['ECONNREFUSED', 'ENOTFOUND', 'EAI_AGAIN', '28000', '28P01', '3D000'].includes(code ?? '');
  return isDatabaseProblem
    ? `DATABASE_URL: cannot connect (${message || code}). Start PostgreSQL, or correct this setting.`
    : message;
}

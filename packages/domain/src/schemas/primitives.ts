import { z } from 'zod';
import { LIMITS } from '../limits';
import { normalizeText } from '../rules/text';

export const idSchema = z.guid().toLowerCase();
export const idListSchema = z.array(idSchema).max(LIMITS.maxIdsPerRequest);
export const idParamsSchema = z.object({ id: idSchema });

// PostgreSQL has no year 0, and timestamps are compared as text, which needs four-digit years.
const hasSupportedYear = (value: string): boolean => value >= '1900' && value < '3000';

/** ISO 8601. Responses are always UTC with milliseconds, so they can be compared as text. */
export const timestampSchema = z.iso.datetime({ offset: true }).refine(hasSupportedYear, 'year must be 1900 to 2999');

/** yyyy-mm-dd. */
export const dateSchema = z.iso.date().refine(hasSupportedYear, 'year must be 1900 to 2999');

export function createTextSchema(minLength: number, maxLength: number): z.ZodString {
  return z.string().overwrite(normalizeText).min(minLength).max(maxLength);
}

export const nameSchema = createTextSchema(1, LIMITS.maxNameLength);
export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

/** A fraction of the displayed page's width or height, from its top left corner. */
export const pageFractionSchema = z.number().min(0).max(1);
export const pageIndexSchema = z.int().min(0).max(100_000);

export const emailSchema = createTextSchema(1, LIMITS.maxEmailLength)
  .toLowerCase()
  .check(z.email({ pattern: /^[^\s@",;:<>()]+@[^\s@",;:<>()]+\.[^\s@",;:<>().]{2,}$/ }));

export const queryFlagSchema = z.union([z.boolean(), z.stringbool()]);

export const pageQuerySchema = z.object({
  cursor: z.string().max(500).optional().describe('The `nextCursor` of the previous page.'),
  limit: z.coerce.number<number>().int().min(1).max(LIMITS.maxPageSize).default(50),
});
export type PageQuery = z.infer<typeof pageQuerySchema>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<ItemSchema extends z.ZodType>(
  itemSchema: ItemSchema,
): z.ZodObject<{ items: z.ZodArray<ItemSchema>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

export function createBase64Schema(maxBytes: number): z.ZodString {
  return z
    .string()
    .min(1)
    .regex(/^[A-Za-z0-9+/]*={0,2}$/)
    .refine((text) => Math.floor((text.replace(/=+$/, '').length * 3) / 4) <= maxBytes, {
      message: `decoded size exceeds the limit of ${maxBytes} bytes`,
      params: { code: 'too_large', limit: maxBytes },
    });
}

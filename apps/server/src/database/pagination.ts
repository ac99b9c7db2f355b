import { ApiError, idSchema, timestampSchema, type Page, type PageQuery } from '@project-documentation/domain';
import { z } from 'zod';

export function encodeCursor(position: unknown): string {
  return Buffer.from(JSON.stringify(position)).toString('base64url');
}

export function decodeCursor<Position>(cursor: string, schema: z.ZodType<Position>): Position {
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new ApiError('invalid_cursor', 'cursor was not issued by this route');
  }
}

/** Builds a page from rows that were selected with `limit + 1`. */
export function buildPage<Item>(rows: Item[], limit: number, getPosition: (lastItem: Item) => unknown): Page<Item> {
  const items = rows.slice(0, limit);
  const lastItem = items.at(-1);
  return {
    items,
    nextCursor: rows.length > limit && lastItem !== undefined ? encodeCursor(getPosition(lastItem)) : null,
  };
}

/** The page of a route that always returns its whole list. */
export function buildCompletePage<Item>(items: Item[]): Page<Item> {
  return { items, nextCursor: null };
}

export function decodeOffset(cursor: string | undefined): number {
  return cursor ? decodeCursor(cursor, z.int32().min(0)) : 0;
}

/** Pages a list that is small enough to load whole. */
export function slicePage<Item>(items: Item[], { cursor, limit }: PageQuery): Page<Item> {
  const offset = decodeOffset(cursor);
  return buildPage(items.slice(offset, offset + limit + 1), limit, () => offset + limit);
}

const timePositionSchema = z.object({ createdAt: timestampSchema, id: idSchema });
type TimePosition = z.infer<typeof timePositionSchema>;

/** For lists that are ordered by createdAt and id, newest first. Without a cursor, every row is before the result. */
export function decodeTimePosition(cursor: string | undefined): TimePosition {
  return cursor
    ? decodeCursor(cursor, timePositionSchema)
    : { createdAt: 'infinity', id: '00000000-0000-0000-0000-000000000000' };
}

export function getTimePosition({ createdAt, id }: TimePosition): TimePosition {
  return { createdAt, id };
}

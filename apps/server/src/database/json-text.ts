// Long lists leave PostgreSQL as finished JSON. Parsing their rows and serializing them again took most of the
// server's time.
import { Column, is, sql, type SQL } from 'drizzle-orm';

/** JSON that parses to Value. */
export type JsonText<Value> = string & { readonly value?: Value };

export const parseJsonText = <Value>(text: JsonText<Value>): Value => JSON.parse(text) as Value;

/** A list in a response whose items are already serialized. */
export class JsonList<Item> {
  constructor(readonly texts: JsonText<Item>[]) {}
}

/** A response in which any top-level list may be a JsonList. */
export type WithJsonLists<Response> = {
  [Key in keyof Response]: Response[Key] | (Response[Key] extends (infer Item)[] ? JsonList<Item> : never);
};

/** Both objects must have at least one field. */
export function addJsonFields<Value, Fields>(text: JsonText<Value>, fields: Fields): JsonText<Value & Fields> {
  return `${text.slice(0, -1)},${JSON.stringify(fields).slice(1)}`;
}

function separateByCommas(items: (string | string[])[]): string[] {
  return items.flatMap((item) => [','].concat(item)).slice(1);
}

/** Ten times as fast as encoding the joined text. */
function encodeParts(parts: string[]): Buffer {
  const buffer = Buffer.allocUnsafe(parts.reduce((byteCount, part) => byteCount + Buffer.byteLength(part), 0));
  let offset = 0;
  for (const part of parts) offset += buffer.write(part, offset);
  return buffer.subarray(0, offset);
}

export function serializeResponse(response: object): Buffer {
  const members = Object.entries(response)
    .filter(([, value]) => value !== undefined)
    .map(([key, value]: [string, unknown]) => [
      `${JSON.stringify(key)}:`,
      ...(value instanceof JsonList ? ['[', ...separateByCommas(value.texts), ']'] : [JSON.stringify(value)]),
    ]);
  return encodeParts(['{', ...separateByCommas(members), '}']);
}

function encodeColumn(column: Column): SQL {
  const type = column.getSQLType();
  if (type.startsWith('timestamp')) return sql`'"' || to_char(${column}, 'YYYY-MM-DD"T"HH24:MI:SS.MS') || 'Z"'`;
  if (type === 'uuid' || type === 'date') return sql`'"' || ${column}::text || '"'`;
  return type === 'text' ? sql`to_json(${column})::text` : sql`${column}::text`;
}

/** A field is a column, or an expression that yields JSON text. */
export function buildJsonObject<Value>(fields: Record<keyof Value, Column | SQL>): SQL<JsonText<Value>> {
  const members = Object.entries<Column | SQL>(fields).map(
    ([name, field], index) =>
      sql`${sql.raw(`'${index === 0 ? '{' : ','}"${name}":'`)}, coalesce(${is(field, Column) ? encodeColumn(field) : field}, 'null')`,
  );
  return sql`concat(${sql.join(members, sql`, `)}, '}')`;
}

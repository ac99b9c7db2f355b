import type { z } from 'zod';

export type JsonSchema = z.core.JSONSchema.JSONSchema;

const EXAMPLES_BY_FORMAT: Record<string, string> = {
  uuid: '3f2b8c1e-7a4d-4e9b-b6c5-0d1e2f3a4b5c',
  date: '2027-03-01',
  'date-time': '2027-03-01T08:30:00.000Z',
  email: 'erika@example.com',
  uri: 'https://erp.example.com/webhooks',
};

const EXAMPLES_BY_FIELD: Record<string, unknown> = {
  name: 'Lindenweg 12',
  displayName: 'Erika Muster',
  companyName: 'Muster Bau GmbH',
  email: 'erika@example.com',
  password: 'a long passphrase',
  newPassword: 'another long passphrase',
  title: 'South roof finished',
  description: 'Every third tile is clipped.',
  body: '@Site please check the gutter.',
  tags: ['roof'],
  address: 'Lindenweg 12, 70597 Stuttgart',
  lat: 48.7758,
  lng: 9.1829,
  timeZone: 'Europe/Berlin',
  fileName: 'roof.jpg',
  mimeType: 'image/jpeg',
  sizeBytes: 3_481_920,
  sha256: '5d41402abc4b2a76b9719d911017c5925d41402abc4b2a76b9719d911017c592',
  imageBase64: 'iVBORw0KGgo=',
  fileBase64: 'UEsDBA==',
  folderTree: [{ name: 'Photos', children: [{ name: 'Roof', children: [] }] }],
  nextCursor: null,
};

/** Request examples show these optional fields beside the required ones. */
const SHOWN_OPTIONAL_FIELDS = [
  'companyName',
  'displayName',
  'name',
  'title',
  'description',
  'tags',
  'address',
  'templateId',
  'projectId',
];

/** Builds a value that the schema accepts. */
export function buildExample(schema: JsonSchema, components: Record<string, JsonSchema>, fieldName = ''): unknown {
  const buildNested = (nested: unknown, name = fieldName): unknown =>
    buildExample(nested as JsonSchema, components, name);
  if (fieldName in EXAMPLES_BY_FIELD) return EXAMPLES_BY_FIELD[fieldName];
  if (schema.$ref) return buildNested(components[schema.$ref.replace(/.*\//, '')]);
  const firstAlternative = (schema.anyOf ?? schema.oneOf)?.[0];
  if (firstAlternative) return buildNested(firstAlternative);

  switch ([schema.type].flat()[0]) {
    case 'object': {
      const entries = Object.entries(schema.properties ?? {}).filter(
        ([name]) => schema.required?.includes(name) || SHOWN_OPTIONAL_FIELDS.includes(name),
      );
      return Object.fromEntries(entries.map(([name, property]) => [name, buildNested(property, name)]));
    }
    case 'array':
      return [buildNested(schema.items)];
    case 'string':
      return schema.const ?? schema.enum?.[0] ?? EXAMPLES_BY_FORMAT[schema.format ?? ''] ?? fieldName;
    case 'integer':
      return Math.max(schema.minimum ?? 1, 1);
    case 'number':
      return 0.5;
    case 'boolean':
      return false;
    default:
      return null;
  }
}

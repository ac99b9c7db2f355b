import * as domain from '@project-documentation/domain';
import { z } from 'zod';
import { buildErrorResponses, listErrorCodes } from './error-responses';
import { buildExample, type JsonSchema } from './examples';
import { PROTOCOL_PATHS, WEBHOOK_HEADERS } from './protocol-paths';

const DESCRIPTION = `The phone app, the web client and integrations use these same routes.

- Send an API key or an access token as \`Authorization: Bearer\`. A key acts with its creator's access, and a read key can only GET.
- Lists are \`{ items, nextCursor }\` and take \`cursor\` and \`limit\`.
- Errors are RFC 9457 problem details. Branch on their \`code\`.
- Repeating a write with the same \`Idempotency-Key\` header within 30 days returns its first result.`;

const NAMED_SCHEMAS = {
  Problem: domain.problemSchema,
  User: domain.userSchema,
  Group: domain.groupSchema,
  Company: domain.companySchema,
  Template: domain.templateSchema,
  FormTemplate: domain.formTemplateSchema,
  Project: domain.projectSchema,
  Folder: domain.folderSchema,
  Memo: domain.memoSchema,
  MemoSummary: domain.memoSummarySchema,
  MemoVersion: domain.memoVersionSchema,
  EditOperation: domain.editOperationSchema,
  Comment: domain.commentSchema,
  ShareLink: domain.shareLinkSchema,
  Report: domain.reportSchema,
  ReportSettings: domain.reportSettingsSchema,
  Webhook: domain.webhookSchema,
  WebhookDelivery: domain.webhookDeliverySchema,
};
for (const [id, schema] of Object.entries(NAMED_SCHEMAS)) z.globalRegistry.add(schema, { id });

const webhookPayloadSchema = z.object({
  type: domain.webhookEventSchema,
  timestamp: domain.timestampSchema,
  data: z.object({
    id: domain.idSchema.describe('The project, folder, memo, version or comment that the type names.'),
    projectId: domain.idSchema,
    projectExternalId: z.string().nullable(),
    memoId: domain.idSchema.nullable(),
    actorId: domain.idSchema,
  }),
});

type Components = Record<string, JsonSchema>;

/** Adds the named schemas that it meets to `components`, and refers to them. */
function convertSchema(schema: z.ZodType, components: Components): JsonSchema {
  const json = JSON.stringify(
    z.toJSONSchema(z.object({ value: schema }), { io: 'input' }),
    (_key, value: JsonSchema | null) => (value?.format && value.pattern ? { ...value, pattern: undefined } : value),
  );
  const wrapper = JSON.parse(json.replaceAll('#/$defs/', '#/components/schemas/')) as JsonSchema;
  Object.assign(components, wrapper.$defs);
  return wrapper.properties?.value as JsonSchema;
}

function buildJsonContent(zodSchema: z.ZodType, components: Components): object {
  const schema = convertSchema(zodSchema, components);
  return { 'application/json': { schema, example: buildExample(schema, components) } };
}

function listParameters(
  location: 'path' | 'query',
  zodSchema: z.ZodObject | undefined,
  components: Components,
): object[] {
  const { properties = {}, required = [] } = zodSchema ? convertSchema(zodSchema, components) : {};
  return Object.entries(properties).map(([name, schema]) => ({
    name,
    in: location,
    required: required.includes(name),
    description: (schema as JsonSchema).description,
    schema,
  }));
}

function buildRequestBody(route: domain.Route, components: Components): object | undefined {
  if (route === domain.routes.uploadFile) {
    return {
      required: true,
      content: {
        'multipart/form-data': {
          schema: convertSchema(domain.multipartFieldsSchema.extend({ file: z.file() }), components),
        },
      },
    };
  }
  return route.body && { required: true, content: buildJsonContent(route.body, components) };
}

function buildSuccessResponse(route: domain.Route, components: Components): object {
  if (route.returnsFile)
    return {
      200: { description: 'The file. A stored file supports `Range` and `If-None-Match`.', content: { '*/*': {} } },
    };
  if (!route.response) return { 204: { description: 'Done.' } };
  return { [route.status ?? 200]: { description: 'Success.', content: buildJsonContent(route.response, components) } };
}

export function buildOpenApiDocument(publicUrl: string): object {
  const components: Components = {};
  convertSchema(domain.problemSchema, components);

  const paths: Record<string, Record<string, object>> = {};
  for (const [tag, routes] of Object.entries(domain.routesByTag)) {
    for (const [operationId, route] of Object.entries(routes)) {
      (paths[route.url.replace(/:(\w+)/g, '{$1}')] ??= {})[route.method.toLowerCase()] = {
        operationId,
        tags: [tag],
        summary: route.summary,
        description: route.authentication === 'session' ? 'Needs an access token. An API key is refused.' : undefined,
        security: route.authentication === 'none' ? [] : undefined,
        parameters: [
          ...listParameters('path', route.params, components),
          ...listParameters('query', route.query, components),
        ],
        requestBody: buildRequestBody(route, components),
        responses: {
          ...buildSuccessResponse(route, components),
          ...buildErrorResponses(listErrorCodes(operationId, route)),
        },
      };
    }
  }

  const webhookOperation = {
    summary: 'An event, signed as Standard Webhooks specifies',
    security: [],
    parameters: WEBHOOK_HEADERS,
    requestBody: { content: buildJsonContent(webhookPayloadSchema, components) },
    responses: { '2XX': { description: 'Any other answer, or none within 15 seconds, is retried 5 times.' } },
  };
  return {
    openapi: '3.1.0',
    info: { title: 'Project Documentation API', version: '1', description: DESCRIPTION },
    servers: [{ url: publicUrl }],
    security: [{ bearer: [] }],
    paths: { ...paths, ...PROTOCOL_PATHS },
    webhooks: { event: { post: webhookOperation } },
    components: { schemas: components, securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
  };
}

import { EVENTS_PATH } from '@project-documentation/domain';
import { TUS_PATH } from '../uploads/create-upload';
import { buildErrorResponses } from './error-responses';

const buildHeader = (name: string, example: string): object => ({
  name,
  in: 'header',
  required: true,
  schema: { type: 'string' },
  example,
});

const offsetResponse = {
  description: 'The number of stored bytes.',
  headers: { 'Upload-Offset': { schema: { type: 'integer' } } },
};
const tusErrors = buildErrorResponses([
  'unauthenticated',
  'no_access',
  'upload_offset_mismatch',
  'upload_locked',
  'checksum_mismatch',
  'file_type_refused',
  'storage_full',
]);

/** The routes that are not JSON and therefore not in the route table. */
export const PROTOCOL_PATHS = {
  [`${TUS_PATH}/{id}`]: {
    parameters: [
      { name: 'id', in: 'path', required: true, schema: { type: 'string', format: 'uuid' } },
      buildHeader('Tus-Resumable', '1.0.0'),
    ],
    head: {
      operationId: 'getUploadOffset',
      tags: ['Files'],
      summary: 'tus 1.0: get the offset, with the upload token; ends an open PATCH',
      responses: { 200: offsetResponse, ...tusErrors },
    },
    patch: {
      operationId: 'appendUploadBytes',
      tags: ['Files'],
      summary: 'tus 1.0: send bytes, with the upload token; the last request answers after the version is stored',
      parameters: [buildHeader('Upload-Offset', '0')],
      requestBody: { required: true, content: { 'application/offset+octet-stream': {} } },
      responses: { 204: offsetResponse, ...tusErrors },
    },
  },
  [EVENTS_PATH]: {
    get: {
      operationId: 'subscribeToEvents',
      tags: ['Sync'],
      summary: 'Open a WebSocket that announces changes by id',
      description:
        'Pass the token as a bearer token, or offer the subprotocols `bearer` and the token. Close code 4401 means that it is invalid.',
      parameters: [{ name: 'projectId', in: 'query', schema: { type: 'string', format: 'uuid' } }],
      responses: {
        101: {
          description: 'Messages such as `{"type":"comment-created","projectId":"…","memoId":"…","commentId":"…"}`.',
        },
      },
    },
  },
  '/health': {
    get: {
      operationId: 'getHealth',
      tags: ['Operation'],
      summary: 'Whether the process runs',
      security: [],
      responses: { 200: { description: 'It does.' } },
    },
  },
  '/ready': {
    get: {
      operationId: 'getReadiness',
      tags: ['Operation'],
      summary: 'Whether the database and the storage answer',
      security: [],
      responses: { 200: { description: 'They do.' }, ...buildErrorResponses(['service_unavailable']) },
    },
  },
};

export const WEBHOOK_HEADERS = [
  buildHeader('webhook-id', '3f2b8c1e-7a4d-4e9b-b6c5-0d1e2f3a4b5c'),
  buildHeader('webhook-timestamp', '1803889800'),
  buildHeader('webhook-signature', 'v1,K5oZ…'),
];

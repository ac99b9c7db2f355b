import { ERROR_STATUS_BY_CODE, type ErrorCode, type Route, type routes } from '@project-documentation/domain';
import { groupRows } from '../../database/queries';

const MEMO_WRITE_CODES: ErrorCode[] = ['project_archived', 'memo_deleted'];
const FOLDER_WRITE_CODES: ErrorCode[] = ['project_archived', 'folder_deleted'];
const FILE_CODES: ErrorCode[] = [
  'file_empty',
  'file_too_large',
  'file_type_refused',
  'storage_quota_exceeded',
  'storage_full',
];

/** The codes that an operation returns besides those that follow from its route. */
const CODES_BY_OPERATION: Record<string, ErrorCode[]> = {
  signUp: ['email_taken', 'signup_closed', 'invalid_invite_code', 'invite_used', 'invite_expired'],
  logIn: ['invalid_credentials'],
  refreshSession: ['invalid_refresh_token'],
  requestSignInCode: ['mail_not_configured'],
  logInWithCode: ['invalid_sign_in_code'],
  changePassword: ['wrong_password'],
  deleteAccount: ['wrong_password', 'last_admin'],
  deleteCompany: ['wrong_password'],
  setCompanyLogo: ['invalid_image'],
  updateUser: ['last_admin'],
  anonymizeUser: ['last_admin'],
  createGroup: ['name_taken'],
  updateGroup: ['name_taken'],
  createProject: ['external_id_taken'],
  updateProject: ['external_id_taken', 'project_archived'],
  geocodeAddress: ['geocoder_not_configured'],
  createFolder: [...FOLDER_WRITE_CODES, 'limit_exceeded'],
  getFolder: ['folder_deleted'],
  updateFolder: [...FOLDER_WRITE_CODES, 'folder_cycle', 'limit_exceeded'],
  deleteFolder: [...FOLDER_WRITE_CODES, 'folder_not_empty'],
  createShareLink: ['expiry_in_past', 'expiry_too_late'],
  createMemo: [...FOLDER_WRITE_CODES, 'dependency_missing'],
  getMemo: ['memo_deleted'],
  updateMemo: [...MEMO_WRITE_CODES, 'folder_deleted', 'dependency_missing'],
  deleteMemo: ['project_archived'],
  restoreMemo: ['project_archived'],
  eraseMemo: ['memo_not_deleted'],
  updateChecklist: [...MEMO_WRITE_CODES, 'limit_exceeded'],
  createComment: [...MEMO_WRITE_CODES, 'limit_exceeded'],
  updateComment: MEMO_WRITE_CODES,
  uploadFile: [...FOLDER_WRITE_CODES, ...FILE_CODES],
  createUpload: [...MEMO_WRITE_CODES, ...FILE_CODES, 'version_signed'],
  createEdit: [
    'project_archived',
    'version_signed',
    'dependency_missing',
    'document_not_editable',
    'unknown_field',
    'invalid_field_value',
    'page_out_of_range',
    'invalid_stamp',
    'form_incomplete',
  ],
  setWordFile: ['invalid_word_template', 'unknown_template_tag'],
  createReport: ['report_empty', 'limit_exceeded'],
  getReportFile: ['report_not_ready'],
  saveReportAsMemo: [...FOLDER_WRITE_CODES, 'report_not_ready', 'wider_audience'],
} satisfies Partial<Record<keyof typeof routes, ErrorCode[]>>;

export function listErrorCodes(operationId: string, route: Route): ErrorCode[] {
  const codes: ErrorCode[] = [
    'validation_failed',
    'rate_limited',
    'service_unavailable',
    ...(CODES_BY_OPERATION[operationId] ?? []),
  ];
  if (route.authentication !== 'none') codes.push('unauthenticated', 'no_access', 'not_found');
  if (route.body) codes.push('malformed_request', 'body_too_large');
  if (route.status) codes.push('id_conflict');
  if (route.query?.shape.cursor) codes.push('invalid_cursor');
  return codes;
}

export function buildErrorResponses(codes: ErrorCode[]): Record<string, object> {
  const content = { 'application/problem+json': { schema: { $ref: '#/components/schemas/Problem' } } };
  const codesByStatus = [...groupRows(codes, (code) => ERROR_STATUS_BY_CODE[code])];
  return Object.fromEntries(
    codesByStatus.map(([status, statusCodes]) => [
      status,
      { description: statusCodes.map((code) => `\`${code}\``).join(', '), content },
    ]),
  );
}

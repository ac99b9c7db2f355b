/** The HTTP status of each error code. Clients branch on the code and translate it. */
export const ERROR_STATUS_BY_CODE = {
  validation_failed: 400,
  malformed_request: 400,
  invalid_cursor: 400,

  unauthenticated: 401,
  invalid_credentials: 401,
  invalid_refresh_token: 401,

  no_access: 403,
  signup_closed: 403,

  not_found: 404,

  email_taken: 409,
  name_taken: 409,
  external_id_taken: 409,
  id_conflict: 409,
  last_admin: 409,
  project_archived: 409,
  folder_not_empty: 409,
  folder_cycle: 409,
  version_signed: 409,
  memo_not_deleted: 409,
  upload_offset_mismatch: 409,
  dependency_missing: 409,
  report_not_ready: 409,
  wider_audience: 409,

  memo_deleted: 410,
  folder_deleted: 410,
  invite_used: 410,
  invite_expired: 410,
  share_link_expired: 410,
  share_link_revoked: 410,

  unsupported_tus_version: 412,

  body_too_large: 413,
  file_too_large: 413,
  storage_quota_exceeded: 413,

  unsupported_media_type: 415,
  file_type_refused: 415,

  range_not_satisfiable: 416,

  limit_exceeded: 422,
  processing_limit_exceeded: 422,
  idempotency_key_reused: 422,
  invalid_invite_code: 422,
  invalid_sign_in_code: 422,
  wrong_password: 422,
  file_empty: 422,
  checksum_mismatch: 422,
  invalid_image: 422,
  expiry_in_past: 422,
  expiry_too_late: 422,
  document_not_editable: 422,
  unknown_field: 422,
  invalid_field_value: 422,
  page_out_of_range: 422,
  invalid_stamp: 422,
  form_incomplete: 422,
  invalid_word_template: 422,
  unknown_template_tag: 422,
  report_empty: 422,
  webhook_address_refused: 422,

  upload_locked: 423,
  rate_limited: 429,

  internal_error: 500,
  mail_not_configured: 501,
  geocoder_not_configured: 501,
  service_unavailable: 503,
  storage_full: 507,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS_BY_CODE;

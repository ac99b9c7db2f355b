export interface TimestampAuthority {
  /** Returns the DER-encoded RFC 3161 TimeStampResp for a hex SHA-256. Throws unless a timestamp was granted. */
  fetchTimestamp(sha256: string): Promise<Buffer>;
}

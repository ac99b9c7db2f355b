import { randomInt } from 'node:crypto';
import { Integer, OctetString } from 'asn1js';
import {
  AlgorithmIdentifier,
  id_sha256,
  MessageImprint,
  PKIStatus,
  SignedData,
  TimeStampReq,
  TimeStampResp,
  TSTInfo,
} from 'pkijs';
import type { TimestampAuthority } from '../timestamp-authority';

const TIMEOUT_MS = 10_000;

/** The signature is left to the recipient of an export, who decides which authority to trust. */
function requireMatchingToken(responseBytes: ArrayBuffer, sha256: string, nonce: Integer): void {
  const { status, timeStampToken } = TimeStampResp.fromBER(responseBytes);
  if (!timeStampToken || ![PKIStatus.granted, PKIStatus.grantedWithMods].includes(status.status)) {
    throw new Error(`the timestamp authority refused with PKIStatus ${status.status}`);
  }
  const content = new SignedData({ schema: timeStampToken.content as unknown }).encapContentInfo.eContent;
  const info = content && TSTInfo.fromBER(content.getValue());
  if (
    !info?.nonce?.isEqual(nonce) ||
    Buffer.from(info.messageImprint.hashedMessage.getValue()).toString('hex') !== sha256
  ) {
    throw new Error('the timestamp does not match the hash and nonce of the request');
  }
}

export function createRfc3161Authority(authorityUrl: string): TimestampAuthority {
  // fetch refuses a URL with credentials, which commercial authorities use for basic authentication.
  const { username, password, origin, pathname, search } = new URL(authorityUrl);
  const credentials = Buffer.from(decodeURIComponent(`${username}:${password}`)).toString('base64');
  const headers = {
    'content-type': 'application/timestamp-query',
    ...(username && { authorization: `Basic ${credentials}` }),
  };

  return {
    async fetchTimestamp(sha256) {
      const nonce = Integer.fromBigInt(randomInt(2 ** 47));
      const messageImprint = new MessageImprint({
        hashAlgorithm: new AlgorithmIdentifier({ algorithmId: id_sha256 }),
        hashedMessage: new OctetString({ valueHex: Buffer.from(sha256, 'hex') }),
      });
      const body = new TimeStampReq({ version: 1, messageImprint, nonce, certReq: true }).toSchema().toBER();
      const response = await fetch(origin + pathname + search, {
        method: 'POST',
        headers,
        body,
        signal: AbortSignal.timeout(TIMEOUT_MS),
      });
      if (!response.ok) throw new Error(`the timestamp authority answered with status ${response.status}`);
      const responseBytes = await response.arrayBuffer();
      requireMatchingToken(responseBytes, sha256, nonce);
      return Buffer.from(responseBytes);
    },
  };
}

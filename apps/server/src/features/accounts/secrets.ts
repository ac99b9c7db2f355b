import { createHash, createHmac, hkdfSync, randomBytes, randomInt, webcrypto } from 'node:crypto';
import { add, type Duration } from 'date-fns';
import { compactDecrypt, CompactEncrypt, errors, jwtVerify, SignJWT } from 'jose';
import type { Clock } from '../../adapters/clock';
import type { Credential } from '../../request-context';

const LIFETIME_BY_AUDIENCE = {
  access: { minutes: 15 },
  upload: { hours: 6 },
  download: { days: 7 },
} satisfies Record<string, Duration>;

type TokenAudience = keyof typeof LIFETIME_BY_AUDIENCE;

export interface TokenClaims {
  /** The user's id. */
  sub: string;
  /** Looked up on every request, so that a revocation takes effect before the token expires. */
  credential: Pick<Credential, 'type' | 'id'>;
  uploadId?: string;
}

/** Everything that depends on JWT_SECRET. */
export interface Secrets {
  signToken(audience: TokenAudience, claims: TokenClaims): Promise<string>;
  /** Returns null for a forged, malformed or expired token. */
  verifyToken(audience: TokenAudience, token: string): Promise<TokenClaims | null>;
  /** A keyed hash, for values that are short enough to guess from a plain one. */
  computeHmac(text: string): string;
  encryptText(text: string): Promise<string>;
  decryptText(encryptedText: string): Promise<string>;
}

export async function createSecrets(jwtSecret: string, clock: Clock): Promise<Secrets> {
  const deriveKey = (purpose: string): Uint8Array => new Uint8Array(hkdfSync('sha256', jwtSecret, '', purpose, 32));
  const hmacKey = deriveKey('hmac');
  const encryptionKey = deriveKey('encryption');
  const algorithm = { name: 'HMAC', hash: 'SHA-256' };
  const signingKey = await webcrypto.subtle.importKey('raw', Buffer.from(jwtSecret), algorithm, false, [
    'sign',
    'verify',
  ]);

  return {
    signToken: (audience, claims) =>
      new SignJWT({ ...claims })
        .setProtectedHeader({ alg: 'HS256' })
        .setAudience(audience)
        .setIssuedAt(clock.getCurrentTime())
        .setExpirationTime(add(clock.getCurrentTime(), LIFETIME_BY_AUDIENCE[audience]))
        .sign(signingKey),
    async verifyToken(audience, token) {
      try {
        const options = { audience, algorithms: ['HS256'], currentDate: clock.getCurrentTime() };
        return (await jwtVerify<TokenClaims>(token, signingKey, options)).payload;
      } catch (error) {
        if (error instanceof errors.JOSEError) return null;
        throw error;
      }
    },
    computeHmac: (text) => createHmac('sha256', hmacKey).update(text).digest('base64url'),
    encryptText: (text) =>
      new CompactEncrypt(Buffer.from(text)).setProtectedHeader({ alg: 'dir', enc: 'A256GCM' }).encrypt(encryptionKey),
    decryptText: async (encryptedText) =>
      Buffer.from((await compactDecrypt(encryptedText, encryptionKey)).plaintext).toString(),
  };
}

export function generateToken(byteCount = 32): string {
  return randomBytes(byteCount).toString('base64url');
}

/** A code to type, in hyphenated blocks of four characters. */
export function generateCode(alphabet: string, blockCount: number): string {
  const generateBlock = (): string => Array.from({ length: 4 }, () => alphabet[randomInt(alphabet.length)]).join('');
  return Array.from({ length: blockCount }, generateBlock).join('-');
}

export function computeSha256(content: string | Uint8Array): string {
  return createHash('sha256').update(content).digest('hex');
}

export async function computeStreamSha256(chunks: AsyncIterable<Uint8Array>): Promise<string> {
  const hash = createHash('sha256');
  for await (const chunk of chunks) hash.update(chunk);
  return hash.digest('hex');
}

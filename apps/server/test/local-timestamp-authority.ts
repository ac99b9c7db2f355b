import { execFileSync } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { startLocalHttpServer } from './local-http-server';
import { createTestDirectory } from './test-directory';

const CONFIGURATION = `[tsa]
default_tsa = authority
[authority]
serial = serial
signer_cert = certificate.pem
signer_key = key.pem
signer_digest = sha256
default_policy = 1.2.3.4
digests = sha256
`;

/** Creates key.pem and a self-signed certificate.pem in the directory. */
export function createCertificate(directory: string, extension: string) {
  const keyArguments = ['-newkey', 'ec', '-pkeyopt', 'ec_paramgen_curve:prime256v1', '-nodes', '-keyout', 'key.pem'];
  execFileSync(
    'openssl',
    ['req', '-x509', ...keyArguments, '-out', 'certificate.pem', '-subj', '/CN=Test', '-addext', extension],
    { cwd: directory, stdio: 'pipe' },
  );
}

/** An RFC 3161 authority on loopback, answered by `openssl ts`. */
export async function startLocalTimestampAuthority() {
  const directory = await createTestDirectory();
  createCertificate(directory, 'extendedKeyUsage=critical,timeStamping');
  await writeFile(path.join(directory, 'tsa.cnf'), CONFIGURATION);

  const state = { isAvailable: true };
  const server = await startLocalHttpServer(async (request, response) => {
    if (!state.isAvailable) return response.writeHead(503).end();
    const queryPath = path.join(directory, crypto.randomUUID());
    await writeFile(queryPath, request.body);
    response.end(
      execFileSync('openssl', ['ts', '-reply', '-config', 'tsa.cnf', '-queryfile', queryPath], {
        cwd: directory,
        stdio: 'pipe',
      }),
    );
  });
  return { ...server, state, certificatePath: path.join(directory, 'certificate.pem') };
}

import { randomBytes } from 'node:crypto';

export const TEST_PNG_BASE64 =
  'iVBORw0KGgoAAAANSUhEUgAAAAgAAAAGCAIAAABxZ0isAAAAEUlEQVR4nGMQcpuNFTEMpAQAQNktkZnwSokAAAAASUVORK5CYII=';

const PDF_TEXT = `%PDF-1.4
1 0 obj << /Type /Catalog /Pages 2 0 R >> endobj
2 0 obj << /Type /Pages /Kids [3 0 R] /Count 1 >> endobj
3 0 obj << /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Resources << >> >> endobj
xref
0 4
0000000000 65535 f\r
0000000009 00000 n\r
0000000058 00000 n\r
0000000115 00000 n\r
trailer << /Size 4 /Root 1 0 R >>
startxref
203
%%EOF
`;

export function createTestPhoto(fileName = 'photo.png') {
  return { fileName, mimeType: 'image/png', content: new Uint8Array(Buffer.from(TEST_PNG_BASE64, 'base64')) };
}

/** One empty A4 page. */
export function createTestPdf(fileName = 'plan.pdf') {
  return { fileName, mimeType: 'application/pdf', content: new Uint8Array(Buffer.from(PDF_TEXT)) };
}

/** Hexadecimal text, which the server stores under any name and never takes for an executable. */
export function createTestFile(fileName = 'data.txt', sizeBytes = 1_000, mimeType = 'text/plain') {
  return { fileName, mimeType, content: new Uint8Array(Buffer.from(randomBytes(sizeBytes / 2).toString('hex'))) };
}

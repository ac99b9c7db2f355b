import { decodeXML } from 'entities';
import { strFromU8, unzipSync } from 'fflate';

/** Search covers this many characters from the start of a file. */
export const MAX_FILE_TEXT_LENGTH = 500_000;

const MAX_PART_BYTES = 50_000_000;
const TEXT_PART_NAMES = ['word/document.xml', 'xl/sharedStrings.xml'];

/** Returns the text of a DOCX or XLSX file, with one line per paragraph or cell. */
export function extractOfficeText(file: Uint8Array): string {
  const parts = unzipSync(file, {
    filter: ({ name, originalSize }) => TEXT_PART_NAMES.includes(name) && originalSize <= MAX_PART_BYTES,
  });
  const xml = Object.values(parts)
    .map((part) => strFromU8(part))
    .join('');
  const text = xml.replace(/<\/w:p>|<\/si>|<w:(tab|br)\/>/g, '\n').replace(/<[^<>]*>/g, '');
  return decodeXML(text.slice(0, MAX_FILE_TEXT_LENGTH));
}

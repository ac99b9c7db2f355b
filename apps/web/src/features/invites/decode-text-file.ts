import { analyse } from 'chardet';

/** What Excel saves: "CSV UTF-8", "Unicode text", and plain "CSV" on a Western Windows. */
const EXCEL_ENCODINGS = ['UTF-8', 'UTF-16LE', 'UTF-16BE', 'windows-1252', 'ISO-8859-1'];

export function decodeTextFile(bytes: Uint8Array): string {
  return new TextDecoder(analyse(bytes).find(({ name }) => EXCEL_ENCODINGS.includes(name))?.name).decode(bytes);
}

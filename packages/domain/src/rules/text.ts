/** Removes NUL characters and replaces lone surrogates, neither of which PostgreSQL can store. */
export function removeInvalidCharacters(text: string): string {
  return text
    .replaceAll('\0', '')
    .replace(/[\uD800-\uDBFF][\uDC00-\uDFFF]|[\uD800-\uDFFF]/g, (match) => (match.length === 2 ? match : '\uFFFD'));
}

/** Gives typed and pasted text one spelling: composed characters, `\n` line ends and no surrounding white space. */
export function normalizeText(text: string): string {
  return removeInvalidCharacters(text).normalize('NFC').replace(/\r\n?/g, '\n').trim();
}

/** Shortens text to maxLength code points, so that no surrogate pair is split. */
export function truncateText(text: string, maxLength: number): string {
  return text.length <= maxLength ? text : Array.from(text).slice(0, maxLength).join('');
}

/** Makes a typed invite or sign-in code comparable: case, spaces and hyphens are ignored. */
export function normalizeCode(code: string): string {
  return code.replace(/[\s\u2010-\u2015-]/g, '').toUpperCase();
}

export function splitFileName(fileName: string): { baseName: string; extension: string } {
  const match = /^(.+)\.([A-Za-z][A-Za-z0-9]{0,7}|3gp|7z)$/.exec(fileName);
  return { baseName: match?.[1] ?? fileName, extension: match?.[2]?.toLowerCase() ?? '' };
}

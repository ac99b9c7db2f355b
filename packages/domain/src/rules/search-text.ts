/** Letters that Unicode does not decompose into a base letter and a mark. */
const FOLDED_LETTERS: Record<string, string> = { ß: 'ss', ı: 'i', ł: 'l', ø: 'o', đ: 'd', æ: 'a', œ: 'o' };

const MIN_TRIGRAM_LENGTH = 3;
export const MAX_TERM_COUNT = 10;
const SNIPPET_CONTEXT_LENGTH = 60;
const WORD_PATTERN = /[\p{L}\p{N}\p{M}]+/gu;

const foldVowels = (text: string): string => text.replace(/([aou])e+/g, '$1');

/** Normalizes stored text and queries alike: lowercase words, separated by one space, with ä, ae and a made equal. */
export function normalizeSearchText(text: string): string {
  // Most words are plain ASCII and need only the vowel rule.
  if (/^[a-z0-9]*$/i.test(text)) return foldVowels(text.toLowerCase());
  const letters = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/\p{M}/gu, '')
    .replace(/[ßıłøđæœ]/g, (letter) => FOLDED_LETTERS[letter] ?? letter);
  return foldVowels(letters)
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
}

/** The text to index. Its outer spaces let a substring match find whole words and word starts. */
export function buildSearchText(texts: string[]): string {
  return ` ${normalizeSearchText(texts.join(' '))} `;
}

/** Terms match as substrings, so removing a plural ending from the query also finds the singular. */
function removePluralEnding(word: string): string {
  return (/^([a-z]{3,})en$/.exec(word) ?? /^([a-z]{4,}?)(ern|er|e|n|s)$/.exec(word))?.[1] ?? word;
}

/**
 * Returns the substrings that the result of buildSearchText must all contain. They hold only letters, digits and
 * spaces. A term of one or two characters is wrapped in spaces, so that it matches whole words.
 */
export function parseSearchTerms(query: string): string[] {
  const words = normalizeSearchText(query).split(' ').filter(Boolean).slice(0, MAX_TERM_COUNT);
  return [...new Set(words.map((word) => (word.length < MIN_TRIGRAM_LENGTH ? ` ${word} ` : removePluralEnding(word))))];
}

export interface TextRange {
  start: number;
  end: number;
}

/** Returns the words of the original text that contain a term, for highlighting. */
export function findMatchRanges(text: string, terms: string[]): TextRange[] {
  return [...text.matchAll(WORD_PATTERN)]
    .filter(([word]) => containsAnyTerm(word, terms))
    .map((match) => ({ start: match.index, end: match.index + match[0].length }));
}

function containsAnyTerm(text: string, terms: string[]): boolean {
  const searchText = buildSearchText([text]);
  return terms.some((term) => searchText.includes(term));
}

/** Returns the part around the first match in the first text that has one. */
export function buildSnippet(texts: string[], terms: string[]): string | null {
  const text = texts.find((candidate) => containsAnyTerm(candidate, terms)) ?? '';
  for (const match of text.matchAll(WORD_PATTERN)) {
    if (!containsAnyTerm(match[0], terms)) continue;
    const contextStart = match.index - SNIPPET_CONTEXT_LENGTH / 2;
    const contextEnd = match.index + match[0].length + SNIPPET_CONTEXT_LENGTH;
    const prefix =
      contextStart > 0 ? text.slice(contextStart, match.index).replace(/^\S*\s*/, '…') : text.slice(0, match.index);
    const suffix = text.slice(match.index + match[0].length, contextEnd);
    const snippet = prefix + match[0] + (contextEnd < text.length ? suffix.replace(/\s*\S*$/, '…') : suffix);
    return snippet.replace(/\s+/g, ' ');
  }
  return null;
}

import type { TextRange } from '../documents/DocumentSource';

/** Keyboards and typesetters disagree on these, so each matches any other of its class. */
const EQUIVALENT_CHARACTERS = [/['‘’′]/, /["“”″]/, /[-‐‑–—−]/];
/** PDFium writes one of these in place of a hyphen that ends a line. */
const LINE_END_HYPHEN = '[\\u0002\\ufffe]';

/** Finds `query` in `text` as typed, ignoring case, line breaks and the style of punctuation. */
export function findTextRanges(text: string, query: string): TextRange[] {
  const words = query.match(/\S+/g);
  if (!words) {
    return [];
  }
  const pattern = new RegExp(words.map(buildWordPattern).join('\\s+'), 'giu');
  return [...text.matchAll(pattern)].map(match => ({
    start: match.index,
    length: match[0].length,
  }));
}

function buildWordPattern(word: string): string {
  return [...word].map(buildCharacterPattern).join(`${LINE_END_HYPHEN}?`);
}

function buildCharacterPattern(character: string): string {
  const pattern =
    EQUIVALENT_CHARACTERS.find(candidate => candidate.test(character))
      ?.source ?? character.replace(/[\\^$.*+?()[\]{}|]/, '\\$&');
  return character === '-' ? `(?:${pattern}|${LINE_END_HYPHEN})` : pattern;
}

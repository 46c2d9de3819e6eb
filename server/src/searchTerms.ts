import pluralize from 'pluralize';

const STOP_WORDS = new Set(['a', 'an', 'and', 'at', 'for', 'in', 'of', 'on', 'the', 'to', 'with']);
/** A shorter word that ends in "s" is more often a prefix ("kis", "ros") than a plural. */
const MIN_PLURAL_LENGTH = 4;

/** Splits text into emoji and lowercase words without accents. */
export function splitWords(text: string): string[] {
  const plainText = text
    .normalize('NFKD')
    .replace(/[\p{M}'’]/gu, '')
    .toLowerCase();
  const words = plainText.match(/[\p{L}\p{N}]+|\p{Extended_Pictographic}/gu) ?? [];
  return words.filter((word) => !STOP_WORDS.has(word));
}

export function getSingular(word: string): string {
  return word.length < MIN_PLURAL_LENGTH ? word : pluralize.singular(word);
}

/** Returns `word` with each pair of adjacent letters swapped. */
export function getTranspositions(word: string): string[] {
  return Array.from(
    { length: word.length - 1 },
    (_, index) => word.slice(0, index) + word[index + 1] + word[index] + word.slice(index + 2)
  );
}

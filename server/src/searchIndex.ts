import MiniSearch, { type Query, type SearchResult } from 'minisearch';
import type { CatalogEntry, CatalogImage } from './catalog/catalogTypes';
import { getSingular, getTranspositions, splitWords } from './searchTerms';

const MAX_RESULT_COUNT = 72;
/** Bounds the cost of one query. */
const MAX_WORD_COUNT = 6;
const MIN_TYPO_WORD_LENGTH = 3;
const MAX_PLURAL_ENDING_LENGTH = 3;
const FIELD_BOOSTS = { themes: 7, title: 2.5, keywords: 1 };
/** Score factor for each earlier result of the same collection, so that styles mix. */
const COLLECTION_DECAY = 0.94;
/** Score factor for each earlier variant of the same entry, so that subjects do not repeat. */
const VARIANT_DECAY = 0.35;
/** Score factor for an entry with a variant in a style that the query names: "white arrow". */
const NAMED_STYLE_BOOST = 2;

interface SearchIndex {
  findImages(query: string): CatalogImage[];
}

function rankImages(
  entries: CatalogEntry[],
  matches: SearchResult[],
  words: string[]
): CatalogImage[] {
  const collectionCounts = new Map<string, number>();
  const candidates: { image: CatalogImage; score: number }[] = [];
  for (const match of matches.slice(0, MAX_RESULT_COUNT)) {
    const { collection, variants } = entries[match.id];
    const earlierCount = collectionCounts.get(collection) ?? 0;
    collectionCounts.set(collection, earlierCount + 1);
    const namedIndex = variants.findIndex(({ style = '' }) => words.includes(style));
    const isNamed = namedIndex !== -1;
    // Consecutive entries of a collection lead with different variants.
    const firstIndex = isNamed ? namedIndex : earlierCount;
    let score = match.score * COLLECTION_DECAY ** earlierCount * (isNamed ? NAMED_STYLE_BOOST : 1);
    for (const offset of variants.keys()) {
      candidates.push({ image: variants[(firstIndex + offset) % variants.length], score });
      score *= VARIANT_DECAY;
    }
  }
  candidates.sort((first, second) => second.score - first.score);
  return candidates.slice(0, MAX_RESULT_COUNT).map(({ image }) => image);
}

export function createSearchIndex(entries: CatalogEntry[]): SearchIndex {
  const prefixes = new Set(['']);

  function collectTerms(text: string): string[] {
    const terms = new Set(splitWords(text).map(getSingular));
    for (const term of terms) {
      for (let length = 1; length <= term.length; length += 1) {
        prefixes.add(term.slice(0, length));
      }
    }
    return [...terms];
  }

  const index = new MiniSearch({
    fields: Object.keys(FIELD_BOOSTS),
    tokenize: collectTerms,
    searchOptions: {
      tokenize: (term) => [term],
      boost: FIELD_BOOSTS,
      boostDocument: (entryIndex: number) => entries[entryIndex].weight,
      weights: { prefix: 0.15, fuzzy: 0.45 },
    },
  });
  index.addAll(entries.map((entry, id) => ({ ...entry, id })));

  /** A word that starts an indexed term matches by prefix. Any other is taken for a typo. */
  function buildWordQuery(word: string): Query {
    const singular = getSingular(word);
    const term = [singular, word].find((candidate) => prefixes.has(candidate));
    if (term !== undefined || word.length < MIN_TYPO_WORD_LENGTH) {
      return { queries: [term ?? word], prefix: word.length > 1 };
    }
    // An unfinished plural ("cherrie") and swapped letters are both 2 edits from their term.
    const corrections = [`${word}s`, ...getTranspositions(word)]
      // getSingular is slow, and changes only the ending of a regular plural.
      .filter((correction) => prefixes.has(correction.slice(0, -MAX_PLURAL_ENDING_LENGTH)))
      .map(getSingular)
      .filter((correction) => prefixes.has(correction));
    return { combineWith: 'OR', queries: [{ queries: [singular], fuzzy: 1 }, ...corrections] };
  }

  return {
    findImages(query) {
      const words = splitWords(query).slice(0, MAX_WORD_COUNT);
      // MiniSearch multiplies a score by the count of matched words, so full matches lead.
      const matches = index.search({ combineWith: 'OR', queries: words.map(buildWordQuery) });
      return rankImages(entries, matches, words);
    },
  };
}

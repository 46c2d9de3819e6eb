import type { CatalogEntry, CatalogImage } from './catalog/catalogTypes';
import { splitWords } from './searchTerms';
import { createWordIndex, type Match } from './wordIndex';

const MAX_RESULT_COUNT = 72;
/** Bounds the cost of one query. */
const MAX_WORD_COUNT = 6;
/** Score factor for each earlier result of the same collection, so that styles mix. */
const COLLECTION_DECAY = 0.94;
/** Score factor for each earlier variant of the same entry, so that subjects do not repeat. */
const VARIANT_DECAY = 0.35;
/** Score factor for an entry with a variant in a style that the query names: "white arrow". */
const NAMED_STYLE_BOOST = 2;

interface SearchIndex {
  findImages(query: string): CatalogImage[];
}

/** Multiplies the sum of an entry's scores by its count of words, so that full matches lead. */
function combineMatches(matchesOfEachWord: Match[][]): Match[] {
  if (matchesOfEachWord.length === 1) {
    return matchesOfEachWord[0];
  }
  const totals = new Map<CatalogEntry, { score: number; wordCount: number }>();
  for (const matches of matchesOfEachWord) {
    for (const { entry, score } of matches) {
      const total = totals.get(entry) ?? { score: 0, wordCount: 0 };
      totals.set(entry, { score: total.score + score, wordCount: total.wordCount + 1 });
    }
  }
  return [...totals]
    .map(([entry, { score, wordCount }]) => ({ entry, score: score * wordCount }))
    .sort((first, second) => second.score - first.score);
}

function rankImages(matches: Match[], words: string[]): CatalogImage[] {
  const collectionCounts = new Map<string, number>();
  const candidates: { image: CatalogImage; score: number }[] = [];
  for (const match of matches.slice(0, MAX_RESULT_COUNT)) {
    const { collection, variants } = match.entry;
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
  const { findMatches } = createWordIndex(entries);
  return {
    findImages(query) {
      const words = splitWords(query).slice(0, MAX_WORD_COUNT);
      return rankImages(combineMatches(words.map(findMatches)), words);
    },
  };
}

import MiniSearch, { type Query } from 'minisearch';
import type { CatalogEntry } from './catalog/catalogTypes';
import { getSingular, getTranspositions, splitWords } from './searchTerms';

const MIN_TYPO_WORD_LENGTH = 3;
const MAX_PLURAL_ENDING_LENGTH = 3;
const FIELD_BOOSTS = { themes: 7, title: 2.5, keywords: 1 };

export interface Match {
  entry: CatalogEntry;
  score: number;
}

interface WordIndex {
  /** Best first. A word that starts an indexed term matches by prefix; any other is a typo. */
  findMatches(word: string): Match[];
}

export function createWordIndex(entries: CatalogEntry[]): WordIndex {
  const prefixes = new Set(['']);
  // The catalog bounds this map: its keys are members of `prefixes`.
  const matchesByPrefix = new Map<string, Match[]>();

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

  function runQuery(query: Query): Match[] {
    return index.search(query).map(({ id, score }) => ({ entry: entries[id], score }));
  }

  function findPrefixMatches(prefix: string): Match[] {
    const matches =
      matchesByPrefix.get(prefix) ?? runQuery({ queries: [prefix], prefix: prefix.length > 1 });
    matchesByPrefix.set(prefix, matches);
    return matches;
  }

  function findTypoMatches(word: string, singular: string): Match[] {
    // An unfinished plural ("cherrie") and swapped letters are both 2 edits from their term.
    const corrections = [`${word}s`, ...getTranspositions(word)]
      // getSingular is slow, and changes only the ending of a regular plural.
      .filter((correction) => prefixes.has(correction.slice(0, -MAX_PLURAL_ENDING_LENGTH)))
      .map(getSingular)
      .filter((correction) => prefixes.has(correction));
    return runQuery({ queries: [{ queries: [singular], fuzzy: 1 }, ...corrections] });
  }

  return {
    findMatches(word) {
      const singular = getSingular(word);
      const prefix = [singular, word].find((candidate) => prefixes.has(candidate));
      if (prefix !== undefined) {
        return findPrefixMatches(prefix);
      }
      return word.length < MIN_TYPO_WORD_LENGTH ? [] : findTypoMatches(word, singular);
    },
  };
}

import {normalizeText} from './fields';
import type {Spot} from './spot';

interface SpotIndexEntry {
  spot: Spot;
  sortKey: string;
  /** Folded name without spaces. */
  compactName: string;
  compactMunicipality: string;
  /** Folded name, with a space before each word. */
  nameWords: string;
  /** Folded name and municipality, with a space before each word. */
  allWords: string;
  /** `allWords`, followed by the name and the municipality each joined into one word. */
  searchText: string;
}

export type SpotIndex = readonly SpotIndexEntry[];

/** Match ranks, best first. */
const LITERAL_NAME = 0;
const FOLDED_NAME = 1;
const MUNICIPALITY = 2;
const NAME_PREFIX = 3;
const NAME_WORD_PREFIXES = 4;
const WORD_PREFIXES = 5;
const SUBSTRINGS = 6;

/**
 * Splits `text` into lower-case ASCII words in which all spellings of a Nordic vowel are equal:
 * ø, ö and oe become o; å, aa, æ, ä and ae become a.
 */
export function splitFoldedWords(text: string): string[] {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'’]/g, '')
    .replace(/[oøœ]e*/g, 'o')
    .replace(/[aæ][aæe]*/g, 'a')
    .split(/[^a-z0-9\u00df-\u1fff\u3040-\ud7ff]+/)
    .filter(Boolean);
}

export function createSpotIndex(spots: readonly Spot[]): SpotIndex {
  return spots
    .map(spot => {
      const name = splitFoldedWords(spot.name);
      const municipality = splitFoldedWords(spot.municipality);
      const compactName = name.join('');
      const compactMunicipality = municipality.join('');
      const nameWords = ` ${name.join(' ')}`;
      const allWords = `${nameWords} ${municipality.join(' ')}`;
      const searchText = `${allWords} ${compactName} ${compactMunicipality}`;
      // Names that start with a number describe a sampling point, and sort last.
      const sortKey = allWords.replace(/^ (?=\d)/, '~');
      return {
        spot,
        sortKey,
        compactName,
        compactMunicipality,
        nameWords,
        allWords,
        searchText,
      };
    })
    .sort((left, right) => (left.sortKey < right.sortKey ? -1 : 1));
}

function includesAll(text: string, fragments: string[]): boolean {
  // An indexed loop: in an interpreter, a callback per spot dominates the cost of a keystroke.
  for (let index = 0; index < fragments.length; index++) {
    if (!text.includes(fragments[index] as string)) {
      return false;
    }
  }
  return true;
}

/** Returns the spots that match every word of `query`, best match first. A blank query matches all. */
export function searchSpots(spotIndex: SpotIndex, query: string): Spot[] {
  const words = splitFoldedWords(query);
  const literalQuery = normalizeText(query).toLowerCase();
  const compactQuery = words.join('');
  const wordPrefixes = words.map(word => ` ${word}`);

  function rankMatch(entry: SpotIndexEntry): number {
    if (entry.compactName === compactQuery) {
      return entry.spot.name.toLowerCase() === literalQuery
        ? LITERAL_NAME
        : FOLDED_NAME;
    }
    if (entry.compactMunicipality === compactQuery && compactQuery !== '') {
      return MUNICIPALITY;
    }
    if (entry.compactName.startsWith(compactQuery)) {
      return NAME_PREFIX;
    }
    if (!includesAll(entry.allWords, wordPrefixes)) {
      return SUBSTRINGS;
    }
    if (!includesAll(entry.nameWords, wordPrefixes)) {
      return WORD_PREFIXES;
    }
    const isReorderedName = entry.compactName.length === compactQuery.length;
    return isReorderedName ? FOLDED_NAME : NAME_WORD_PREFIXES;
  }

  const spotsByRank = Array.from({length: SUBSTRINGS + 1}, (): Spot[] => []);
  spotIndex.forEach(entry => {
    if (includesAll(entry.searchText, words)) {
      spotsByRank[rankMatch(entry)]?.push(entry.spot);
    }
  });
  return ([] as Spot[]).concat(...spotsByRank);
}

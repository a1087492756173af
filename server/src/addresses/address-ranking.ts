import { calculateDistanceKm, type Position } from '../lib/position.js';
import type { HouseNumber } from './house-number.js';

/** One typed word, with the stored words that it may stand for. */
export interface SearchTerm {
  word: string;
  synonyms: string[];
  corrections: string[];
  /** Whether `word` may be the start of a longer word. */
  isPrefix: boolean;
}

/** A street or suburb that shares a word with the query. */
export interface AreaCandidate extends Position {
  id: number;
  name: string;
  locality: string;
  nameWords: string[];
  localityWords: string[];
  isInAuckland: boolean;
}

export interface RankedArea {
  area: AreaCandidate;
  /** 0 for a perfect match; lower is better. */
  cost: number;
}

export interface RankedSuburb extends RankedArea {
  /** The index of the term at which the suburb's name starts. */
  termIndex: number;
}

const COSTS = {
  prefix: 0.4,
  correction: 1,
  unmatchedShortWord: 1,
  omittedFirstWord: 1,
  omittedWord: 0.2,
  neighbouringSuburb: 0.5,
  outsideAuckland: 1,
  suburbFallback: 2,
  reorderedNameWord: 2.5,
  differentUnit: 0.1,
  differentNumberPart: 0.25,
};

/** Below a correction's cost: a new house on the typed street outranks one on a similar street. */
export const MISSING_NUMBER_COST = 0.9;
export const UNMATCHED_WORD_COST = 3;
export const MAX_COST_ABOVE_BEST = 2.5;

/** People often name the next suburb, and a long street can be the boundary between two. */
const NEIGHBOURING_SUBURB_KM = 5;

/** People add these to addresses whose official form lacks them. Digits are partial postcodes. */
const OPTIONAL_WORD = /^(auckland|akl|city|\d+)$/;

interface TermMatch {
  cost: number;
  unmatchedWords: string[];
  omittedNameWords: string[];
}

function calculateWordCost(term: SearchTerm, storedWord: string): number {
  if (term.synonyms.includes(storedWord)) {
    return 0;
  }
  if (term.isPrefix && storedWord.startsWith(term.word)) {
    return COSTS.prefix;
  }
  return term.corrections.includes(storedWord) ? COSTS.correction : Infinity;
}

/** Pairs each term with its closest unused word of the area's name or locality. */
function matchTerms(terms: SearchTerm[], area: AreaCandidate): TermMatch {
  const { nameWords, localityWords } = area;
  const storedWords = [...nameWords, ...localityWords];
  const usedIndexes = new Set<number>();
  const unmatchedWords: string[] = [];
  let cost = area.isInAuckland ? 0 : COSTS.outsideAuckland;

  for (const term of terms) {
    const wordCosts = storedWords.map((word, index) =>
      usedIndexes.has(index) ? Infinity : calculateWordCost(term, word),
    );
    // A name word wins even when misspelt: `albny rd` is Albany Road before it is a road in Albany.
    const nameCost = Math.min(...wordCosts.slice(0, nameWords.length));
    const wordCost = Number.isFinite(nameCost) ? nameCost : Math.min(...wordCosts);
    if (Number.isFinite(wordCost)) {
      const index = wordCosts.indexOf(wordCost);
      const isReordered = index + 1 < nameWords.length && usedIndexes.has(index + 1);
      cost += wordCost + (isReordered ? COSTS.reorderedNameWord : 0);
      usedIndexes.add(index);
    } else if (!OPTIONAL_WORD.test(term.word)) {
      unmatchedWords.push(term.word);
      cost += term.word.length <= 2 ? COSTS.unmatchedShortWord : UNMATCHED_WORD_COST;
    }
  }

  const omittedNameWords = nameWords.filter((_, index) => !usedIndexes.has(index));
  cost += omittedNameWords.length * COSTS.omittedWord;
  cost += usedIndexes.has(0) ? 0 : COSTS.omittedFirstWord;
  return { cost, unmatchedWords, omittedNameWords };
}

function rankSuburb(
  terms: SearchTerm[],
  area: AreaCandidate,
  hasHouseNumber: boolean,
): RankedSuburb | null {
  for (const [termIndex, term] of terms.entries()) {
    const isWholeQuery = termIndex === 0;
    // After a street's name, `st` and `west` belong to it: they do not start Stonefields or Westmere.
    const isPrefix = term.isPrefix && (isWholeQuery || term.synonyms.length === 1);
    const firstTerm = { ...term, isPrefix };
    if (area.nameWords.every(word => calculateWordCost(firstTerm, word) === Infinity)) continue;

    const match = matchTerms([firstTerm, ...terms.slice(termIndex + 1)], area);
    if (
      match.unmatchedWords.length === 0 &&
      (isWholeQuery || match.omittedNameWords.length === 0)
    ) {
      const isFallback = hasHouseNumber || !isWholeQuery;
      return { area, termIndex, cost: match.cost + (isFallback ? COSTS.suburbFallback : 0) };
    }
  }
  return null;
}

/** Returns the suburbs that the query names, either alone or after a street. */
export function rankSuburbs(
  terms: SearchTerm[],
  suburbs: AreaCandidate[],
  hasHouseNumber: boolean,
): RankedSuburb[] {
  return suburbs.flatMap(suburb => rankSuburb(terms, suburb, hasHouseNumber) ?? []);
}

/** Omits the streets that match fewer than half of the terms. */
export function rankStreets(
  terms: SearchTerm[],
  streets: AreaCandidate[],
  namedSuburbs: RankedSuburb[],
): RankedArea[] {
  return streets.flatMap(area => {
    const match = matchTerms(terms, area);
    const neighbourCosts = namedSuburbs
      .filter(suburb => suburb.termIndex > 0)
      .filter(suburb => calculateDistanceKm(area, suburb.area) <= NEIGHBOURING_SUBURB_KM)
      .map(suburb => matchTerms(terms.slice(0, suburb.termIndex), area).cost)
      .map(cost => cost + COSTS.neighbouringSuburb);
    const isPlausible =
      neighbourCosts.length > 0 || match.unmatchedWords.length <= terms.length / 2;
    return isPlausible ? { area, cost: Math.min(match.cost, ...neighbourCosts) } : [];
  });
}

export function calculateBuildingCost(building: HouseNumber, typed: HouseNumber): number {
  const parts = ['number', 'suffix', 'numberHigh'] as const;
  const differenceCount = parts.filter(part => building[part] !== typed[part]).length;
  const unitCost = building.unit === typed.unit ? 0 : COSTS.differentUnit;
  return differenceCount * COSTS.differentNumberPart + unitCost;
}

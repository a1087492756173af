import type { Flight } from './flights.dto.js';

type SearchableFlight = Pick<Flight, 'flightIata' | 'codeshareIatas' | 'searchTerms'>;

const AIRLINE_CODE_LENGTH = 2;
const GENERIC_WORD_PATTERN = /\b(airport|aerodrome|apt|international)\b/gi;

/** Removes case, diacritics, punctuation and a flight number's leading zeros: `NZ 0101` → `nz101`. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[^a-z0-9]/g, '')
    .replace(/^([a-z][a-z0-9]|[0-9][a-z])?0+/, '$1');
}

/** Returns `name` from each word onward: `Palmerston North` → `palmerstonnorth`, `north`. */
function buildNameTerms(name: string): string[] {
  const words = name.replace(GENERIC_WORD_PATTERN, '').split(/[\s/-]+/);
  return words.map((_, index) => normalizeSearchText(words.slice(index).join('')));
}

function buildNumberTerms(flightIata: string): string[] {
  const term = flightIata.toLowerCase();
  return [term, term.slice(AIRLINE_CODE_LENGTH)];
}

/** Builds the terms that the server and the app match a normalised query against, by prefix. */
export function buildSearchTerms(flightIatas: string[], names: string[]): string[] {
  const abbreviatedNames = names.map(name => name.replace('New Zealand', 'NZ'));
  const terms = [
    ...flightIatas.flatMap(buildNumberTerms),
    ...[...new Set([...names, ...abbreviatedNames])].flatMap(buildNameTerms),
  ];
  return [...new Set(terms)].filter(term => term !== '');
}

/**
 * Returns the flights that match `query` as a whole or word by word. An exact flight number sorts
 * first; the order is otherwise unchanged.
 */
export function searchFlights<T extends SearchableFlight>(flights: T[], query: string): T[] {
  const normalizedQuery = normalizeSearchText(query);
  const words = query.split(/\s+/).map(normalizeSearchText);
  const hasPrefix = (flight: T, prefix: string) =>
    flight.searchTerms.some(term => term.startsWith(prefix));
  const hasExactNumber = (flight: T) =>
    [flight.flightIata, ...flight.codeshareIatas]
      .flatMap(buildNumberTerms)
      .includes(normalizedQuery);

  const phraseMatches = flights.filter(flight => hasPrefix(flight, normalizedQuery));
  const matches =
    phraseMatches.length > 0
      ? phraseMatches
      : flights.filter(flight => words.every(word => hasPrefix(flight, word)));
  return [...matches.filter(hasExactNumber), ...matches.filter(match => !hasExactNumber(match))];
}

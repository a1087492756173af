import type { Flight } from '../../api/generated';
import { foldText } from '../../lib';

const AIRLINE_CODE_LENGTH = 2;

/** Removes case, macrons, punctuation and a flight number's leading zeros: "NZ 0101" is "nz101". */
function normalizeQuery(query: string): string {
  return foldText(query)
    .replace(/[^a-z0-9]/g, '')
    .replace(/^([a-z][a-z0-9]|[0-9][a-z])?0+/, '$1');
}

function splitQuery(query: string): string[] {
  return query.split(/\s+/).map(normalizeQuery).filter(Boolean);
}

/** Returns a flight number with and without its airline code: "nz101" and "101". */
function getNumberTerms(flightIata: string): string[] {
  const term = flightIata.toLowerCase();
  return [term, term.slice(AIRLINE_CODE_LENGTH)];
}

function hasTermWithPrefix(terms: string[], prefix: string): boolean {
  return terms.some(term => term.startsWith(prefix));
}

/**
 * Returns the flights whose search terms match `query` as a phrase, or failing that word by word.
 * An exact flight number sorts first; the order is otherwise unchanged.
 */
export function searchFlights(flights: Flight[], query: string): Flight[] {
  // Terms are in Latin script, and a query in another would normalise to a prefix of them all.
  if (!/[a-z0-9]/.test(foldText(query))) return [];

  const phrase = normalizeQuery(query);
  const phraseMatches = flights.filter(flight => hasTermWithPrefix(flight.searchTerms, phrase));
  if (phraseMatches.length === 0) {
    const words = splitQuery(query);
    return flights.filter(flight =>
      words.every(word => hasTermWithPrefix(flight.searchTerms, word)),
    );
  }

  const exactMatches = phraseMatches.filter(
    flight =>
      flight.searchTerms.includes(phrase) &&
      [flight.flightIata, ...flight.codeshareIatas].flatMap(getNumberTerms).includes(phrase),
  );
  return [...new Set([...exactMatches, ...phraseMatches])];
}

function findMatchedNumber({ flightIata, codeshareIatas }: Flight, prefixes: string[]) {
  const numbers = [flightIata, ...codeshareIatas];
  for (const prefix of prefixes) {
    const matchedNumber =
      numbers.find(number => getNumberTerms(number).includes(prefix)) ??
      numbers.find(number => hasTermWithPrefix(getNumberTerms(number), prefix));
    if (matchedNumber) return matchedNumber;
  }
  return null;
}

/** Returns, by flight id, the codeshare number through which `query` found each of `flights`. */
export function findMatchedCodeshares(flights: Flight[], query: string): Record<string, string> {
  // One letter is more likely the start of a city than of an airline code.
  const prefixes = [...new Set([normalizeQuery(query), ...splitQuery(query)])].filter(prefix =>
    /\d|../.test(prefix),
  );
  const codesharesById: Record<string, string> = {};
  for (const flight of flights.filter(({ codeshareIatas }) => codeshareIatas.length > 0)) {
    const matchedNumber = findMatchedNumber(flight, prefixes);
    if (matchedNumber !== null && matchedNumber !== flight.flightIata) {
      codesharesById[flight.id] = matchedNumber;
    }
  }
  return codesharesById;
}

export function findMatchedCodeshare(flight: Flight, query: string): string | undefined {
  return findMatchedCodeshares([flight], query)[flight.id];
}

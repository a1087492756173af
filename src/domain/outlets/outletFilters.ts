import type { Outlet, OutletCategory, TerminalCode } from '../../api/generated';
import { foldText } from '../../lib';
import { getOpeningStatus, type OpeningStatus } from './openingHours';

export const CATEGORY_LABELS: Record<OutletCategory, string> = {
  food: 'Food and drink',
  duty_free: 'Duty-free',
  tax_free: 'Tax-free',
  retail: 'Retail',
};

/** A null field matches every outlet. */
export interface OutletFilters {
  query: string;
  category: OutletCategory | null;
  terminal: TerminalCode | null;
  airside: boolean | null;
  isOpenOnly: boolean;
}

export const NO_FILTERS: OutletFilters = {
  query: '',
  category: null,
  terminal: null,
  airside: null,
  isOpenOnly: false,
};

export interface OutletListing {
  outlet: Outlet;
  status: OpeningStatus;
}

/** Returns each outlet with its status at `now`, open outlets first. */
export function createListings(outlets: readonly Outlet[], now: Date): OutletListing[] {
  const listings = outlets.map(outlet => ({ outlet, status: getOpeningStatus(outlet, now) }));
  return [
    ...listings.filter(({ status }) => status.isOpen),
    ...listings.filter(({ status }) => !status.isOpen),
  ];
}

function splitWords(text: string): string[] {
  return foldText(text)
    .replace(/['’]/g, '')
    .replace(/&/g, ' and ')
    .split(/[\s!-/:-@[-`{-~–—]+/)
    .filter(Boolean);
}

function containsPrefixes(text: string, prefixes: string[]): boolean {
  const words = splitWords(text);
  return prefixes.every(prefix => words.some(word => word.startsWith(prefix)));
}

/**
 * Keeps the listings in which each word of `query` starts a word, ignoring case, macrons,
 * punctuation and a plural "s". Matches in the name or specialty come first.
 */
function searchListings(listings: OutletListing[], query: string): OutletListing[] {
  const prefixes = splitWords(query).map(word => word.replace(/(.{3,})s$/, '$1'));
  if (prefixes.length === 0) return listings;

  const titleMatches: OutletListing[] = [];
  const detailMatches: OutletListing[] = [];
  for (const listing of listings) {
    const { name, specialty, category, description, locationDescription } = listing.outlet;
    const title = `${name} ${specialty}`;
    const details = `${CATEGORY_LABELS[category]} ${description} ${locationDescription}`;
    if (containsPrefixes(title, prefixes)) titleMatches.push(listing);
    else if (containsPrefixes(`${title} ${details}`, prefixes)) detailMatches.push(listing);
  }
  return [...titleMatches, ...detailMatches];
}

export function filterListings(
  listings: readonly OutletListing[],
  { query, category, terminal, airside, isOpenOnly }: OutletFilters,
): OutletListing[] {
  const filteredListings = listings.filter(
    ({ outlet, status }) =>
      (category === null || outlet.category === category) &&
      (terminal === null || outlet.terminal === terminal) &&
      (airside === null || outlet.airside === airside) &&
      (!isOpenOnly || status.isOpen),
  );
  return searchListings(filteredListings, query);
}

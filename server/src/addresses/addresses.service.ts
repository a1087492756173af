import type { Executor } from '../database/database.js';
import {
  buildSearchTerms,
  findBuildings,
  findStreets,
  findSuburbs,
  type AddressRow,
} from './address-lookup.js';
import { parseAddressQuery, type AddressQuery } from './address-query.js';
import {
  calculateBuildingCost,
  MAX_COST_ABOVE_BEST,
  MISSING_NUMBER_COST,
  rankStreets,
  rankSuburbs,
  UNMATCHED_WORD_COST,
  type RankedArea,
} from './address-ranking.js';
import type { AddressMatch } from './addresses.dto.js';
import { formatHouseNumber, type HouseNumber } from './house-number.js';
import { splitJoinedWords } from './joined-words.js';

const MAX_MATCH_COUNT = 5;

interface RankedMatch extends AddressMatch {
  cost: number;
}

/** Returns the best matches for `text`: addresses, or else streets, or else suburbs. */
export async function searchAddresses(executor: Executor, text: string): Promise<AddressMatch[]> {
  const query = parseAddressQuery(text);
  if (query.words.length === 0) return [];

  const matches = await findMatches(executor, query);
  const isAddressFound = matches[0]?.matchPrecision === 'address';
  return matches
    .filter(({ matchPrecision }) => !isAddressFound || matchPrecision === 'address')
    .slice(0, MAX_MATCH_COUNT)
    .map(({ label, lat, lng, matchPrecision }) => ({ label, lat, lng, matchPrecision }));
}

/** Matches `query` as typed. Without a close address, it tries splitting words like `greylynn`. */
async function findMatches(executor: Executor, query: AddressQuery): Promise<RankedMatch[]> {
  const { terms, areas, matches } = await matchQuery(executor, query);
  const [bestMatch] = matches;
  if (bestMatch?.matchPrecision === 'address' && bestMatch.cost < UNMATCHED_WORD_COST) {
    return matches;
  }

  const words = await splitJoinedWords(executor, terms, areas);
  if (words.length === query.words.length) return matches;
  return (await matchQuery(executor, { ...query, words })).matches;
}

async function matchQuery(executor: Executor, { houseNumber, words }: AddressQuery) {
  const terms = await buildSearchTerms(executor, words);
  const [suburbs, streets] = await Promise.all([
    findSuburbs(executor, terms),
    findStreets(executor, terms, houseNumber),
  ]);
  const rankedSuburbs = rankSuburbs(terms, suburbs, houseNumber !== null);
  const rankedStreets = filterLowestCosts(rankStreets(terms, streets, rankedSuburbs));
  const streetMatches = houseNumber
    ? await matchHouseNumber(executor, rankedStreets, houseNumber)
    : rankedStreets.map(street => toAreaMatch(street, 'street'));
  const suburbMatches = rankedSuburbs.map(suburb => toAreaMatch(suburb, 'suburb'));

  const matches = filterLowestCosts([...suburbMatches, ...streetMatches]);
  return { terms, areas: [...suburbs, ...streets], matches };
}

/** Returns the items within MAX_COST_ABOVE_BEST of the lowest cost, in ascending order. */
function filterLowestCosts<Item extends { cost: number }>(items: Item[]): Item[] {
  const maxCost = Math.min(...items.map(({ cost }) => cost)) + MAX_COST_ABOVE_BEST;
  return items.filter(({ cost }) => cost <= maxCost).sort((a, b) => a.cost - b.cost);
}

async function matchHouseNumber(
  executor: Executor,
  streets: RankedArea[],
  houseNumber: HouseNumber,
): Promise<RankedMatch[]> {
  const streetIds = streets.map(({ area }) => area.id);
  const buildings = await findBuildings(executor, streetIds, houseNumber);
  return streets.flatMap(street => {
    const streetBuildings = buildings.filter(({ streetId }) => streetId === street.area.id);
    return streetBuildings.length > 0
      ? streetBuildings.map(building => toAddressMatch(street, building, houseNumber))
      : toAreaMatch({ ...street, cost: street.cost + MISSING_NUMBER_COST }, 'street');
  });
}

function toAreaMatch({ area, cost }: RankedArea, matchPrecision: 'street' | 'suburb'): RankedMatch {
  return { label: formatAreaLabel(area), lat: area.lat, lng: area.lng, matchPrecision, cost };
}

function toAddressMatch(street: RankedArea, building: AddressRow, typed: HouseNumber): RankedMatch {
  // Another unit's row stands for the whole building, so its unit is left out of the label.
  const unit = building.unit === typed.unit ? building.unit : null;
  return {
    label: `${formatHouseNumber({ ...building, unit })} ${formatAreaLabel(street.area)}`,
    lat: building.lat,
    lng: building.lng,
    matchPrecision: 'address',
    cost: street.cost + calculateBuildingCost(building, typed),
  };
}

function formatAreaLabel({ name, locality }: RankedArea['area']): string {
  return locality ? `${name}, ${locality}` : name;
}

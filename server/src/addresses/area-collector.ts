import type { Position } from '../lib/position.js';
import { listSpellingKeys, splitWords } from './address-words.js';
import type { addressAreas } from './addresses.table.js';
import type { HouseNumber } from './house-number.js';

/** A record without `houseNumber` adds only its street, and one without `street` only its suburb. */
export interface AddressRecord extends Position {
  houseNumber: HouseNumber | null;
  street: string | null;
  suburb: string;
  town: string;
}

type AreaRow = typeof addressAreas.$inferSelect;

interface AreaTotals extends Pick<AreaRow, 'id' | 'kind' | 'name' | 'locality' | 'addressCount'> {
  latSum: number;
  lngSum: number;
}

const AUCKLAND_REGION = { south: -37.3, north: -35.9, west: 174.1, east: 175.6 };

function isInAucklandRegion({ lat, lng }: Position): boolean {
  const { south, north, west, east } = AUCKLAND_REGION;
  return lat >= south && lat <= north && lng >= west && lng <= east;
}

/** Accumulates the distinct streets and suburbs of a stream of records. */
export class AreaCollector {
  private readonly totalsByKey = new Map<string, AreaTotals>();

  constructor(private readonly firstId: number) {}

  /** Returns the id of the record's street, or null if it has none. */
  add(record: AddressRecord): number | null {
    const town = record.town === record.suburb ? '' : record.town;
    const suburbName = record.suburb || town;
    if (suburbName) this.addToArea('suburb', suburbName, record.suburb ? town : '', record);
    if (!record.street) return null;
    const locality = [record.suburb, town].filter(Boolean).join(', ');
    return this.addToArea('street', record.street, locality, record);
  }

  *listAreas(): Generator<AreaRow> {
    for (const { latSum, lngSum, ...area } of this.totalsByKey.values()) {
      const centre = {
        lat: Number((latSum / area.addressCount).toFixed(6)),
        lng: Number((lngSum / area.addressCount).toFixed(6)),
      };
      yield {
        ...area,
        ...centre,
        nameWords: splitWords(area.name).join(' '),
        localityWords: splitWords(area.locality).join(' '),
        isInAuckland: isInAucklandRegion(centre),
      };
    }
  }

  *listSpellings(): Generator<[key: string, word: string]> {
    const words = new Set<string>();
    for (const { name, locality } of this.totalsByKey.values()) {
      for (const word of splitWords(`${name}, ${locality}`)) words.add(word);
    }
    for (const word of words) {
      for (const key of listSpellingKeys(word)) yield [key, word];
    }
  }

  private addToArea(
    kind: AreaRow['kind'],
    name: string,
    locality: string,
    { lat, lng }: Position,
  ): number {
    const key = `${kind}\n${name}\n${locality}`;
    let totals = this.totalsByKey.get(key);
    if (!totals) {
      const id = this.firstId + this.totalsByKey.size;
      totals = { id, kind, name, locality, addressCount: 0, latSum: 0, lngSum: 0 };
      this.totalsByKey.set(key, totals);
    }
    totals.addressCount += 1;
    totals.latSum += lat;
    totals.lngSum += lng;
    return totals.id;
  }
}

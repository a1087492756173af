import { replaceAddresses } from '../../src/addresses/address-import.service.js';
import { addressAreas } from '../../src/addresses/addresses.table.js';
import type { AddressRecord } from '../../src/addresses/area-collector.js';
import type { ServerContext } from '../../src/context.js';
import { CITY_SUBURBS, OUTER_SUBURBS } from './auckland-suburbs.js';

/** A house number and its position. The numbers between two ends lie on a straight line. */
type StreetEnd = [number: number, lat: number, lng: number];

const MAIN_STREETS: Array<[street: string, suburb: string, first: StreetEnd, last: StreetEnd]> = [
  ['Queen Street', 'Auckland Central', [1, -36.843, 174.766], [500, -36.858, 174.762]],
  ['Karangahape Road', 'Auckland Central', [70, -36.858, 174.762], [300, -36.858, 174.758]],
  ['Ponsonby Road', 'Ponsonby', [1, -36.859, 174.752], [340, -36.847, 174.744]],
  ['Tāmaki Drive', 'Mission Bay', [1, -36.848, 174.826], [150, -36.848, 174.838]],
  ['Parnell Road', 'Parnell', [1, -36.851, 174.778], [200, -36.855, 174.78]],
  ['Broadway', 'Newmarket', [1, -36.864, 174.78], [300, -36.871, 174.777]],
  ['Remuera Road', 'Remuera', [30, -36.871, 174.779], [200, -36.877, 174.789]],
  ['Dominion Road', 'Mount Eden', [70, -36.871, 174.753], [250, -36.877, 174.751]],
  ['Jervois Road', 'Herne Bay', [90, -36.845, 174.741], [200, -36.846, 174.733]],
  ['Hurstmere Road', 'Takapuna', [1, -36.789, 174.772], [150, -36.783, 174.773]],
  ['Victoria Road', 'Devonport', [1, -36.832, 174.797], [100, -36.827, 174.797]],
  ['Lincoln Road', 'Henderson', [1, -36.874, 174.628], [150, -36.863, 174.63]],
  ['Picton Street', 'Howick', [1, -36.892, 174.929], [120, -36.895, 174.933]],
  ['Onehunga Mall', 'Onehunga', [30, -36.931, 174.787], [200, -36.922, 174.785]],
  ['St Heliers Bay Road', 'Saint Heliers', [10, -36.851, 174.858], [120, -36.857, 174.855]],
  ['Bader Drive', 'Māngere', [10, -36.958, 174.791], [140, -36.969, 174.802]],
];

function* generateRecords(): Generator<AddressRecord> {
  for (const [suburb, lat, lng] of CITY_SUBURBS) {
    yield { houseNumber: null, street: null, suburb, town: 'Auckland', lat, lng };
  }
  for (const [suburb, lat, lng] of OUTER_SUBURBS) {
    yield { houseNumber: null, street: null, suburb, town: '', lat, lng };
  }
  for (const [street, suburb, first, last] of MAIN_STREETS) {
    const [firstNumber, firstLat, firstLng] = first;
    const [lastNumber, lastLat, lastLng] = last;
    for (let number = firstNumber; number <= lastNumber; number += 1) {
      const fraction = (number - firstNumber) / (lastNumber - firstNumber);
      yield {
        houseNumber: { unit: null, number, suffix: null, numberHigh: null },
        street,
        suburb,
        town: 'Auckland',
        lat: Number((firstLat + (lastLat - firstLat) * fraction).toFixed(5)),
        lng: Number((firstLng + (lastLng - firstLng) * fraction).toFixed(5)),
      };
    }
  }
}

/** Leaves imported addresses in place. */
export async function seedAddresses({ database }: ServerContext): Promise<void> {
  if ((await database.$count(addressAreas)) > 0) return;
  await replaceAddresses(database, generateRecords());
}

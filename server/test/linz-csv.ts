import { Readable } from 'node:stream';
import { replaceAddresses } from '../src/addresses/address-import.service.js';
import { readLinzAddresses } from '../src/addresses/linz-csv.js';

export const LINZ_HEADER = 'address_id,full_address,suburb_locality,town_city,shape_X,shape_Y';

/** Each address is `[full_address, lat, lng]`; its suburb and town come from the text. */
export function buildLinzCsv(addresses) {
  const rows = addresses.map(([fullAddress, lat = -36.85, lng = 174.76], index) => {
    const [, suburb, town = suburb] = fullAddress.split(', ');
    return `${index + 1},"${fullAddress}",${suburb},${town},${lng},${lat}`;
  });
  return [LINZ_HEADER, ...rows, ''].join('\n');
}

export function readLinzText(text) {
  return readLinzAddresses(Readable.from([Buffer.from(text)]));
}

export function importAddresses(database, addresses) {
  return replaceAddresses(database, readLinzText(buildLinzCsv(addresses)));
}

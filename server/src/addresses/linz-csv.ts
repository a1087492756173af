import { createReadStream } from 'node:fs';
import { pipeline, type Readable } from 'node:stream';
import { createGunzip } from 'node:zlib';
import { parse } from 'csv-parse';
import type { AddressRecord } from './area-collector.js';
import { parseHouseNumber } from './house-number.js';

const REQUIRED_COLUMNS = [
  'full_address',
  'suburb_locality',
  'town_city',
  'shape_x',
  'shape_y',
] as const;
const MAX_RECORD_BYTES = 10_000;
const MAX_TEXT_LENGTH = 200;
const DECIMAL_PATTERN = /^[+-]?\d+(\.\d+)?(e[+-]?\d+)?$/i;

type LinzRow = Record<(typeof REQUIRED_COLUMNS)[number], string>;

/** Destroying the returned stream closes the file. A read or gzip error surfaces on it. */
export function openAddressFile(path: string): Readable {
  if (/\.zip$/i.test(path))
    throw new Error(`${path} is a ZIP archive. Extract its CSV file first.`);
  const file = createReadStream(path);
  return /\.gz$/i.test(path) ? pipeline(file, createGunzip(), () => {}) : file;
}

/**
 * Reads a LINZ "NZ Addresses" CSV export.
 *
 * @throws Error that names the line and the cause, at the first unusable row or if there is no row.
 */
export async function* readLinzAddresses(input: Readable): AsyncGenerator<AddressRecord> {
  const parser = parse({
    bom: true,
    columns: selectColumns,
    max_record_size: MAX_RECORD_BYTES,
    record_delimiter: ['\r\n', '\n', '\r'],
    skip_empty_lines: true,
    skip_records_with_empty_values: true,
    trim: true,
  });
  let rowCount = 0;
  for await (const row of pipeline(input, parser, () => {}) as AsyncIterable<LinzRow>) {
    rowCount += 1;
    yield toAddressRecord(row, `Data row ${rowCount}`);
  }
  if (rowCount === 0) throw new Error('The file contains no addresses.');
}

/** csv-parse skips a column whose name is `false`. */
function selectColumns(header: string[]): Array<string | false> {
  const names = header.map(name => name.toLowerCase());
  const missingNames = REQUIRED_COLUMNS.filter(name => !names.includes(name));
  if (missingNames.length > 0) {
    throw new Error(
      `The header on the first line lacks ${missingNames.join(', ')}. Expected the comma-separated LINZ "NZ Addresses" export.`,
    );
  }
  return names.map(name => REQUIRED_COLUMNS.some(required => required === name) && name);
}

function toAddressRecord(row: LinzRow, rowLabel: string): AddressRecord {
  const [streetAddress = ''] = parseText(row, 'full_address', rowLabel).split(',');
  const [firstWord = '', ...otherWords] = streetAddress.trim().split(' ');
  const houseNumber = parseHouseNumber(firstWord);
  return {
    houseNumber: otherWords.length > 0 ? houseNumber : null,
    street: (houseNumber ? otherWords.join(' ') : streetAddress) || null,
    suburb: parseText(row, 'suburb_locality', rowLabel),
    town: parseText(row, 'town_city', rowLabel),
    ...parsePosition(row, rowLabel),
  };
}

function parseText(row: LinzRow, column: keyof LinzRow, rowLabel: string): string {
  const text = row[column];
  if (text.includes('\uFFFD') || text.includes('\0')) {
    throw new Error(`${rowLabel}: ${column} is not UTF-8 text. Save the file as UTF-8.`);
  }
  if (text.length > MAX_TEXT_LENGTH) {
    throw new Error(`${rowLabel}: ${column} is longer than ${MAX_TEXT_LENGTH} characters.`);
  }
  return text.normalize().replace(/\s+/g, ' ');
}

function parsePosition({ shape_x: x, shape_y: y }: LinzRow, rowLabel: string) {
  const description = `${rowLabel}: shape_X "${x}" and shape_Y "${y}"`;
  if (!DECIMAL_PATTERN.test(x) || !DECIMAL_PATTERN.test(y)) {
    throw new Error(`${description} must be numbers with a decimal point, such as 174.7633.`);
  }
  const [lng, lat] = [Number(x), Number(y)];
  if (Math.abs(lng) > 360) {
    throw new Error(`${description} are in metres. Export the layer in EPSG:4167 (degrees).`);
  }
  if (lat < -53 || lat > -29 || Math.abs(lng) < 165 || lng < -180 || lng > 185) {
    throw new Error(`${description} are not a longitude and latitude in New Zealand.`);
  }
  // An export can give the Chatham Islands as 183.5 rather than -176.5.
  return { lat, lng: lng > 180 ? lng - 360 : lng };
}

import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import fc from 'fast-check';
import { describe, expect, it, onTestFinished } from 'vitest';
import { buildLinzCsv, LINZ_HEADER, readLinzText } from '../../test/linz-csv.js';
import { openAddressFile, readLinzAddresses } from './linz-csv.js';

const CSV = buildLinzCsv([['2/26A Tāmaki Drive, Mission Bay, Auckland', -36.848, 174.83]]);
const RECORD = {
  houseNumber: { unit: '2', number: 26, suffix: 'A', numberHigh: null },
  street: 'Tāmaki Drive',
  suburb: 'Mission Bay',
  town: 'Auckland',
  lat: -36.848,
  lng: 174.83,
};

async function collectRecords(source) {
  const records = [];
  for await (const record of source) records.push(record);
  return records;
}

async function readGzipFile(content) {
  const directory = await mkdtemp(join(tmpdir(), 'godwit-addresses-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const path = join(directory, 'addresses.csv.gz');
  await writeFile(path, content);
  return collectRecords(readLinzAddresses(openAddressFile(path)));
}

describe('readLinzAddresses', () => {
  it.each([
    ['a plain export', CSV],
    ['a byte-order mark', `\uFEFF${CSV}`],
    ['Windows line endings', CSV.replaceAll('\n', '\r\n')],
    ['empty rows', `${CSV}\n,,,,,\n`],
    ['an exponent', CSV.replace('174.83', '1.7483E+02')],
    ['decomposed macrons', CSV.normalize('NFD')],
    [
      'other columns in another order',
      'WKT,shape_Y,shape_X,town_city,suburb_locality,full_address\n' +
        'POINT (1 2),-36.848,174.83,Auckland,Mission Bay,"2/26A Tāmaki Drive, Mission Bay"',
    ],
  ])('reads %s', async (_, text) => {
    expect(await collectRecords(readLinzText(text))).toEqual([RECORD]);
  });

  it('reads a gzipped file', async () => {
    expect(await readGzipFile(gzipSync(CSV))).toEqual([RECORD]);
  });

  it('rejects a truncated gzipped file', async () => {
    await expect(readGzipFile(gzipSync(CSV).subarray(0, -10))).rejects.toThrow('unexpected end');
  });

  it('wraps a Chatham Islands longitude', async () => {
    const text = buildLinzCsv([['1 Wharf Road, Waitangi', -43.95, 183.5]]);

    expect(await collectRecords(readLinzText(text))).toMatchObject([{ lng: -176.5 }]);
  });

  it.each([
    ['metres', buildLinzCsv([['1 Rimu Road, Epsom', 5920000, 1757000]]), 'EPSG:4167'],
    ['swapped axes', buildLinzCsv([['1 Rimu Road, Epsom', 174.76, -36.85]]), 'in New Zealand'],
    ['an empty position', buildLinzCsv([['1 Rimu Road, Epsom', '', '']]), 'must be numbers'],
    ['a missing column', CSV.replace('shape_Y', 'y'), 'lacks shape_y'],
    ['Latin-1 text', Buffer.from(buildLinzCsv([['1 Café Road, Epsom']]), 'latin1'), 'UTF-8'],
    ['a header alone', LINZ_HEADER, 'no addresses'],
    ['an empty file', '', 'no addresses'],
  ])('rejects %s, naming the cause', async (_, text, expectedMessage) => {
    await expect(collectRecords(readLinzText(text))).rejects.toThrow(expectedMessage);
  });

  it('returns storable records or a described error for any corrupted file', async () => {
    const insertion = fc.oneof(
      fc.constantFrom('"', ',', '\n', '\0', '1e999', '9'.repeat(20), '/', '-', ''),
      fc.string({ unit: 'binary', maxLength: 5 }),
    );
    const edit = fc.tuple(fc.nat(CSV.length), fc.nat(8), insertion);

    await fc.assert(
      fc.asyncProperty(fc.array(edit, { minLength: 1, maxLength: 3 }), async edits => {
        const text = edits.reduce(
          (result, [index, length, inserted]) =>
            result.slice(0, index) + inserted + result.slice(index + length),
          CSV,
        );

        const outcome = await collectRecords(readLinzText(text)).catch(error => error);

        if (outcome instanceof Error) {
          expect(outcome.message).toMatch(/Data row \d|line|no addresses/);
          return;
        }
        for (const { lat, lng, houseNumber, street, suburb, town } of outcome) {
          expect(Math.abs(lat)).toBeLessThanOrEqual(90);
          expect(Math.abs(lng)).toBeLessThanOrEqual(180);
          expect(houseNumber?.number ?? 0).toBeLessThan(2 ** 31);
          expect(`${street}${suburb}${town}`).not.toContain('\0');
        }
      }),
      { seed: 1, numRuns: 1000 },
    );
  });
});

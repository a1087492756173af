import { pipeline } from 'node:stream/promises';
import type { PoolClient } from 'pg';
import { from as copyFrom } from 'pg-copy-streams';
import type { Database } from '../database/database.js';
import { AreaCollector, type AddressRecord } from './area-collector.js';

const COPY_CHUNK_LENGTH = 64 * 1024;

type AddressSource = AsyncIterable<AddressRecord> | Iterable<AddressRecord>;
type CopyRow = Array<string | number | boolean | null>;

/**
 * Replaces all address data with `records` in one transaction. Searches read the previous data
 * until it commits, and an error from `records` leaves that data in place.
 */
export async function replaceAddresses(database: Database, records: AddressSource): Promise<void> {
  const client = await database.$client.connect();
  try {
    await client.query('begin');
    await writeTables(client, records);
    await client.query('commit');
    client.release();
  } catch (error) {
    // Closing the connection rolls back, also in the middle of a COPY.
    client.release(true);
    throw error;
  }
}

async function writeTables(client: PoolClient, records: AddressSource): Promise<void> {
  // This lock excludes another import but not a search. TRUNCATE would block searches.
  await client.query('lock table address_areas in exclusive mode');
  // New ids follow the old ones, so a search that spans the commit cannot mix two streets.
  const { rows } = await client.query<{ lastId: number | null }>(
    'select max(id) as "lastId" from address_areas',
  );
  const areaCollector = new AreaCollector((rows[0]?.lastId ?? 0) + 1);
  await client.query(
    'delete from addresses; delete from address_areas; delete from address_spellings',
  );

  await copyRows(
    client,
    'addresses (street_id, number, number_high, suffix, unit, lat, lng)',
    toAddressRows(records, areaCollector),
  );
  await copyRows(
    client,
    `address_areas (id, kind, name, locality, name_words, locality_words, lat, lng,
      is_in_auckland, address_count)`,
    toAreaRows(areaCollector),
  );
  await copyRows(client, 'address_spellings (key, word)', areaCollector.listSpellings());
  await client.query('analyze addresses, address_areas, address_spellings');
}

async function* toAddressRows(records: AddressSource, areaCollector: AreaCollector) {
  for await (const record of records) {
    const streetId = areaCollector.add(record);
    if (record.houseNumber) {
      const { number, numberHigh, suffix, unit } = record.houseNumber;
      yield [streetId, number, numberHigh, suffix, unit, record.lat, record.lng];
    }
  }
}

function* toAreaRows(areaCollector: AreaCollector) {
  for (const area of areaCollector.listAreas()) {
    const { id, kind, name, locality, nameWords, localityWords, lat, lng } = area;
    const { isInAuckland, addressCount } = area;
    yield [
      id,
      kind,
      name,
      locality,
      nameWords,
      localityWords,
      lat,
      lng,
      isInAuckland,
      addressCount,
    ];
  }
}

function formatCsvValue(value: CopyRow[number]): string {
  return typeof value === 'string' ? `"${value.replaceAll('"', '""')}"` : String(value ?? '');
}

async function copyRows(
  client: PoolClient,
  target: string,
  rows: AsyncIterable<CopyRow> | Iterable<CopyRow>,
): Promise<void> {
  async function* generateChunks() {
    let chunk = '';
    for await (const row of rows) {
      chunk += `${row.map(formatCsvValue).join(',')}\n`;
      if (chunk.length >= COPY_CHUNK_LENGTH) {
        yield chunk;
        chunk = '';
      }
    }
    yield chunk;
  }
  await pipeline(generateChunks, client.query(copyFrom(`copy ${target} from stdin (format csv)`)));
}

import { describe, expect, it } from 'vitest';
import { buildLinzCsv, importAddresses, readLinzText } from '../../test/linz-csv.js';
import { createTestContext } from '../../test/test-context.js';
import { replaceAddresses } from './address-import.service.js';
import { searchAddresses } from './addresses.service.js';

const OLD_ADDRESS = '7 Kauri Road, Mount Eden, Auckland';
const NEW_ADDRESS = '9 Rimu Street, New Lynn, Auckland';

async function createImportedDatabase() {
  const { context } = await createTestContext();
  await importAddresses(context.database, [[OLD_ADDRESS]]);
  return context.database;
}

async function searchLabels(database, query) {
  return (await searchAddresses(database, query)).map(({ label }) => label);
}

describe('replaceAddresses', () => {
  it('replaces the previous addresses', async () => {
    const database = await createImportedDatabase();

    await importAddresses(database, [[NEW_ADDRESS]]);

    expect(await searchLabels(database, '7 kauri')).toEqual([]);
    expect(await searchLabels(database, '9 rimu')).toEqual([NEW_ADDRESS]);
  });

  it('keeps the previous addresses when a later row is invalid', async () => {
    const database = await createImportedDatabase();

    const result = importAddresses(database, [[NEW_ADDRESS], [NEW_ADDRESS, 5920000, 1757000]]);

    await expect(result).rejects.toThrow('Data row 2');
    expect(await searchLabels(database, '7 kauri')).toEqual([OLD_ADDRESS]);
  });

  it('serves the previous addresses while it runs', async () => {
    const database = await createImportedDatabase();
    let labelsDuringImport;
    async function* readAndSearch() {
      yield* readLinzText(buildLinzCsv([[NEW_ADDRESS]]));
      labelsDuringImport = await searchLabels(database, '7 kauri');
    }

    await replaceAddresses(database, readAndSearch());

    expect(labelsDuringImport).toEqual([OLD_ADDRESS]);
  });

  it('stores quotes and backslashes as text', async () => {
    const database = await createImportedDatabase();

    await importAddresses(database, [['4 O\'Neill ""Old"" \\N Road, Ponsonby']]);

    expect(await searchLabels(database, '4 oneill')).toEqual([
      '4 O\'Neill "Old" \\N Road, Ponsonby',
    ]);
  });
});

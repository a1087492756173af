import { resolve } from 'node:path';
import { loadEnvironment, parseDatabaseUrl } from '../config.js';
import { connectDatabase } from '../database/database.js';
import { describeError, getErrorCode } from '../lib/errors.js';
import { createLogger } from '../lib/logger.js';
import { runCommand } from '../lib/run-command.js';
import { replaceAddresses } from './address-import.service.js';
import { openAddressFile, readLinzAddresses } from './linz-csv.js';

const PROGRESS_INTERVAL_ROWS = 100_000;
const UNDEFINED_TABLE_CODE = '42P01';

async function* readWithProgress(path: string) {
  let rowCount = 0;
  let unnumberedCount = 0;
  for await (const record of readLinzAddresses(openAddressFile(path))) {
    rowCount += 1;
    if (!record.houseNumber) unnumberedCount += 1;
    if (rowCount % PROGRESS_INTERVAL_ROWS === 0) console.log(`Read ${rowCount} rows`);
    yield record;
  }
  if (unnumberedCount === rowCount) throw new Error('No full_address starts with a house number.');
  console.log(`Read all ${rowCount} rows (${unnumberedCount} without a house number). Indexing.`);
}

await runCommand(async () => {
  const [fileArgument, ...otherArguments] = process.argv.slice(2);
  if (!fileArgument || otherArguments.length > 0) {
    throw new Error('Usage: npm run import:addresses --prefix server -- FILE.csv[.gz]');
  }
  // npm runs scripts in the package's directory, and sets INIT_CWD to the caller's.
  const path = resolve(process.env.INIT_CWD ?? '', fileArgument);
  const database = await connectDatabase(parseDatabaseUrl(loadEnvironment()), createLogger('warn'));

  try {
    await replaceAddresses(database, readWithProgress(path));
  } catch (error) {
    const reason =
      getErrorCode(error) === UNDEFINED_TABLE_CODE
        ? 'The address tables are missing. Run `npm run migrate --prefix server` first.'
        : describeError(error);
    throw new Error(`Cannot import ${path}. The existing addresses are unchanged.\n${reason}`, {
      cause: error,
    });
  }
  await database.$client.query('vacuum addresses, address_areas, address_spellings');
  await database.$client.end();
  console.log('The addresses are imported.');
});

import { execSync } from 'node:child_process';
import { cpSync, readFileSync, rmSync } from 'node:fs';

const API_FILES = ['server/openapi.json', 'src/api/generated.ts'];
const MIGRATIONS_DIRECTORY = 'server/migrations';
const MIGRATIONS_BACKUP_DIRECTORY = 'build/migrations-backup';

function checkApiFiles(): string[] {
  const previousContents = API_FILES.map(path => readFileSync(path, 'utf8'));
  execSync('npm run --silent generate:api');
  return API_FILES.filter(
    (path, index) => readFileSync(path, 'utf8') !== previousContents[index],
  ).map(path => `${path} was out of date and has been regenerated. Commit it.`);
}

function copyDirectory(source: string, destination: string): void {
  rmSync(destination, { force: true, recursive: true });
  cpSync(source, destination, { recursive: true });
}

function checkMigrations(): string[] {
  copyDirectory(MIGRATIONS_DIRECTORY, MIGRATIONS_BACKUP_DIRECTORY);
  // drizzle-kit has no dry run, and exits with 0 even when it fails.
  const output = execSync('npm run --silent generate:migration --prefix server').toString();
  if (output.includes('No schema changes')) return [];

  copyDirectory(MIGRATIONS_BACKUP_DIRECTORY, MIGRATIONS_DIRECTORY);
  return [
    'The tables differ from the migrations. Run "npm run generate:migration --prefix server".',
  ];
}

const errorMessages = [...checkApiFiles(), ...checkMigrations()];
errorMessages.forEach(message => console.error(message));
process.exitCode = errorMessages.length > 0 ? 1 : 0;

import { execFile } from 'node:child_process';
import { describe, expect, it } from 'vitest';
import { createAdminClient } from '../../test/admin-client.js';
import { createTestContext } from '../../test/test-context.js';

function runCreateStaff({ context }, input) {
  const commandArguments = ['--import', 'tsx', 'src/admin/create-staff.command.ts'];
  const env = { ...process.env, DATABASE_URL: context.config.DATABASE_URL };
  return new Promise(resolve => {
    execFile(process.execPath, commandArguments, { env }, (error, stdout, stderr) =>
      resolve({ exitCode: error?.code ?? 0, output: stdout + stderr }),
    ).stdin.end(input);
  });
}

describe('create:staff', () => {
  it('creates an operator from standard input', async () => {
    const testContext = await createTestContext();

    await runCreateStaff(testContext, 'Aroha Ngata\naroha@example.com\na long password\n');

    const client = await createAdminClient(testContext);
    await client.post('/sign-in', { email: 'aroha@example.com', password: 'a long password' });
    await client.get('/staff').expect(200);
  });

  it('names an invalid value without printing it', async () => {
    const result = await runCreateStaff(await createTestContext(), 'Aroha\na@example.com\nshort\n');

    expect(result).toEqual({
      exitCode: 1,
      output: 'Name: Email: Password: \npassword: Use at least 10 characters.\n',
    });
  });
});

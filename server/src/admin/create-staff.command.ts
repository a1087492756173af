import { createInterface } from 'node:readline';
import { Writable } from 'node:stream';
import { parseArgs } from 'node:util';
import { loadEnvironment, parseDatabaseUrl } from '../config.js';
import { connectDatabase } from '../database/database.js';
import { systemClock } from '../lib/clock.js';
import { createLogger } from '../lib/logger.js';
import { runCommand } from '../lib/run-command.js';
import { insertAuditEntry } from './audit/audit.service.js';
import { describeChanges, parseForm } from './forms/form.js';
import { newStaffFields } from './staff/staff-fields.js';
import { staffStore } from './staff/staff.service.js';

const { stdin, stdout } = process;

/** Reads answers from a terminal or, one per line, from a pipe. */
function createPrompter() {
  let isEchoEnabled = true;
  const output = new Writable({
    write(chunk, _encoding, callback) {
      if (isEchoEnabled) stdout.write(chunk);
      callback();
    },
  });
  const reader = createInterface({ input: stdin, output, terminal: stdin.isTTY, historySize: 0 });
  const lines = reader[Symbol.asyncIterator]();

  return {
    async readAnswer(question: string, { isSecret = false } = {}): Promise<string> {
      reader.setPrompt(`${question}: `);
      reader.prompt();
      isEchoEnabled = !isSecret;
      const line = await lines.next();
      isEchoEnabled = true;
      if (isSecret) stdout.write('\n');
      if (line.done) throw new Error(`Input ended before "${question}" was answered`);
      return line.value;
    },
    close: () => reader.close(),
  };
}

async function readStaffValues() {
  const { values: options } = parseArgs({
    options: {
      name: { type: 'string' },
      email: { type: 'string' },
      role: { type: 'string', default: 'operator' },
    },
  });
  const { readAnswer, close } = createPrompter();
  const name = options.name ?? (await readAnswer('Name'));
  const email = options.email ?? (await readAnswer('Email'));
  const password = await readAnswer('Password', { isSecret: true });
  if (stdin.isTTY && password !== (await readAnswer('Repeat password', { isSecret: true }))) {
    throw new Error('The passwords do not match');
  }
  close();
  return parseForm(newStaffFields, { name, email, password, role: options.role });
}

await runCommand(async () => {
  const database = await connectDatabase(parseDatabaseUrl(loadEnvironment()), createLogger('warn'));
  const values = await readStaffValues();

  await database.transaction(async transaction => {
    const account = await staffStore.insert(transaction, values);
    await insertAuditEntry(transaction, {
      staffId: null,
      area: 'staff',
      action: 'Added staff account',
      subject: account.name,
      subjectPath: `/staff/${account.id}`,
      details: describeChanges(newStaffFields, {}, values),
      createdAt: systemClock.now(),
    });
  });
  await database.$client.end();
  console.log(`Created ${values.role} ${values.email}. Sign in at /admin.`);
});

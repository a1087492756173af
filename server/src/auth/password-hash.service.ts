import { hash, verify } from '@node-rs/argon2';
import { createConcurrencyLimit } from './concurrency-limit.js';

// A burst of sign-ins would otherwise fill Node's four-thread pool, which response compression
// shares, and take the cores that the event loop needs.
const runHashTask = createConcurrencyLimit(2);

// The library's defaults are Argon2id with 19 MiB and 2 passes, computed off the event loop.
// NFKC makes a macron match whether a keyboard sends it as one code point or two.
export function hashPassword(password: string): Promise<string> {
  return runHashTask(() => hash(password.normalize('NFKC')));
}

/** Takes as long without `passwordHash` as with it, so that timing reveals no account. */
export async function verifyPassword(
  passwordHash: string | undefined,
  password: string,
): Promise<boolean> {
  if (passwordHash !== undefined) {
    return runHashTask(() => verify(passwordHash, password.normalize('NFKC')));
  }
  await hashPassword(password);
  return false;
}

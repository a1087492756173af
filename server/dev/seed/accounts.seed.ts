import type { ServerContext } from '../../src/context.js';
import { createTestMember, SEEDED_MEMBERS } from '../test-accounts.js';

export async function seedAccounts(context: ServerContext): Promise<void> {
  for (const member of SEEDED_MEMBERS) await createTestMember(context, member);
}

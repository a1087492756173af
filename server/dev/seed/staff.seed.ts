import { staffStore } from '../../src/admin/staff/staff.service.js';
import type { ServerContext } from '../../src/context.js';
import { TEST_PASSWORD } from '../test-accounts.js';

/** One account of each role. dev/README.md in the repository root lists them. */
const SEEDED_STAFF = [
  { email: 'operator@example.com', name: 'Aroha Ngata', role: 'operator' },
  { email: 'retailer@example.com', name: 'Priya Patel', role: 'retailer' },
] as const;

export async function seedStaff({ database }: ServerContext): Promise<void> {
  await database.transaction(async transaction => {
    for (const account of SEEDED_STAFF) {
      await staffStore.insert(transaction, { ...account, password: TEST_PASSWORD });
    }
  });
}

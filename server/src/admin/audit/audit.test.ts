import { describe, expect, it } from 'vitest';
import { createAdminContext, signInStaff } from '../../../test/admin-client.js';

const ACTION_PATTERN = /(Published|Added) \w+/g;

/** The operator publishes a wait, then a colleague adds a grooming package. */
async function createAuditContext() {
  const testContext = await createAdminContext();
  const colleague = await signInStaff(testContext, { name: 'Tama Rua' });
  await testContext.operator.post('/screening', { terminal: 'I', waitMin: 14 });
  await colleague.post('/grooming-packages/new', {
    name: 'Wax',
    description: 'Wax',
    priceCents: 9,
  });
  const listActions = async path => (await colleague.getText(path)).match(ACTION_PATTERN);
  return { colleague, listActions };
}

describe('audit log', () => {
  it('lists the newest change first', async () => {
    const { listActions } = await createAuditContext();

    expect(await listActions('/audit')).toEqual(['Added grooming', 'Published screening']);
  });

  it('filters by area', async () => {
    const { listActions } = await createAuditContext();

    expect(await listActions('/audit?area=screening&staffId=')).toEqual(['Published screening']);
  });

  it('filters by staff member', async () => {
    const { colleague, listActions } = await createAuditContext();

    expect(await listActions(`/audit?staffId=${colleague.account.id}`)).toEqual(['Added grooming']);
  });
});

import { describe, expect, it } from 'vitest';
import {
  createAdminClient,
  createAdminContext,
  getPageText,
  signInStaff,
  STAFF_PASSWORD,
} from '../../../test/admin-client.js';
import { listAllStaff, staffStore } from './staff.service.js';

const NEW_STAFF = {
  name: 'Priya Patel',
  email: 'priya@example.com',
  role: 'retailer',
  password: 'a long new password',
};

async function signIn(testContext, email, password) {
  return (await createAdminClient(testContext)).post('/sign-in', { email, password });
}

function editAccount(client, { id, name, email, role, version }, changes) {
  return client.post(`/staff/${id}`, { name, email, role, version, ...changes });
}

describe('staff accounts', () => {
  it('lets a new account sign in', async () => {
    const testContext = await createAdminContext();

    await testContext.operator.post('/staff/new', NEW_STAFF);

    expect((await signIn(testContext, NEW_STAFF.email, NEW_STAFF.password)).status).toBe(303);
  });

  it('keeps the password out of the audit log', async () => {
    const { operator, listAuditEntries } = await createAdminContext();

    await operator.post('/staff/new', NEW_STAFF);

    const [{ details }] = await listAuditEntries();
    expect(details.at(-1)).toEqual({ label: 'Password', previousValue: '', value: 'Set' });
  });

  it('refuses an email that another account uses', async () => {
    const { operator } = await createAdminContext();

    const response = await operator.post('/staff/new', {
      ...NEW_STAFF,
      email: operator.account.email,
    });

    expect(getPageText(response)).toContain('Email: A staff account already uses this email');
  });

  it('applies a demotion on the next request', async () => {
    const testContext = await createAdminContext();
    const colleague = await signInStaff(testContext);

    await editAccount(testContext.operator, colleague.account, { role: 'retailer' });

    await colleague.get('/overview').expect(403);
  });

  it('signs an account out when an operator sets its password', async () => {
    const testContext = await createAdminContext();
    const colleague = await signInStaff(testContext);

    await editAccount(testContext.operator, colleague.account, { password: NEW_STAFF.password });

    await colleague.get('/overview').expect(303);
  });
});

describe('a deactivated account', () => {
  async function deactivateColleague() {
    const testContext = await createAdminContext();
    const colleague = await signInStaff(testContext);
    await testContext.operator.post(`/staff/${colleague.account.id}/archive`, { version: 1 });
    return { ...testContext, colleague };
  }

  it('loses access on the next request', async () => {
    const { colleague } = await deactivateColleague();

    await colleague.get('/overview').expect(303);
  });

  it('cannot sign in', async () => {
    const testContext = await deactivateColleague();

    const response = await signIn(testContext, testContext.colleague.account.email, STAFF_PASSWORD);

    expect(response.status).toBe(401);
  });

  it('does not regain its old sessions when restored', async () => {
    const { operator, colleague } = await deactivateColleague();

    await operator.post(`/staff/${colleague.account.id}/restore`, { version: 2 }).expect(303);

    await colleague.get('/overview').expect(303);
  });
});

describe('the last operator', () => {
  it('cannot be deactivated', async () => {
    const { operator } = await createAdminContext();

    const response = await operator.post(`/staff/${operator.account.id}/archive`, { version: 1 });

    expect(getPageText(response)).toContain('This is the only operator');
  });

  it('cannot be demoted', async () => {
    const { operator } = await createAdminContext();

    const response = await editAccount(operator, operator.account, { role: 'retailer' });

    expect(getPageText(response)).toContain('This is the only operator');
  });

  it('remains when two operators are deactivated concurrently', async () => {
    const testContext = await createAdminContext();
    const { database, clock } = testContext.context;
    await signInStaff(testContext);

    await Promise.allSettled(
      (await listAllStaff(database)).map(account =>
        database.transaction(transaction =>
          staffStore.setArchivedAt(transaction, account, clock.now()),
        ),
      ),
    );

    expect((await listAllStaff(database)).filter(({ archivedAt }) => !archivedAt)).toHaveLength(1);
  });
});

describe("changing one's own password", () => {
  it('replaces the password', async () => {
    const testContext = await createAdminContext();
    const { operator } = testContext;

    await operator.post('/account', {
      currentPassword: STAFF_PASSWORD,
      newPassword: NEW_STAFF.password,
    });

    expect((await signIn(testContext, operator.account.email, NEW_STAFF.password)).status).toBe(
      303,
    );
  });

  it('requires the current password', async () => {
    const { operator } = await createAdminContext();

    const response = await operator.post('/account', {
      currentPassword: 'wrong',
      newPassword: NEW_STAFF.password,
    });

    expect(getPageText(response)).toContain('That is not your current password.');
  });
});

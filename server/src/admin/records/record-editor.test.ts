import { sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import {
  createAdminContext,
  getInputValue,
  getPageText,
  signInStaff,
} from '../../../test/admin-client.js';
import { createOutlet } from '../../../test/rewards-builders.js';
import { groomingPackages } from '../../parking/parking.table.js';

const WASH_PATH = '/grooming-packages/exterior-wash';
const WASH = {
  name: 'Exterior wash',
  description: 'Hand wash, wheels and windows',
  priceCents: '25.00',
  version: 1,
};

async function createCatalogueContext() {
  const testContext = await createAdminContext();
  await testContext.context.database
    .insert(groomingPackages)
    .values({ ...WASH, id: 'exterior-wash', priceCents: 2500 });
  const listPackages = async () =>
    (await testContext.api.get('/parking/products')).body.groomingPackages;
  const findWash = async () => (await listPackages()).find(({ id }) => id === 'exterior-wash');
  return { ...testContext, findWash };
}

describe('editing a record', () => {
  it.each(['$20', '20.00'])('accepts %s as a price', async priceCents => {
    const { operator, findWash } = await createCatalogueContext();

    await operator.post(WASH_PATH, { ...WASH, priceCents });

    expect((await findWash()).priceCents).toBe(2000);
  });

  it('names the invalid field', async () => {
    const { operator } = await createCatalogueContext();

    const response = await operator.post(WASH_PATH, { ...WASH, priceCents: '20,50' }).expect(400);

    expect(getPageText(response)).toContain('Price: Enter an amount like 20 or 20.50.');
  });

  it('keeps the input of an invalid form', async () => {
    const { operator } = await createCatalogueContext();

    const response = await operator.post(WASH_PATH, { ...WASH, name: 'Wax', priceCents: 'free' });

    expect(getInputValue(response, 'name')).toBe('Wax');
    expect(getInputValue(response, 'priceCents')).toBe('free');
  });

  it('shows markup in a name as text', async () => {
    const { operator } = await createCatalogueContext();
    await operator.post(WASH_PATH, { ...WASH, name: '"><b>Wash</b>' });

    for (const path of ['/grooming-packages', WASH_PATH, '/audit']) {
      const { text } = await operator.get(path);
      expect(text).toContain('&quot;&gt;&lt;b&gt;Wash&lt;/b&gt;');
      expect(text).not.toContain('<b>');
    }
  });

  it('records who changed which field', async () => {
    const { operator, listAuditEntries } = await createCatalogueContext();

    await operator.post(WASH_PATH, { ...WASH, priceCents: '30' });

    expect(await listAuditEntries()).toMatchObject([
      {
        staffName: 'Aroha Ngata',
        action: 'Edited grooming package',
        subject: 'Exterior wash',
        details: [{ label: 'Price', previousValue: '$25.00', value: '$30.00' }],
      },
    ]);
  });

  it('records nothing when no value changed', async () => {
    const { operator, listAuditEntries } = await createCatalogueContext();

    await operator.post(WASH_PATH, WASH).expect(303);

    expect(await listAuditEntries()).toEqual([]);
  });

  it('rolls the change back when its audit entry cannot be written', async () => {
    const { operator, context, findWash } = await createCatalogueContext();
    await context.database.execute(sql`alter table audit_entries add check (false)`);

    await operator.post(WASH_PATH, { ...WASH, priceCents: '30' }).expect(500);

    expect((await findWash()).priceCents).toBe(2500);
  });
});

describe("saving over another operator's newer edit", () => {
  async function saveOverNewerEdit() {
    const testContext = await createCatalogueContext();
    const colleague = await signInStaff(testContext, { name: 'Tama Rua' });
    await colleague.post(WASH_PATH, { ...WASH, priceCents: '30' });
    const response = await testContext.operator.post(WASH_PATH, { ...WASH, priceCents: '28' });
    return { ...testContext, response };
  }

  it('keeps the newer edit', async () => {
    const { findWash } = await saveOverNewerEdit();

    expect((await findWash()).priceCents).toBe(3000);
  });

  it('names the other operator and the differing values', async () => {
    const { response } = await saveOverNewerEdit();

    expect(getPageText(response)).toMatch(/Tama Rua saved a newer version.*Price\$30\.00\$28\.00/);
  });

  it('succeeds when the operator then saves again', async () => {
    const { operator, response, findWash } = await saveOverNewerEdit();

    const version = getInputValue(response, 'version');
    await operator.post(WASH_PATH, { ...WASH, priceCents: '28', version });

    expect((await findWash()).priceCents).toBe(2800);
  });

  it('is still detected after a validation error', async () => {
    const { operator } = await saveOverNewerEdit();

    const response = await operator.post(WASH_PATH, { ...WASH, priceCents: 'free' });

    expect(getInputValue(response, 'version')).toBe('1');
  });

  it('accepts one of several concurrent saves', async () => {
    const { operator } = await createCatalogueContext();

    const responses = await Promise.all(
      ['30', '31', '32'].map(priceCents => operator.post(WASH_PATH, { ...WASH, priceCents })),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([303, 409, 409]);
  });
});

describe('archiving', () => {
  it('removes the record from the API', async () => {
    const { operator, findWash } = await createCatalogueContext();

    await operator.post(`${WASH_PATH}/archive`, { version: 1 });

    expect(await findWash()).toBeUndefined();
  });

  it('is undone by restoring', async () => {
    const { operator, findWash } = await createCatalogueContext();
    await operator.post(`${WASH_PATH}/archive`, { version: 1 });

    await operator.post(`${WASH_PATH}/restore`, { version: 2 });

    expect((await findWash()).name).toBe('Exterior wash');
  });

  it('is refused after a newer edit', async () => {
    const { operator } = await createCatalogueContext();
    await operator.post(WASH_PATH, { ...WASH, priceCents: '30' });

    await operator.post(`${WASH_PATH}/archive`, { version: 1 }).expect(409);
  });
});

describe('a record list', () => {
  it('shows each record once across its pages', async () => {
    const { operator, context } = await createAdminContext();
    await Promise.all(Array.from({ length: 30 }, () => createOutlet(context)));

    const firstPage = await operator.get('/outlets');
    const secondPage = await operator.get(
      firstPage.text.match(/rel="next" href="\/admin(.*?)"/)[1],
    );

    const links = (firstPage.text + secondPage.text).match(/row-link" href=".*?"/g);
    expect([links.length, new Set(links).size]).toEqual([30, 30]);
  });

  it('searches without regard to case or macrons', async () => {
    const { operator, context } = await createAdminContext();
    await createOutlet(context, { name: 'Kōwhai Kitchen' });
    await createOutlet(context, { name: 'Harbour Roast' });

    const text = await operator.getText('/outlets?q=KOWHAI');

    expect(text.match(/Kōwhai Kitchen|Harbour Roast/g)).toEqual(['Kōwhai Kitchen']);
  });
});

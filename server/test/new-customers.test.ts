import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { newCompany } from './support/company';
import { yardForEachTest } from './support/yard';

const yard = yardForEachTest();

test('a customer and their first site are saved once, or not at all', async () => {
  const { admin } = yard;
  const taken = await (await newCompany(yard.server)).addSite();
  const customer = { id: randomUUID(), name: 'New' };
  for (const site of [{ address: ' ' }, { id: taken.id, address: 'Mill Lane' }]) {
    expect((await admin.call('POST', '/customers', { ...customer, site })).status).toBe(422);
  }
  expect((await admin.get('/customers')).items).toEqual([]);

  const save = () => admin.post('/customers', { ...customer, site: { address: 'Mill Lane' } });
  await save();
  await save();
  expect((await admin.get(`/customers/${customer.id}`)).sites).toMatchObject([
    { address: 'Mill Lane' },
  ]);
});

test("a change to a customer can carry a site of theirs, and no one else's", async () => {
  const { admin, company } = yard;
  const [own, other] = [await company.addSite('Own'), await company.addSite('Other')];
  const change = (name: string, { id }: { id: string }) =>
    admin.call('PATCH', `/customers/${own.customer_id}`, { name, site: { id, address: name } });
  expect((await change('Renamed', own)).status).toBe(200);
  expect((await change('Refused', other)).status).toBe(422);
  expect(await admin.get(`/customers/${own.customer_id}`)).toMatchObject({
    name: 'Renamed',
    sites: [{ address: 'Renamed' }],
  });
});

test('a site where a container was first entered is kept', async () => {
  const site = await yard.company.addSite();
  const { id } = await yard.company.addContainer('1', { current_site_id: site.id });
  await yard.admin.patch(`/containers/${id}`, { state: 'in_yard' });
  expect((await yard.admin.call('DELETE', `/sites/${site.id}`)).status).toBe(422);
});

test('a new customer is compared with the existing ones, archived ones too', async () => {
  const { admin, company } = yard;
  const { id } = await admin.post('/customers', {
    name: 'Müller Roofing GmbH',
    phone: '+49 171 2345678',
    email: 'info@example.com',
    site: { address: '12 Mill Lane, Exampleton' },
  });
  await admin.patch(`/customers/${id}`, { archived: true });
  await company.addSite('Brook Roofing GmbH', '120 Mill Lane, Exampleton');
  await (await newCompany(yard.server)).addSite('Müller Roofing GmbH');
  const alike = async (typed: Record<string, string>) =>
    (await admin.get(`/customer-look-alikes?${new URLSearchParams(typed)}`)).items;

  for (const typed of [
    { name: 'muller roofing' },
    { name: 'Roofing Mueller Ltd' },
    { name: 'Müller Rofing' },
    { name: 'Mr Müller' },
    { phone: '0171/2345678' },
    { email: ' INFO@example.com' },
    { address: 'Mill Lane 12' },
    { phone: '01712345678', name: 'Müller' },
  ] as Record<string, string>[]) {
    expect(await alike(typed), JSON.stringify(typed)).toMatchObject([
      { id, archived: true, alike_in: Object.keys(typed) },
    ]);
  }
  const unlike = { name: 'Hale Roofing GmbH', phone: '0172 2345678', address: 'Mill Lane' };
  for (const typed of [unlike, { name: 'GmbH', phone: '171' }, {}] as Record<string, string>[]) {
    expect(await alike(typed)).toEqual([]);
  }
});

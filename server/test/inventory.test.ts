import { messages } from '@dispatch/domain';
import { describe, expect, test } from 'vitest';
import { newCompany } from './support/company';
import { expectInvalid, expectRefusal, MORNING, yardForEachTest } from './support/yard';

const yard = yardForEachTest();

const add = (number: string, fields = {}) =>
  yard.admin.call('POST', '/containers', { number, type_id: yard.company.type.id, ...fields });

describe('container numbers', () => {
  test('are trimmed and uppercased, and have 1 to 20 characters', async () => {
    expect(await add('  ab–12 ')).toMatchObject({
      status: 201,
      body: { number: 'AB-12', state: 'in_yard' },
    });
    expect((await add('X'.repeat(20))).status).toBe(201);
    for (const number of ['  ', 'X'.repeat(21)]) expectInvalid(await add(number), 'number');
  });

  test('are unique within a company, also when added at once or renamed', async () => {
    const inUse = { message: messages.numberInUse, fields: { number: messages.numberInUse } };
    const [, loser] = (await Promise.all([add('AB-12'), add('ab-12 ')])).sort(
      (a, b) => a.status - b.status,
    );
    expectRefusal(loser!, 'invalid', inUse);
    const { id } = await yard.company.addContainer('CD-34');
    expectRefusal(
      await yard.admin.call('PATCH', `/containers/${id}`, { number: 'ab-12' }),
      'invalid',
      inUse,
    );
    expect((await (await newCompany(yard.server)).addContainer('AB-12')).number).toBe('AB-12');
  });
});

describe('a container', () => {
  test('has a site only while it is at a customer, and each change by staff is a move', async () => {
    const { admin, company } = yard;
    const site = await company.addSite();
    const url = `/containers/${(await company.addContainer('AB-12')).id}`;
    expectInvalid(await admin.call('PATCH', url, { state: 'at_customer' }), 'current_site_id');
    expect(
      await admin.patch(url, { state: 'at_customer', current_site_id: site.id }),
    ).toMatchObject({
      site_address: site.address,
      customer_name: 'Example Builders',
    });
    expect(await admin.patch(url, { state: 'maintenance' })).toMatchObject({
      current_site_id: null,
    });
    await admin.patch(url, { number: 'AB-13', state: 'maintenance' });

    const first = await admin.get(`${url}/timeline?limit=1`);
    expect(first.items).toMatchObject([
      { state: 'maintenance', at: MORNING, by_name: 'Ada Admin', order_id: null, photos: [] },
    ]);
    expect(await admin.get(`${url}/timeline?cursor=${first.next_cursor}`)).toMatchObject({
      items: [
        { kind: 'edit', state: 'at_customer', site_address: site.address },
        { kind: 'first_entry', state: 'in_yard', by_name: 'Ada Admin' },
      ],
      next_cursor: null,
    });
  });

  test("takes no other company's type or site", async () => {
    const other = await newCompany(yard.server);
    const foreign = { type_id: other.type.id, current_site_id: (await other.addSite()).id };
    expectInvalid(await add('AB-12', foreign), 'type_id', 'current_site_id');
  });

  test('is listed by type and state', async () => {
    const type_id = yard.company.types[1]!.id;
    await add('A', { state: 'in_transit' });
    await add('B', { state: 'in_transit', type_id });
    await add('C', { type_id });
    expect(
      (await yard.admin.get(`/containers?state=in_transit&type_id=${type_id}`)).items,
    ).toMatchObject([{ number: 'B' }]);
  });

  test('with history can only be retired', async () => {
    const { admin, company, driver } = yard;
    const [fresh, used] = [await company.addContainer('NEW'), await company.addContainer('USED')];
    const job = await company.addJob(driver);
    await driver.post(
      `/orders/${job.id}/complete`,
      company.completionOf(job, { placed_number: 'USED' }),
    );
    expectRefusal(await admin.call('DELETE', `/containers/${used.id}`), 'invalid');
    expect(await admin.patch(`/containers/${used.id}`, { state: 'retired' })).toMatchObject({
      state: 'retired',
      has_history: true,
    });
    await admin.delete(`/containers/${fresh.id}`);
    expect((await admin.get('/containers')).items).toMatchObject([{ number: 'USED' }]);
  });
});

describe('container types', () => {
  test('take a volume as people type it', async () => {
    const type = await yard.admin.post('/container-types', { name: ' Midi ', volume_m3: '7,5' });
    expect(await yard.admin.get(`/container-types/${type.id}`)).toMatchObject({
      name: 'Midi',
      volume_m3: 7.5,
    });
    for (const volume_m3 of [0, 'big', 7.55, 10_000]) {
      expectInvalid(
        await yard.admin.call('PATCH', `/container-types/${type.id}`, { volume_m3 }),
        'volume_m3',
      );
    }
  });

  test('are deleted only while nothing uses them', async () => {
    const [ordered, stocked, unused] = yard.company.types;
    await yard.company.addOrder();
    await add('A', { type_id: stocked!.id });
    for (const type of [ordered, stocked])
      expectRefusal(await yard.admin.call('DELETE', `/container-types/${type!.id}`), 'invalid');
    await yard.admin.delete(`/container-types/${unused!.id}`);
    expect((await yard.admin.get('/container-types')).items).not.toContainEqual(unused);
  });
});

describe('a customer', () => {
  test('with orders can only be archived, and then takes no new ones', async () => {
    const { admin, company } = yard;
    const order = await company.addOrder();
    const url = `/customers/${order.customer_id}`;
    expectRefusal(await admin.call('DELETE', url), 'invalid');
    expectRefusal(await admin.call('DELETE', `/sites/${order.site_id}`), 'invalid');
    await admin.patch(url, { archived: true });

    expect(await admin.get(url)).toMatchObject({
      archived: true,
      has_orders: true,
      sites: [{ id: order.site_id }],
    });
    expect((await admin.get('/customers')).items).toEqual([]);
    expect((await admin.get('/customers?archived=true')).items).toHaveLength(1);
    expectInvalid(
      await admin.call('POST', '/orders', { customer_id: order.customer_id }),
      'customer_id',
    );
    expect((await company.editOrder(order, { notes: 'Still ours' })).notes).toBe('Still ours');
  });

  test('without orders is deleted with their sites, unless a container stands at one', async () => {
    const { admin, company } = yard;
    const site = await company.addSite();
    const container = await company.addContainer('A', { current_site_id: site.id });
    expectRefusal(await admin.call('DELETE', `/customers/${site.customer_id}`), 'invalid');
    await admin.delete(`/containers/${container.id}`);
    await admin.delete(`/customers/${site.customer_id}`);
    expectRefusal(await admin.call('GET', `/sites/${site.id}`), 'not_found');
  });

  test('keeps what an edit leaves out, and loses what it leaves blank', async () => {
    const { id } = await yard.admin.post('/customers', {
      name: 'A',
      phone: '1',
      email: 'A@Example.com',
    });
    expect(await yard.admin.patch(`/customers/${id}`, { phone: ' ' })).toMatchObject({
      name: 'A',
      phone: null,
      email: 'a@example.com',
    });
  });

  test("gets no site from another company's office", async () => {
    const { customer_id } = await (await newCompany(yard.server)).addSite();
    expectInvalid(
      await yard.admin.call('POST', '/sites', { customer_id, address: 'Here' }),
      'customer_id',
    );
  });
});

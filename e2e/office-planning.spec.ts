import { addDays, DAY, messages } from '@dispatch/domain';
import { button, dialog, openTab, tapDay } from './support/controls';
import { buildFirm, test } from './support/firm';
import { expect, signIn, tablet } from './support/fixtures';
import { orderRow } from './support/office';
import { countTaps } from './support/taps';

const column = (page, name: string) => page.getByRole('region', { name });
const stops = (page, name: string) => column(page, name).getByTestId('stop');
const numbered = (...numbers: number[]) => numbers.map((number) => new RegExp(`#${number} `));

async function roundsOf(company, date = company.today()) {
  const { drivers, orders } = await company.admin.get(`/planning?date=${date}`);
  return drivers.map(({ id }) =>
    orders
      .filter((order) => order.driver_id === id && order.date === date)
      .map(({ number }) => number),
  );
}

test('Planning assigns, and asks before taking a started job', async ({ office, company }) => {
  const [dana] = [await company.addDriver(), await company.addDriver('Marek Mover')];
  const [first] = [await company.addJob(dana), await company.addOrder()];
  await dana.get('/workday');
  await openTab(office, 'Planning');
  await expect(column(office, 'Marek Mover')).toContainText('Never in touch');

  await orderRow(column(office, 'Unassigned'), 2).click();
  await button(dialog(office), /^Dana Driver/).click();
  await expect(stops(office, 'Dana Driver')).toHaveText(numbered(1, 2));
  await expect(column(office, 'Dana Driver')).toContainText('In touch just now');
  await expect(column(office, 'Unassigned')).toHaveCount(0);

  const at = new Date().toISOString();
  await dana.post(`/orders/${first.id}/start`, { action_id: 'start', at });
  await expect(orderRow(office, 1)).toContainText('Started');
  await orderRow(office, 1).click();
  await button(dialog(office), /^Marek Mover/).click();
  await expect(dialog(office)).toContainText('already started #1');
  await button(dialog(office), 'Move anyway').click();
  await expect(stops(office, 'Marek Mover')).toHaveText(numbered(1));

  await orderRow(office, 2).click();
  await button(dialog(office), 'Unassign').click();
  await expect(stops(office, 'Unassigned')).toHaveText(numbered(2));
});

test("a six-truck firm's day is in view, and is changed in a few taps", async ({
  firm,
  office,
  company,
}) => {
  const [dana] = firm.drivers;
  await dana.post(`/orders/${firm.jobs[0].id}/complete`, company.completionOf(firm.jobs[0]));
  await openTab(office, 'Planning');
  await expect(column(office, 'Dana Driver')).toContainText(/1 of 10 done, last at \d\d:\d\d/);
  await expect(office.getByTestId('stop')).toHaveCount(60);
  for (const stop of await office.getByTestId('stop').all()) {
    await expect(stop).toBeInViewport({ ratio: 0.99 });
  }

  const lastFirst = await countTaps(office, async () => {
    await orderRow(office, 28).click();
    await button(dialog(office), 'Move stop').click();
    await button(dialog(office), /^Stop 1 /).click();
  });
  await expect.poll(async () => (await roundsOf(company))[2].slice(0, 2)).toEqual([28, 21]);
  expect(lastFirst).toBeLessThanOrEqual(3);
  // Stop 1 now begins at noon, and stop 2 has to be done by ten.
  await expect(orderRow(office, 21)).toContainText('Too late');

  const [, eli, fay] = await roundsOf(company);
  const offSick = await countTaps(office, async () => {
    await office.getByRole('checkbox', { name: 'Select all: Fay Winch' }).click();
    await button(office, 'Move 10 selected').click();
    await button(dialog(office), /^Eli Hauler/).click();
  });
  await expect
    .poll(async () => (await roundsOf(company)).slice(1, 3))
    .toEqual([[...eli, ...fay], []]);
  expect(offSick).toBeLessThanOrEqual(4);

  await stops(office, 'Eli Hauler').last().scrollIntoViewIfNeeded();
  await expect(office.getByRole('checkbox', { name: 'Select all: Eli Hauler' })).toBeInViewport();
});

test('60 jobs are assigned in at most 75 taps', async ({ office, company }) => {
  const { drivers } = await buildFirm(company, { assigned: false });
  await openTab(office, 'Planning');
  const taps = await countTaps(office, async () => {
    await button(office, 'Select several').click();
    for (const [index, { user }] of drivers.entries()) {
      await expect(column(office, 'Unassigned')).toContainText(`${60 - 10 * index} waiting`);
      for (let row = 0; row < 10; row++) await stops(office, 'Unassigned').nth(row).click();
      await button(office, 'Move 10 selected').click();
      await button(dialog(office), new RegExp(`^${user.name}`)).click();
    }
  });
  await expect
    .poll(async () => (await roundsOf(company)).map(({ length }) => length))
    .toEqual([10, 10, 10, 10, 10, 10]);
  expect(taps).toBeLessThanOrEqual(75);
});

test('unassigned orders sort by window or by street', async ({ office, company }) => {
  for (const [address, window_start] of [
    ['10 Mill Lane', '13:00'],
    ['3 Zinc Road', '08:00'],
    ['9 Mill Lane', null],
  ]) {
    await company.addOrder({ site: await company.addSite('Example', address), window_start });
  }
  await openTab(office, 'Planning');
  await expect(stops(office, 'Unassigned')).toHaveText(numbered(2, 1, 3));
  await button(office, 'Unassigned sorted by window').click();
  await expect(stops(office, 'Unassigned')).toHaveText(numbered(3, 1, 2));
});

test("an overdue order given out on tomorrow's board is a stop of tomorrow, and the day survives a reload", async ({
  openDevice,
  company,
  server,
}) => {
  const dana = await company.addDriver();
  await company.addOrder();
  server.clock.advance(2 * DAY);
  const tomorrow = addDays(company.today(), 1);
  await company.addJob(dana, { date: tomorrow });
  const office = await openDevice(tablet);
  await signIn(office, company.admin.user.email);
  await openTab(office, 'Planning');
  await button(office, 'Next day').click();
  await expect(office).toHaveURL(new RegExp(`day=${tomorrow}`));
  await office.reload();

  await expect(orderRow(office, 1)).toContainText('Overdue');
  await orderRow(office, 1).click();
  await button(dialog(office), /^Dana Driver/).click();
  await expect.poll(() => roundsOf(company, tomorrow)).toEqual([[2, 1]]);

  await office.getByRole('checkbox', { name: 'Select all: Dana Driver' }).click();
  await button(office, 'Move 2 selected').click();
  await button(dialog(office), 'Other day').click();
  await tapDay(office, company.today());
  await expect.poll(() => roundsOf(company)).toEqual([[2, 1]]);
});

test("a driver picked after a colleague's change overwrites nothing", async ({
  office,
  company,
}) => {
  const [, marek] = [await company.addDriver(), await company.addDriver('Marek Mover')];
  const order = await company.addOrder();
  await openTab(office, 'Planning');
  await orderRow(office, 1).click();
  await company.editOrder(order, { driver_id: marek.id });
  await expect(button(dialog(office), /^Marek Mover/)).toContainText('0 of 1 done');

  await button(dialog(office), /^Dana Driver/).click();
  await expect(dialog(office)).toContainText('This order was changed by someone else');
  await expect(dialog(office)).toContainText(/#1 .*Driver is now: Marek Mover/);
  expect((await company.readOrder(order)).driver_id).toBe(marek.id);

  await button(dialog(office), /^Dana Driver/).click();
  await expect(stops(office, 'Dana Driver')).toHaveText(numbered(1));
});

test('a dialog stays when a colleague takes its order off the board, and says what they did', async ({
  office,
  company,
}) => {
  const dana = await company.addDriver();
  const [moved, cancelled] = [await company.addOrder(), await company.addOrder()];
  const date = addDays(company.today(), 3);
  await openTab(office, 'Planning');
  await orderRow(office, 1).click();
  await company.editOrder(moved, { date });
  await expect(office.getByTestId('stop')).toHaveCount(1);
  await button(dialog(office), /^Dana Driver/).click();
  await expect(dialog(office)).toContainText(/changed by someone else.*Date is now/s);
  await button(dialog(office), /^Dana Driver/).click();
  await expect.poll(() => company.readOrder(moved)).toMatchObject({ driver_id: dana.id, date });

  await orderRow(office, 2).click();
  await company.editOrder(cancelled, { status: 'cancelled', cancel_reason: 'Rained off' });
  await expect(office.getByTestId('stop')).toHaveCount(0);
  await button(dialog(office), /^Dana Driver/).click();
  await expect(dialog(office)).toContainText(/Nothing was moved.*Rained off/s);
});

test('selected orders that a colleague has given out meanwhile are one conflict', async ({
  office,
  company,
}) => {
  const [, marek] = [await company.addDriver(), await company.addDriver('Marek Mover')];
  const orders = [await company.addOrder(), await company.addOrder(), await company.addOrder()];
  await openTab(office, 'Planning');
  await office.getByRole('checkbox', { name: 'Select all: Unassigned' }).click();
  for (const order of orders.slice(1)) await company.editOrder(order, { driver_id: marek.id });
  await expect(stops(office, 'Marek Mover')).toHaveCount(2);

  await button(office, 'Move 3 selected').click();
  await button(dialog(office), /^Dana Driver/).click();
  await expect(dialog(office)).toContainText(new RegExp(`${messages.staleOrder}.*#2 .*#3 `, 's'));
  expect(await roundsOf(company)).toEqual([[], [2, 3]]);
  await button(dialog(office), /^Dana Driver/).click();
  await expect.poll(() => roundsOf(company)).toEqual([[1, 2, 3], []]);
});

test('a stop keeps its place when its own driver is tapped', async ({ office, company }) => {
  const dana = await company.addDriver();
  await company.addJob(dana);
  await company.addJob(dana);
  await openTab(office, 'Planning');
  await orderRow(office, 1).click();
  await button(dialog(office), /^Dana Driver/).click();
  await expect(office.getByRole('dialog')).toHaveCount(0);
  expect(await roundsOf(company)).toEqual([[1, 2]]);
});

import { addDays } from '@dispatch/domain';
import { button, choose, dialog, openTab, shown } from './support/controls';
import { buildFirm, test } from './support/firm';
import { expect, signIn, tablet } from './support/fixtures';
import { orderRow } from './support/office';
import { countTaps } from './support/taps';

const searchbox = (scope) => scope.getByRole('searchbox').filter({ visible: true });

test('a caller is found in one search, and their pickup is scheduled in four taps', async ({
  firm,
  office,
  company,
}) => {
  // O'Dell Fencing, +44 7700 900014, at 15 Orchard Close.
  const [site, container] = [firm.sites[14], firm.containers[14]];
  const found = button(office, /7700 900\d{3}/);
  await openTab(office, 'Customers');
  for (const typed of ['(07700) 900-014', 'orchard 15 testbury', 'fencing o’dell', 'r36003']) {
    await searchbox(office).fill('');
    await expect(shown(office, '400 customers')).toBeVisible();
    await searchbox(office).fill(typed);
    await expect(found.first()).toContainText(site.customer_name);
  }

  const taps = await countTaps(office, async () => {
    await found.first().click();
    await expect(shown(office, '18 days on site')).toBeVisible();
    await button(office, `Pickup ${container.number}`).click();
    await office.getByRole('radio', { name: 'Tomorrow' }).click();
    await button(office, 'Schedule').click();
  });
  await expect(orderRow(office, 61)).toContainText('Scheduled');
  expect(taps).toBeLessThanOrEqual(4);
  expect((await company.admin.get(`/orders?q=${container.number}`)).items).toMatchObject([
    {
      type: 'pickup',
      site_id: site.id,
      container_type_id: container.type_id,
      expected_container_id: container.id,
      date: addDays(company.today(), 1),
    },
  ]);
});

test('Orders, Containers and the picker find a caller too, and the editor shows the stock', async ({
  firm,
  office,
}) => {
  const { customer_name } = firm.sites[21];
  const phone = '+44 (0)7700 900021';
  await searchbox(office).fill(phone);
  await expect(button(office, /^#\d+ /)).toHaveText([new RegExp(`#2 ${customer_name}`)]);
  await searchbox(office).fill('#4');
  await expect(button(office, /^#\d+ /)).toHaveText([/#4 /]);
  await openTab(office, 'Containers');
  await searchbox(office).fill(phone);
  await expect(button(office, /^[RS]\d+-/)).toHaveText([/^S7-005/]);

  await openTab(office, 'Orders');
  await button(office, 'New order').click();
  await button(office, /^Customer: /).click();
  await searchbox(dialog(office)).fill(phone);
  await expect(button(dialog(office), /7700 900/)).toHaveCount(1);
  await button(dialog(office), new RegExp(`^${customer_name}`)).click();
  await choose(office, 'Container type', 'Skip 7 m³');
  await office.getByRole('radio', { name: 'Tomorrow' }).click();
  await expect(shown(office, '34 in the yard · 6 booked · 6 due back')).toBeInViewport();
});

test('what has stood for over 14 days is two taps away, with Pickup at hand', async ({
  firm,
  office,
}) => {
  const taps = await countTaps(office, async () => {
    await openTab(office, 'Containers');
    await expect(button(office, /^Skip 7 m³/)).toHaveText(/In yard34At customer26/);
    await office.getByRole('checkbox', { name: 'Longest on site' }).click();
  });
  await expect(button(office, /^[RS]\d+-/).first()).toHaveText(/^S10-004.*39 days on site/);
  expect(taps).toBeLessThanOrEqual(2);

  await button(office, 'Pickup S10-004').click();
  await expect(button(office, `Site address: ${firm.sites[17].address}`)).toBeVisible();
  await expect(shown(office, 'Skip 10 m³ · Expected')).toBeVisible();
});

test('a write elsewhere costs a scrolled Orders list three requests', async ({
  company,
  openDevice,
}) => {
  const { sites } = await buildFirm(company);
  const later = [];
  for (const site of sites.slice(0, 240)) {
    later.push(await company.addOrder({ site, date: addDays(company.today(), 1) }));
  }
  const office = await openDevice(tablet);
  // A busy browser grants no idle time, and the list must draw its rows all the same.
  await office.addInitScript(() => (window.requestIdleCallback = () => 1));
  await signIn(office, company.admin.user.email);
  const [top, deep] = [later.at(-1), later[10]];
  const scrollTo = (number: number, step: number) =>
    expect(async () => {
      await office.mouse.move(500, 400);
      await office.mouse.wheel(0, step);
      await orderRow(office, number).scrollIntoViewIfNeeded({ timeout: 500 });
    }).toPass({ intervals: [0] });
  await scrollTo(deep.number, 2000);

  const requests: string[] = [];
  office.on('request', (request) => requests.push(new URL(request.url()).pathname));
  const quiet = async () => {
    for (let seen = -1; seen < requests.length; await office.waitForTimeout(2000))
      seen = requests.length;
  };
  // A first write restarts the timers that refresh an idle screen.
  await company.editOrder(top, { window_start: '06:15' });
  await expect.poll(() => requests).toContain('/orders');
  await quiet();
  requests.length = 0;

  await company.editOrder(deep, { window_start: '06:30' });
  await expect(orderRow(office, deep.number)).toContainText('06:30');
  await quiet();
  expect(requests.sort()).toEqual(['/attention', '/changes', '/orders']);
  await expect(orderRow(office, deep.number)).toBeInViewport();

  await scrollTo(top.number, -20_000);
  await expect(orderRow(office, top.number)).toContainText('06:15');
});

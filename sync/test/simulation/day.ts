import { isClosed, isWithDriver, MINUTE, SECOND } from '@dispatch/domain';
import assert from 'node:assert/strict';
import { uniqueJpeg } from '../../../server/test/support/photos';
import { Phone } from '../support/phone';
import { CONTAINERS, DRIVERS } from './scenario';
import { weathers } from './weather';
import { Witness } from './witness';

const numberOf = (index) => `SIM-${index}`;

/** Plays a scenario's events on real queues and the real server. Each event is a method. */
export class Day {
  drivers = [];
  phones = [];
  orders = [];
  containers = [];
  staffMoves = [];
  /** Pairs of driver and order id that have ever belonged together. */
  assignments = new Set();
  crashes = 0;

  static async begin(world, scenario) {
    const { yard, timeline } = await world.newYard();
    const day = new Day(yard, timeline, weathers(scenario.networkSeed), new Witness(timeline));
    while (day.drivers.length < DRIVERS) day.drivers.push(await yard.addDriver());
    while (day.containers.length < CONTAINERS)
      day.containers.push(await yard.addContainer(numberOf(day.containers.length)));
    for (const [index, { type, site }] of scenario.orders.entries()) {
      day.orders.push(await yard.addOrder({ type, site: yard.sites[site] }));
      await day.assign({ order: index, driver: index % scenario.phones.length });
    }
    for (const [index, { clockError }] of scenario.phones.entries()) {
      const phone = Object.assign(new Phone(world.app, timeline), { clockError });
      day.phones.push(phone);
      day.witness.watch(phone, day.drivers);
      await phone.launch();
      await phone.signIn(day.drivers[index]);
    }
    scenario.phones.forEach(({ weather }, phone) => day.weather({ phone, weather }));
    return day;
  }

  constructor(
    public yard,
    public timeline,
    public weathers,
    public witness,
  ) {}

  async play(event) {
    await this[event.kind](event);
    await this.timeline.pass(0);
    for (const phone of this.phones) if (!phone.app) await phone.launch();
  }

  /** The network heals, and every driver gets a turn on every phone that holds work of theirs. */
  async heal() {
    for (const phone of this.phones) {
      phone.diesAt = () => false;
      phone.goOnline();
    }
    await this.timeline.pass(15 * MINUTE);
    for (const phone of this.phones) {
      for (const driver of this.drivers) {
        const outbox = phone.disk.get(`driver/${driver.id}/outbox`);
        if (outbox && JSON.parse(outbox).actions.length > 0 && this.driverOn(phone) !== driver.id) {
          await phone.signIn(driver);
          await this.timeline.pass(MINUTE);
        }
      }
    }
  }

  // Drivers

  start(event) {
    return this.onJob(event, ({ actions }, { job }) => actions.start(job.id));
  }

  async photograph(event) {
    const bytes = await uniqueJpeg();
    await this.onJob(event, async ({ actions }, { job, form }, phone) => {
      if ((form?.photos.length ?? 0) < 3) await actions.addPhoto(job.id, phone.shoot(bytes));
    });
  }

  async complete({ placed, collected, ...event }) {
    await this.driveToNextStop();
    const bytes = await uniqueJpeg();
    const numbers = {
      placed_number: numberOf(placed).toLowerCase(),
      collected_number: numberOf(collected === placed ? (placed + 1) % CONTAINERS : collected),
    };
    await this.onJob(event, async ({ actions }, { job, form }, phone) => {
      await actions.start(job.id);
      await actions.acceptChange(job.id);
      if (!form?.photos.length) await actions.addPhoto(job.id, phone.shoot(bytes));
      const savedBefore = this.witness.reports.size;
      assert.equal(await actions.complete(job.id, numbers), null);
      assert.equal(
        this.witness.reports.size,
        savedBefore + 1,
        'the phone said saved before it was',
      );
    });
  }

  attempt(event) {
    return this.onJob(event, ({ actions }, { job }) =>
      actions.reportAttempt(job.id, 'Drive blocked'),
    );
  }

  tidyUp(event) {
    return this.onJob(event, async ({ actions }, { job }) => {
      await actions.dismissNotice(job.id);
      await actions.discardForm(job.id);
    });
  }

  refresh({ phone }) {
    void this.phones[phone].app.sync?.refresh();
  }

  async handOver({ phone: index, driver }) {
    const phone = this.phones[index];
    void phone.app.account.signOut();
    await this.timeline.pass(0);
    // Signing in needs signal, which the yard has.
    const { weather } = phone.link;
    phone.link.weather = this.weathers.good;
    if (phone.app) await phone.signIn(this.drivers[driver]);
    phone.link.weather = weather;
  }

  async openTab({ phone }) {
    if (this.phones[phone].apps.size < 2) await this.phones[phone].launch();
  }

  // The world

  crash({ phone, moments }) {
    this.phones[phone].diesAt = () => moments-- === 0 && ++this.crashes > 0;
  }

  weather({ phone: index, weather, announced = false }) {
    const phone = this.phones[index];
    phone.link.weather = this.weathers[weather];
    if (announced) phone.apps.forEach((app) => void app.sync?.reconnect());
  }

  setClock({ phone, error }) {
    const { clockError, clockJumped } = this.phones[phone];
    Object.assign(this.phones[phone], {
      clockError: error,
      clockJumped: clockJumped || error !== clockError,
    });
  }

  wait({ seconds }) {
    return this.timeline.pass(seconds * SECOND);
  }

  suspend({ minutes }) {
    this.timeline.sleep(minutes * MINUTE);
  }

  // The dispatcher

  async assign({ order, driver }) {
    const driver_id = this.drivers[driver]?.id ?? null;
    this.assignments.add(`${driver_id} ${this.orders[order].id}`);
    await this.editIfOpen(order, { driver_id });
  }

  cancel({ order }) {
    return this.editIfOpen(order, { status: 'cancelled', cancel_reason: 'No longer needed' });
  }

  async reopen({ order, driver }) {
    if (!isClosed((await this.yard.readOrder(this.orders[order])).status)) return;
    await this.yard.editOrder(this.orders[order], { status: 'scheduled', date: this.yard.today() });
    await this.assign({ order, driver });
  }

  changeWork({ order, type, site }) {
    const { id, customer_id } = this.yard.sites[site];
    return this.editIfOpen(order, { type, site_id: id, customer_id });
  }

  addNote({ order }) {
    return this.editIfOpen(order, {
      notes: `Ring first (${this.timeline.now})`,
      price_note: 'Cash',
    });
  }

  async moveContainer({ container }) {
    await this.driveToNextStop();
    const { id, number } = this.containers[container];
    const current = await this.yard.admin.get(`/containers/${id}`);
    const state = current.state === 'maintenance' ? 'in_transit' : 'maintenance';
    await this.yard.admin.patch(`/containers/${id}`, { state });
    this.staffMoves.push({ number, state, site_id: null, time: this.timeline.now });
  }

  private driverOn(phone) {
    return phone.app.account.connection.value?.user.id;
  }

  /** Moves of containers lie further apart than a phone can be wrong about the server's time. */
  private driveToNextStop() {
    this.timeline.sleep(MINUTE);
    return this.timeline.pass(0);
  }

  private async editIfOpen(index, changes) {
    const { id, status, version } = await this.yard.readOrder(this.orders[index]);
    if (!isClosed(status)) await this.yard.admin.patch(`/orders/${id}`, { version, ...changes });
  }

  /** Acts on one of the jobs that the phone shows as still to do. The app may die on the way. */
  private async onJob({ phone: index, job: choice }, act) {
    const phone = this.phones[index];
    const app = [...phone.apps][choice % phone.apps.size];
    if (!app?.sync) return;
    for (const { job } of app.view.jobs) {
      assert(
        this.assignments.has(`${app.account.connection.value.user.id} ${job.id}`),
        "a driver sees another's order",
      );
    }
    const open = app.view.jobs.filter(({ job, hasDraft }) => isWithDriver(job.status) || hasDraft);
    if (open.length > 0) await this.timeline.settle(act(app, open[choice % open.length], phone), 0);
  }
}

import { HOUR, MINUTE, SECOND } from '@dispatch/domain';
import assert from 'node:assert/strict';
import { backUp } from '../support/backup';
import { Phone } from '../support/phone';
import { Crew } from './crew';
import { Office } from './office';
import { CONTAINERS, DRIVERS, numberOf } from './scenario';
import { Truth } from './truth';
import { weathers } from './weather';
import { Witness } from './witness';

/** Plays a scenario's events on real queues and the real server. Each event is a method here or of the crew. */
export class Day {
  drivers = [];
  phones = [];
  orders = [];
  containers = [];
  crashes = 0;
  restores = 0;
  serverClockStepped = false;
  private backup;

  static async begin(world, scenario) {
    const { yard, timeline } = await world.newYard();
    const day = new Day(yard, timeline, weathers(scenario.networkSeed));
    while (day.drivers.length < DRIVERS) day.drivers.push(await yard.addDriver());
    while (day.containers.length < CONTAINERS) {
      const container = await yard.addContainer(numberOf(day.containers.length));
      day.containers.push(container);
      day.truth.own(container.number);
    }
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
    await day.backUp();
    return day;
  }

  constructor(
    public yard,
    public timeline,
    public weathers,
    public truth = new Truth(timeline),
    public witness = new Witness(truth),
    public office = new Office(yard, truth),
  ) {}

  private crew = new Crew(this);

  async play(event) {
    await (event.kind in this.crew ? this.crew : this)[event.kind](event);
    await this.timeline.pass(0);
    for (const phone of this.phones) if (!phone.app) await phone.launch();
  }

  /** The network heals, and every driver gets a turn on every phone that they have worked on. */
  async heal() {
    for (const phone of this.phones) {
      phone.diesAt = () => false;
      phone.goOnline();
    }
    await this.timeline.pass(15 * MINUTE);
    for (const phone of this.phones) {
      for (const driver of this.drivers) {
        if (!phone.disk.has(`driver/${driver.id}/outbox`)) continue;
        if (phone.app.account.connection.value?.user.id === driver.id)
          void phone.app.sync.refresh();
        else await phone.signIn(driver);
        await this.timeline.pass(MINUTE);
        // The app reads its workday again every few minutes, which is how it learns of lost photos.
        if (this.restores > 0)
          await this.play({ kind: 'refresh', phone: this.phones.indexOf(phone) });
        await this.timeline.pass(SECOND);
      }
    }
  }

  /** Moves of containers lie further apart than a phone can be wrong about the server's time. */
  driveToNextStop() {
    this.timeline.sleep(MINUTE);
    return this.timeline.pass(0);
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

  /** The server's clock is two hours ahead for one job, and is then corrected. */
  async stepServerClock(job) {
    const { clock } = this.yard.server;
    this.serverClockStepped = true;
    clock.advance(2 * HOUR);
    for (const event of [
      { ...job, kind: 'refresh' },
      { kind: 'wait', seconds: 1 },
      { ...job, kind: 'complete' },
      { kind: 'wait', seconds: 1 },
    ]) {
      await this.play(event);
    }
    clock.advance(-2 * HOUR);
  }

  async backUp() {
    this.backup = { time: this.timeline.now, restore: await backUp(this.yard.server.db) };
  }

  /** The yard's own moves since the backup are known to no phone, so staff look at those containers again. */
  async restore() {
    await this.backup.restore();
    this.restores += 1;
    for (const [container, { number }] of this.containers.entries()) {
      const last = this.truth.moves.get(number).at(-1);
      if (last && !last.deed && last.time >= this.backup.time)
        await this.moveContainer({ container });
    }
  }

  wait({ seconds }) {
    return this.timeline.pass(seconds * SECOND);
  }

  suspend({ minutes }) {
    this.timeline.sleep(minutes * MINUTE);
  }

  // The dispatcher

  assign({ order, driver }) {
    return this.edit(order, { driver_id: this.drivers[driver]?.id ?? null });
  }

  cancel({ order }) {
    return this.edit(order, { status: 'cancelled', cancel_reason: 'No longer needed' });
  }

  async reopen({ order, driver }) {
    if (await this.office.reopen(this.orders[order])) await this.assign({ order, driver });
  }

  changeWork({ order, type, site }) {
    const { id, customer_id } = this.yard.sites[site];
    return this.edit(order, { type, site_id: id, customer_id });
  }

  addNote({ order }) {
    return this.edit(order, { notes: `Ring first (${this.timeline.now})`, price_note: 'Cash' });
  }

  async editSite({ site }) {
    const address = `${site} Renamed Road (${this.timeline.now})`;
    await this.yard.admin.patch(`/sites/${this.yard.sites[site].id}`, { address });
  }

  actOnFlags() {
    return this.office.actOnFlags();
  }

  correct({ order }) {
    return this.office.correct(this.orders[order]);
  }

  async ringIn({ order, numbers }) {
    await this.driveToNextStop();
    await this.office.ringIn(this.orders[order], numbers);
  }

  async moveContainer({ container }) {
    await this.driveToNextStop();
    const { id, number } = this.containers[container];
    const current = await this.yard.admin.get(`/containers/${id}`);
    const state = current.state === 'maintenance' ? 'in_transit' : 'maintenance';
    const moved = await this.yard.admin.patch(`/containers/${id}`, { state });
    assert.equal(moved.state, state, 'a change by staff did not take effect');
    this.truth.move(number, { state, site_id: null });
  }

  private edit(order, changes) {
    return this.office.editIfOpen(this.orders[order], changes);
  }
}

import { isClosed, isoTime, isWithDriver, SECOND } from '@dispatch/domain';
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { uniqueJpeg } from '../../../server/test/support/photos';
import { numbersFor } from './truth';

/** The longest that a reply which set a phone's clock can have been under way. */
export const STAMP_TOLERANCE = 15 * SECOND;

const FACTS = `at by_user customer_name site_id site_address type container_type_id
  container_type_name material placed_number collected_number weight_note problem`.split(/\s+/);

/**
 * The dispatcher. They learn what a report stands for by ringing its driver, and put it right only
 * with the product's own means: accept, record, correct and reopen.
 */
export class Office {
  /** Pairs of driver and order id that have ever belonged together. */
  assignments = new Set();
  counts = { accepted: 0, corrected: 0, entered: 0, retracted: 0 };
  private factsSeen = new Map();

  constructor(
    private yard,
    private truth,
  ) {}

  /** Also checks that no report says anything else than when it was last read. */
  async read(order) {
    const detail = await this.yard.readOrder(order);
    for (const report of detail.reports) {
      const facts = FACTS.map((name) => report[name]);
      assert.deepEqual(facts, this.factsSeen.get(report.id) ?? facts, "a report's facts changed");
      this.factsSeen.set(report.id, facts);
    }
    return detail;
  }

  async readAll() {
    const orders = [];
    for (const order of (await this.yard.admin.get('/orders')).items) {
      orders.push(await this.read(order));
    }
    return orders;
  }

  /** What a report tells of: the latest word of a phone or an office entry in its chain. */
  deedOf({ original_id }, orders) {
    return orders
      .flatMap(({ reports }) => reports)
      .filter((report) => report.original_id === original_id)
      .sort((a, b) => Number(a.origin === 'confirmation') - Number(b.origin === 'confirmation'))
      .map(({ action_id }) => this.truth.deedOfAction.get(action_id))
      .findLast(Boolean);
  }

  /** Each deed's standing reports. */
  standing(orders) {
    const byDeed = new Map(this.truth.deeds.map((deed) => [deed, []]));
    for (const report of orders.flatMap(({ reports }) => reports)) {
      if (report.kind !== 'completion' || report.state !== 'standing') continue;
      byDeed.get(this.deedOf(report, orders)).push(report);
    }
    return byDeed;
  }

  async editIfOpen(order, changes) {
    const { id, status, version } = await this.read(order);
    if (changes.driver_id) this.assignments.add(`${changes.driver_id} ${id}`);
    if (!isClosed(status)) await this.yard.admin.patch(`/orders/${id}`, { version, ...changes });
  }

  /** Says truthfully whether the work happened. A completion that is to stand for good is checked first. */
  async reopen(order) {
    if (!isClosed((await this.read(order)).status)) return false;
    await this.correct(order);
    const { id, version } = await this.read(order);
    await this.yard.admin.patch(`/orders/${id}`, {
      version,
      status: 'scheduled',
      date: this.yard.today(),
    });
    return true;
  }

  /** Asks the driver about an order's completion, and puts right what they got wrong. */
  async correct({ id }) {
    const order = await this.read({ id });
    const report = order.reports.find((each) => each.id === order.report_id);
    if (!report) return;
    // Only a report that was accepted "as well" began on another order.
    const deed = this.deedOf(report, [order]) ?? this.deedOf(report, await this.readAll());
    if (!deed.happened) return this.retract(order);
    const wrong = Object.entries(deed.numbers).filter(
      ([field, number]) => report[field] !== number,
    );
    const isMistimed =
      report.flags.some(({ reason }) => reason === 'time_adjusted') &&
      Math.abs(Date.parse(report.at) - deed.time) > STAMP_TOLERANCE;
    if (wrong.length === 0 && !isMistimed) return;
    const at = isMistimed ? isoTime(deed.time) : undefined;
    await this.record(order, { ...Object.fromEntries(wrong), at, reason: 'The driver says so' });
    this.counts.corrected += 1;
  }

  /** A driver rings in a job that their phone has not reported. */
  async ringIn(order, numbers) {
    const current = await this.read(order);
    if (!isWithDriver(current.status)) return;
    const { id: orderId, driver_id, type, site_id } = current;
    const told = new Set(
      current.reports.map(({ action_id }) => this.truth.deedOfAction.get(action_id)),
    );
    let deed = this.truth.deeds.find(
      (each) =>
        each.happened &&
        !told.has(each) &&
        each.orderId === orderId &&
        each.type === type &&
        each.site_id === site_id,
    );
    if (!deed) {
      deed = this.truth.doJob({
        orderId,
        driver_id,
        type,
        site_id,
        numbers: numbersFor(type, numbers),
      });
    }
    await this.enter(current, deed);
  }

  /** Works through the flags, as far as the first report to accept. False when there are none. */
  async actOnFlags() {
    if ((await this.yard.admin.get('/attention')).count === 0) return false;
    const orders = await this.readAll();
    const standing = this.standing(orders);
    for (const order of orders) {
      const flagged = order.reports.filter(({ needs_attention }) => needs_attention);
      assert.equal(
        flagged.length > 0,
        order.needs_attention,
        "an order's flag is not its reports'",
      );
      for (const report of flagged) {
        const deed = report.kind === 'completion' && this.deedOf(report, orders);
        if (report.state === 'refused' && deed?.happened && standing.get(deed).length === 0) {
          await this.accept(order, report, orders);
          return true;
        }
        await this.yard.admin.patch(`/reports/${report.id}`, { handled: true });
      }
    }
    return true;
  }

  /** Acts on every flag, asks about every completion, and enters again what only paper still has. */
  async closeTheDay(wasRestored) {
    for (let flags = 0; await this.actOnFlags(); flags++) assert(flags < 200, 'a flag never goes');
    const orders = await this.readAll();
    for (const order of orders) if (order.report_id) await this.correct(order);
    // A phone's report of the same numbers takes the place of an entry, even if it was another trip.
    const confirmed = orders
      .flatMap(({ reports }) => reports)
      .filter(({ origin }) => origin === 'confirmation');
    for (const [deed, reports] of this.standing(await this.readAll())) {
      const mayBeLost = wasRestored || confirmed.some(({ order_id }) => order_id === deed.orderId);
      if (reports.length > 0 || !deed.rungIn || !mayBeLost) continue;
      const site = this.yard.sites.find(({ id }) => id === deed.site_id);
      await this.enter(await this.yard.addOrder({ type: deed.type, site }), deed);
    }
  }

  private async accept(order, report, orders) {
    const standing = order.reports.find(({ id }) => id === order.report_id);
    // A job that is under way with someone else is theirs to finish.
    const as_well = standing
      ? this.deedOf(standing, orders).happened
      : isWithDriver(order.status) && order.driver_id !== report.by_user;
    await this.record(order, { report_id: report.id, as_well });
    this.counts.accepted += 1;
  }

  private async enter(order, deed) {
    const at = isoTime(deed.time);
    const photo = { id: randomUUID(), taken_at: at };
    const body = { ...deed.numbers, driver_id: deed.driver_id, at, photos: [photo] };
    deed.rungIn = true;
    await this.record(order, body, deed);
    await this.yard.admin.upload(order.id, photo.id, await uniqueJpeg());
    this.counts.entered += 1;
  }

  private async retract({ id, version }) {
    const { admin } = this.yard;
    const places = this.lookUp(await admin.get(`/orders/${id}/reopen/preview`));
    const date = this.yard.today();
    await admin.patch(`/orders/${id}`, {
      version,
      status: 'scheduled',
      date,
      work_happened: false,
      places,
    });
    this.counts.retracted += 1;
  }

  private async record({ id, version }, fields, deed?) {
    const { admin } = this.yard;
    const body = { action_id: randomUUID(), version, ...fields };
    if (deed) this.truth.deedOfAction.set(body.action_id, deed);
    const places = this.lookUp(await admin.post(`/orders/${id}/record/preview`, body));
    const { order } = await admin.post(`/orders/${id}/record`, { ...body, places });
    this.assignments.add(`${order.driver_id} ${order.id}`);
  }

  /** Answers "Where does it stand?". */
  private lookUp({ containers }) {
    return containers
      .filter(({ is_uncertain }) => is_uncertain)
      .map(({ container_id, number }) => ({ container_id, ...this.truth.placeOf(number) }));
  }
}

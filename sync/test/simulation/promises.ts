import { SECOND } from '@dispatch/domain';
import assert from 'node:assert/strict';
import { hashOf } from '../support/yard';

/** The longest that a reply which set the phone's clock can have been under way. */
const STAMP_TOLERANCE = 15 * SECOND;

/** What must hold once the network has healed. Resolves with the server's reports. */
export async function checkPromises(day) {
  if (day.witness.violations.length > 0) throw day.witness.violations[0];
  const orders = await Promise.all(day.orders.map((order) => day.yard.readOrder(order)));
  const reports = orders.flatMap((order) => order.reports);
  checkReports(day, orders, reports);
  await checkPhotos(day);
  await checkContainers(day, reports);
  checkPrivacy(day);
  return reports;
}

function checkReports({ witness }, orders, reports) {
  assert.deepEqual(
    reports.map(({ action_id }) => action_id).sort(),
    [...witness.reports.keys()].sort(),
    'every saved report reaches the office exactly once',
  );
  for (const { action_id, by_user, refusal } of reports) {
    const { driverId, ended, notice } = witness.reports.get(action_id);
    assert(ended, 'a report is still queued');
    assert.equal(by_user, driverId, "a report went out under another driver's name");
    if (refusal)
      assert(['complete', 'attempt'].includes(notice?.about), 'a refusal left no notice');
  }
  for (const { events, reports } of orders) {
    assert.equal(
      events.filter(({ to }) => to === 'completed').length,
      reports.filter(({ kind, refusal }) => kind === 'completion' && !refusal).length,
      'each applied completion is logged once',
    );
  }
}

async function checkPhotos({ witness, yard, orders }) {
  const arrived = new Map();
  for (const order of orders) arrived.set(order.id, await yard.photoHashes(order));
  for (const [id, { orderId, hash, phone, driverId }] of witness.photos) {
    if (arrived.get(orderId).get(id) === hash) continue;
    const { actions } = JSON.parse(phone.disk.get(`driver/${driverId}/outbox`));
    assert(
      actions.find((action) => action.id === id)?.failure,
      'a photo neither arrived nor is marked',
    );
    assert.equal(
      hashOf(phone.files.get(`${id}.jpg`)),
      hash,
      'a photo that is not uploaded is damaged',
    );
  }
}

/** Worked out here from the spec and the true time of each tap, not by the product's own rule. */
function movesOf({ action: { basis, payload }, tap }, stamp) {
  const timeKnown = Math.abs(stamp - tap.time) <= STAMP_TOLERANCE;
  assert(timeKnown || tap.clockJumped, 'the office has the wrong time for a completion');
  const atSite = { state: 'at_customer', site_id: basis.site_id };
  const collected = basis.type === 'empty_return' ? atSite : { state: 'in_yard', site_id: null };
  return [
    { number: payload.placed_number, ...atSite },
    { number: payload.collected_number, ...collected },
  ]
    .filter(({ number }) => number)
    .map((move) => ({ ...move, time: tap.time, timeKnown }));
}

async function checkContainers({ witness, yard, staffMoves }, reports) {
  const moves = reports
    .filter(({ kind, refusal }) => kind === 'completion' && !refusal)
    .flatMap(({ action_id, at }) => movesOf(witness.reports.get(action_id), Date.parse(at)))
    .concat(staffMoves)
    .sort((a, b) => a.time - b.time);
  const { items } = await yard.admin.get('/containers');
  assert(
    moves.every((move) => items.some(({ number }) => number === move.number)),
    'a new number was not added',
  );
  for (const { number, state, current_site_id } of items) {
    const own = moves.filter((move) => move.number === number);
    if (own.some(({ timeKnown }) => timeKnown === false)) continue;
    const latest = own.at(-1) ?? { state: 'in_yard', site_id: null };
    assert.deepEqual(
      [state, current_site_id],
      [latest.state, latest.site_id],
      'a container is not where its latest work left it',
    );
  }
}

function checkPrivacy({ phones }) {
  for (const { reply, senderId } of phones.flatMap(({ link }) => link.log)) {
    for (const order of [reply?.order, ...(reply?.jobs ?? [])].filter(Boolean)) {
      assert.equal(order.driver_id, senderId, "a driver was sent another's order");
      assert(!('price_note' in order), 'a driver was sent a price note');
    }
  }
}

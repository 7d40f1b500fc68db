import assert from 'node:assert/strict';
import { hashOf } from '../support/yard';
import { STAMP_TOLERANCE } from './office';

/** What must hold once the network has healed. Resolves with the reports of the phones. */
export async function checkDelivery(day) {
  if (day.witness.violations.length > 0) throw day.witness.violations[0];
  const orders = await day.office.readAll();
  const reports = orders
    .flatMap((order) => order.reports)
    .filter(({ origin }) => ['driver', 'addition', 'confirmation'].includes(origin));
  checkReports(day, reports);
  await checkPhotos(day, orders);
  checkPrivacy(day);
  return reports;
}

function checkReports({ witness, restores }, reports) {
  const arrived = reports.map(({ action_id }) => action_id);
  // A restore can leave an addition without its order or its completion. Its driver is then told.
  const isOrphan = ({ action, wasRefused }) =>
    restores > 0 && action.kind === 'amend' && wasRefused;
  const deliverable = [...witness.reports].filter(
    ([id, report]) => arrived.includes(id) || !isOrphan(report),
  );
  assert.deepEqual(
    arrived.sort(),
    deliverable.map(([id]) => id).sort(),
    'every saved report reaches the office exactly once',
  );
  for (const { action_id, entered_by, origin, refusal, site_address } of reports) {
    const { action, driverId, ended, wasRefused } = witness.reports.get(action_id);
    assert(ended, 'a report is still queued');
    assert.equal(entered_by, driverId, "a report went out under another driver's name");
    if (origin !== 'driver') continue;
    assert.equal(site_address, action.payload.site_address, 'a report lost the address of its day');
    // A report that was sent again may meet a refusal which its driver needs no word of.
    if (refusal && !action.resent) assert(wasRefused, 'a refusal left no notice');
  }
}

async function checkPhotos({ witness, yard, restores }, orders) {
  const photos = new Map(orders.flatMap(({ photos }) => photos).map((photo) => [photo.id, photo]));
  for (const [id, { hash, phone, driverId }] of witness.photos) {
    const { url, missing } = photos.get(id) ?? {};
    if (url) {
      const { bytes } = await yard.server.send({ method: 'GET', url });
      assert.equal(hashOf(bytes), hash, 'a photo arrived damaged');
      continue;
    }
    const { actions } = JSON.parse(phone.disk.get(`driver/${driverId}/outbox`));
    const queued = actions.find((action) => action.id === id);
    // A restore loses the photos that the phone had already let go of. The office must see that.
    if (restores > 0 && !queued && (missing || !photos.has(id))) continue;
    assert(queued?.failure, 'a photo neither arrived nor is marked');
    assert.equal(
      hashOf(phone.files.get(`${id}.jpg`)),
      hash,
      'a photo that is not uploaded is damaged',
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

/** What must hold once the office has acted on every flag. Resolves with how many containers were compared. */
export async function checkRecord(day) {
  const { office, truth, yard } = day;
  const orders = await office.readAll();
  const standing = office.standing(orders);
  for (const [deed, reports] of standing) {
    assert.equal(
      reports.length,
      Number(deed.happened),
      'each job that was done stands exactly once',
    );
    for (const { type, site_id, placed_number, collected_number, at } of reports) {
      assert.deepEqual(
        { type, site_id, placed_number, collected_number },
        {
          type: deed.type,
          site_id: deed.site_id,
          placed_number: null,
          collected_number: null,
          ...deed.numbers,
        },
        'a standing report does not say what was done',
      );
      const mayBeMistimed = deed.clockJumped || day.serverClockStepped || day.restores > 0;
      assert(mayBeMistimed || isOnTime(at, deed), 'the office has the wrong time for a completion');
    }
  }
  for (const { report_id, reports, site_address, type } of orders.filter(
    ({ report_id }) => report_id,
  )) {
    const report = reports.find(({ id }) => id === report_id);
    assert.deepEqual(
      [site_address, type],
      [report.site_address, report.type],
      'a completed order was rewritten',
    );
  }

  const { items } = await yard.admin.get('/containers');
  const knowable = items.filter(({ number }) =>
    isKnowable(truth.moves.get(number) ?? [], standing, orders),
  );
  for (const { number, state, current_site_id: site_id } of knowable) {
    assert.deepEqual(
      { state, site_id },
      truth.placeOf(number),
      `a container is not where it physically stands: ${number}`,
    );
  }
  assert.deepEqual(
    items.map(({ number }) => number).sort(),
    [...truth.moves.keys()].sort(),
    'the inventory has other containers than the yard',
  );
  return { compared: knowable.length, unknowable: items.length - knowable.length };
}

function isOnTime(at, deed) {
  return Math.abs(Date.parse(at) - deed.time) <= STAMP_TOLERANCE;
}

/**
 * A wrong clock that raised no flag can put two moves in the wrong order, and nobody could tell.
 * But a move that still lay in the future when the last one arrived must have given way, unless
 * the last one's own time had to be corrected.
 */
function isKnowable(moves, standing, orders) {
  // An addition keeps its completion's moves, which may have arrived while the clock was ahead.
  const latestArrival = ({ original_id }) =>
    Math.max(
      ...orders
        .flatMap(({ reports }) => reports)
        .filter((report) => report.original_id === original_id)
        .map(({ received_at }) => Date.parse(received_at)),
    );
  const stamped = moves.map(({ deed, time }) => {
    const [report] = standing.get(deed) ?? [];
    return report
      ? {
          isRight: isOnTime(report.at, deed),
          at: Date.parse(report.at),
          arrival: Date.parse(report.received_at),
          latestArrival: latestArrival(report),
          isRetimed: report.corrected.includes('at'),
        }
      : { isRight: true, at: time, arrival: time, latestArrival: time };
  });
  const last = stamped.pop();
  if (!last) return true;
  const gaveWay = ({ at, arrival }) =>
    !last.isRetimed && at > last.latestArrival && arrival - at < STAMP_TOLERANCE;
  return last.isRight && stamped.every((move) => move.at < last.at || gaveWay(move));
}

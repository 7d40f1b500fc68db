import fc from 'fast-check';
import { MISTAKES } from './crew';

export const DRIVERS = 3;
export const PHONES = 2;
export const ORDERS = 6;
export const CONTAINERS = 4;

export const numberOf = (index) => `SIM-${index}`;

const upTo = (count) => fc.nat(count - 1);
const phone = upTo(PHONES);
const order = upTo(ORDERS);
const driver = upTo(DRIVERS);
// One more than the yard owns, so that some numbers are new to the server.
const container = upTo(CONTAINERS + 1);
const numbers = fc
  .uniqueArray(container, { minLength: 2, maxLength: 2 })
  .map(([placed, collected]) => ({
    placed_number: numberOf(placed),
    collected_number: numberOf(collected),
  }));
const mistake = fc.constantFrom('none', 'none', 'none', ...MISTAKES);
const site = upTo(3);
const orderType = fc.constantFrom('delivery', 'exchange', 'pickup', 'empty_return');
const clockError = fc.constantFrom(0, 0, 86_400_000, -3_600_000, -1.8e12);
const weather = fc.constantFrom('good', 'offline', 'patchy', 'patchy', 'hotspot');

const event = (weight, kind, fields = {}) => ({
  weight,
  arbitrary: fc.record({ kind: fc.constant(kind), ...fields }),
});

const usualEvents = [
  event(3, 'start', { phone, job: order }),
  event(3, 'photograph', { phone, job: order }),
  event(10, 'complete', { phone, job: order, numbers, mistake }),
  event(2, 'standByIt', { phone, job: order }),
  event(3, 'add', { phone, job: order }),
  event(2, 'attempt', { phone, job: order }),
  event(1, 'tidyUp', { phone, job: order }),
  event(3, 'refresh', { phone }),
  event(1, 'handOver', { phone, driver }),
  event(1, 'openTab', { phone }),
  event(4, 'crash', { phone, moments: upTo(24) }),
  event(5, 'weather', { phone, weather, announced: fc.boolean() }),
  event(1, 'setClock', { phone, error: clockError }),
  event(6, 'wait', { seconds: fc.constantFrom(0.1, 0.3, 1, 6, 20) }),
  event(2, 'suspend', { minutes: fc.constantFrom(2, 20, 120) }),
  event(2, 'assign', { order, driver: fc.option(driver) }),
  event(1, 'cancel', { order }),
  event(3, 'reopen', { order, driver }),
  event(2, 'changeWork', { order, type: orderType, site }),
  event(1, 'editSite', { site }),
  event(1, 'actOnFlags'),
  event(2, 'correct', { order }),
  event(2, 'ringIn', { order, numbers }),
  event(1, 'addNote', { order }),
  event(1, 'moveContainer', { container: upTo(CONTAINERS) }),
];

const serverMishaps = [
  event(1, 'stepServerClock', { phone, job: order, numbers, mistake }),
  event(2, 'backUp'),
  event(2, 'restore'),
];

const dayOf = (events) => fc.array(fc.oneof(...events), { maxLength: 80, size: 'max' });

/** A working day: how it begins, and what drivers, the dispatcher and the world then do. */
export const scenarios = fc.record({
  networkSeed: fc.noShrink(fc.nat()),
  phones: fc.array(fc.record({ clockError, weather }), { minLength: PHONES, maxLength: PHONES }),
  orders: fc.array(fc.record({ type: orderType, site }), { minLength: ORDERS, maxLength: ORDERS }),
  // Fewer promises can be held to after a mishap, so half of the days have none.
  events: fc.oneof(dayOf(usualEvents), dayOf([...usualEvents, ...serverMishaps])),
});

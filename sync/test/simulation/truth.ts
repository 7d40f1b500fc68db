const IN_YARD = { state: 'in_yard', site_id: null };

/** The numbers that each type of job involves. */
const NUMBERS = {
  delivery: ['placed_number'],
  exchange: ['placed_number', 'collected_number'],
  pickup: ['collected_number'],
  empty_return: ['collected_number'],
};

export function numbersFor(type, numbers) {
  return Object.fromEntries(NUMBERS[type].map((field) => [field, numbers[field]]));
}

/** What physically happened, whatever anyone reported. It uses none of the product's rules. */
export class Truth {
  /** Jobs as they were really done. One with `happened` false is a tap on the wrong job. */
  deeds = [];
  /** Which deed each completion or office entry tells of, by its action id. */
  deedOfAction = new Map();
  /** Every move of each container by its number, oldest first. */
  moves = new Map();

  constructor(private timeline) {}

  own(number) {
    this.moves.set(number, []);
  }

  /** `work` has the order, the driver, the type, the site and the numbers. */
  doJob(work) {
    const deed = { happened: true, ...work, time: this.timeline.now };
    this.deeds.push(deed);
    if (!deed.happened) return deed;
    const onSite = { state: 'at_customer', site_id: deed.site_id };
    const { placed_number, collected_number } = deed.numbers;
    if (placed_number) this.move(placed_number, onSite, deed);
    if (collected_number) {
      this.move(collected_number, deed.type === 'empty_return' ? onSite : IN_YARD, deed);
    }
    return deed;
  }

  move(number, place, deed?) {
    const move = { place, deed, time: this.timeline.now };
    this.moves.set(number, [...(this.moves.get(number) ?? []), move]);
  }

  placeOf(number) {
    return this.moves.get(number)?.at(-1)?.place ?? IN_YARD;
  }
}

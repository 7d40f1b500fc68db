import {
  containerWarnings,
  numberKey,
  tidyContainerNumber,
  type ContainerWarning,
  type Slot,
  type Work,
} from '@dispatch/domain';
import { distance } from 'fastest-levenshtein';
import { weakMapMemoize } from 'reselect';
import type { Stock } from './overlay';
import type { OwnMove } from '../stored/workday';

export type KnownContainer = OwnMove;

export interface NumberAdvice {
  /** The container with exactly the typed number. */
  match: KnownContainer | undefined;
  /** Empty while nothing is typed. */
  warnings: ContainerWarning[];
  /** Best first. Nothing is preselected: the driver must read the number on the container. */
  suggestions: KnownContainer[];
}

const MAX_SUGGESTIONS = 6;

const byNumber = weakMapMemoize(({ groups, moves }: Stock): Map<string, KnownContainer> => {
  const containers = new Map<string, KnownContainer>();
  for (const { numbers, ...alike } of groups) {
    for (const number of numbers) containers.set(number, { ...alike, number });
  }
  for (const move of moves) {
    const { state, site_id } = move;
    containers.set(move.number, { ...(containers.get(move.number) ?? move), state, site_id });
  }
  return containers;
});

const keyed = weakMapMemoize((stock: Stock) =>
  [...byNumber(stock).values()].map((container) => ({
    container,
    key: numberKey(container.number),
  })),
);

function isExpected(container: KnownContainer, work: Work, slot: Slot): boolean {
  return slot === 'collected'
    ? container.site_id === work.site_id
    : container.state === 'in_yard' && container.type_id === work.container_type_id;
}

/** Lower is closer, and null is no match: the whole number, its end, a part of it, or a slip. */
function closeness(key: string, typed: string): number | null {
  if (key === typed) return 0;
  if (key.endsWith(typed)) return 1;
  if (key.includes(typed)) return 2;
  const slips = distance(key, typed);
  return slips <= Math.min(2, typed.length - 2) ? 2 + slips : null;
}

/** What stands at the site for "collected", and yard stock of the ordered type for "placed". */
export function expectedContainers(stock: Stock, work: Work, slot: Slot): KnownContainer[] {
  return [...byNumber(stock).values()].filter((container) => isExpected(container, work, slot));
}

function nearMatches(stock: Stock, work: Work, slot: Slot, typedKey: string): KnownContainer[] {
  const found = keyed(stock).flatMap(({ container, key }) => {
    const rank = closeness(key, typedKey);
    const unexpected = Number(!isExpected(container, work, slot));
    return rank === null ? [] : [{ container, rank, unexpected, length: key.length }];
  });
  return found
    .sort((a, b) => a.rank - b.rank || a.unexpected - b.unexpected || a.length - b.length)
    .map(({ container }) => container);
}

/** What to show under a number field as the driver types. */
export function adviseOnNumber(stock: Stock, work: Work, slot: Slot, typed: string): NumberAdvice {
  const number = tidyContainerNumber(typed);
  const match = byNumber(stock).get(number);
  const warnings = number ? containerWarnings(work, slot, match) : [];
  if (match && warnings.length === 0) return { match, warnings, suggestions: [] };
  const key = numberKey(number);
  const candidates = key
    ? nearMatches(stock, work, slot, key)
    : expectedContainers(stock, work, slot);
  const suggestions = candidates
    .filter((container) => container !== match)
    .slice(0, MAX_SUGGESTIONS);
  return { match, warnings, suggestions };
}

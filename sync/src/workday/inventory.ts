import {
  containerWarnings,
  findNumber,
  numberKey,
  standsHereAlready,
  tidyContainerNumber,
  type ContainerWarning,
  type Slot,
  type Work,
} from '@dispatch/domain';
import { distance } from 'fastest-levenshtein';
import { weakMapMemoize } from 'reselect';
import type { OwnMove } from '../stored/workday';
import type { Stock } from './overlay';

export type KnownContainer = Omit<OwnMove, 'source'>;

export interface NumberAdvice {
  /** The container with the typed number, or the only one that has it but for its separators. */
  match: KnownContainer | undefined;
  /** Empty while nothing is typed. */
  warnings: ContainerWarning[];
  /** It is to be placed where it stands already. */
  isAlreadyHere: boolean;
  /** Best first. Nothing is preselected: the driver reads the number on the container. */
  suggestions: KnownContainer[];
}

/** The office may name the container that is to be collected. */
type ExpectedWork = Work & { expected_number?: string | null };

/** Containers by their number's key, which those that match one another share. */
type Index = ReadonlyMap<string, readonly KnownContainer[]>;

const MAX_SUGGESTIONS = 6;

function put(index: Map<string, readonly KnownContainer[]>, container: KnownContainer): void {
  const key = numberKey(container.number);
  const others = index.get(key)?.filter(({ number }) => number !== container.number) ?? [];
  index.set(key, [...others, container]);
}

function lookUp(index: Index, typed: string): KnownContainer | undefined {
  const alike = index.get(numberKey(typed)) ?? [];
  const stored = findNumber(
    typed,
    alike.map(({ number }) => number),
  );
  return alike.find(({ number }) => number === stored);
}

// Working out thousands of keys is the slow part, and the groups change less often than the moves.
const indexOfGroups = weakMapMemoize((groups: Stock['groups']): Index => {
  const index = new Map<string, KnownContainer[]>();
  for (const { numbers, ...alike } of groups) {
    for (const number of numbers) put(index, { ...alike, number });
  }
  return index;
});

const indexOf = weakMapMemoize(({ groups, moves }: Stock): Index => {
  const index = new Map(indexOfGroups(groups));
  for (const { source: _source, ...move } of moves) {
    const { state, site_id } = move;
    put(index, { ...(lookUp(index, move.number) ?? move), state, site_id });
  }
  return index;
});

/** A typed number as its container is stored, or as the form's other number spells a new one. */
export function spellNumber(stock: Stock, typed: string, other: string | null): string {
  const number = tidyContainerNumber(typed);
  if (!number) return '';
  return (
    lookUp(indexOf(stock), number)?.number ?? findNumber(number, other ? [other] : []) ?? number
  );
}

function isNamed({ number }: KnownContainer, work: ExpectedWork, slot: Slot): boolean {
  return slot === 'collected' && number === work.expected_number;
}

function isExpected(container: KnownContainer, work: ExpectedWork, slot: Slot): boolean {
  return slot === 'collected'
    ? container.site_id === work.site_id || isNamed(container, work, slot)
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
export function expectedContainers(stock: Stock, work: ExpectedWork, slot: Slot): KnownContainer[] {
  const rank = (container: KnownContainer): number => Number(!isNamed(container, work, slot));
  return [...indexOf(stock).values()]
    .flat()
    .filter((container) => isExpected(container, work, slot))
    .sort((a, b) => rank(a) - rank(b));
}

function nearMatches(
  stock: Stock,
  work: ExpectedWork,
  slot: Slot,
  typed: string,
): KnownContainer[] {
  const found = [...indexOf(stock)].flatMap(([key, containers]) => {
    const rank = closeness(key, typed);
    if (rank === null) return [];
    return containers.map((container) => {
      const unexpected = Number(!isExpected(container, work, slot));
      return { container, rank, unexpected, length: key.length };
    });
  });
  return found
    .sort((a, b) => a.rank - b.rank || a.unexpected - b.unexpected || a.length - b.length)
    .map(({ container }) => container);
}

/** What to show under a number field as the driver types. */
export function adviseOnNumber(
  stock: Stock,
  work: ExpectedWork,
  slot: Slot,
  typed: string,
): NumberAdvice {
  const number = tidyContainerNumber(typed);
  const match = number ? lookUp(indexOf(stock), number) : undefined;
  const warnings = number ? containerWarnings(work, slot, match) : [];
  const isAlreadyHere = !!match && standsHereAlready(work, slot, match);
  const verdict = { match, warnings, isAlreadyHere };
  if (match && warnings.length === 0 && !isAlreadyHere) return { ...verdict, suggestions: [] };
  const key = numberKey(number);
  const candidates = key
    ? nearMatches(stock, work, slot, key)
    : expectedContainers(stock, work, slot);
  const suggestions = candidates.filter((container) => container !== match);
  return { ...verdict, suggestions: suggestions.slice(0, MAX_SUGGESTIONS) };
}

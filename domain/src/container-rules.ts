import { tidyContainerNumber } from './text';
import type { ContainerState } from './wire/containers';
import type { FieldErrors } from './wire/errors';

const SEPARATORS = /[^\p{L}\p{M}\p{N}]+/u;

/** A number without its separators, and the places where one stood between two digits. */
function readNumber(number: string): { plain: string; digitBreaks: string } {
  const breaks: number[] = [];
  let plain = '';
  for (const part of tidyContainerNumber(number).split(SEPARATORS)) {
    if (/\p{N}$/u.test(plain) && /^\p{N}/u.test(part)) breaks.push(plain.length);
    plain += part;
  }
  return { plain: plain || number, digitBreaks: breaks.join() };
}

/** "ab 12" matches AB-12 and "s5012" matches S5-012, but "12-3" does not match 1-23. */
export function numbersMatch(first: string, second: string): boolean {
  const [a, b] = [readNumber(first), readNumber(second)];
  const breakDifferently = a.digitBreaks && b.digitBreaks && a.digitBreaks !== b.digitBreaks;
  return a.plain === b.plain && !breakDifferently;
}

/** The stored number that a typed one means: itself, or else the only one that it matches. */
export function findNumber(typed: string, stored: readonly string[]): string | undefined {
  const number = tidyContainerNumber(typed);
  if (stored.includes(number)) return number;
  const matches = stored.filter((each) => numbersMatch(each, number));
  return matches.length === 1 ? matches[0] : undefined;
}

export interface ContainerPlace {
  state: ContainerState;
  current_site_id: string | null;
}

export const IN_YARD: ContainerPlace = { state: 'in_yard', current_site_id: null };

/** Naming a site puts a container at that customer, and one that is anywhere else has no site. */
export function settlePlace(
  before: ContainerPlace,
  { state: named, current_site_id: site }: Partial<ContainerPlace>,
): ContainerPlace {
  const state = named ?? (site ? 'at_customer' : before.state);
  const current_site_id = site === undefined ? before.current_site_id : site;
  return { state, current_site_id: state === 'at_customer' ? current_site_id : null };
}

export function placeErrors(
  { state, current_site_id, on_site_since }: ContainerPlace & { on_site_since?: string | null },
  today: string,
): FieldErrors {
  const errors: FieldErrors = {};
  if (state === 'at_customer' && !current_site_id) {
    errors.current_site_id = 'Choose the site where it stands';
  }
  if (on_site_since && state !== 'at_customer') {
    errors.on_site_since = 'Only a container at a customer has a date to stand since';
  } else if (on_site_since && on_site_since > today) {
    errors.on_site_since = "The date can't be in the future";
  }
  return errors;
}

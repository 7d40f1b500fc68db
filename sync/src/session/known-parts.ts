import type { z } from 'zod';

type Path = readonly PropertyKey[];

function isUnknownWord({ code, input }: z.core.$ZodIssue): boolean {
  return code === 'invalid_value' && typeof input === 'string';
}

/** Takes these items out of their lists, and sets these fields to null. */
function without(value: unknown, paths: readonly Path[]): unknown {
  if (paths.length === 0) return value;
  if (paths.some(({ length }) => length === 0)) return null;
  const below = (key: PropertyKey): Path[] =>
    paths.filter(([first]) => first === key).map((path) => path.slice(1));
  if (Array.isArray(value)) {
    return value.map((item, index) => without(item, below(index))).filter((item) => item !== null);
  }
  const fields = Object.entries(value as object);
  return Object.fromEntries(fields.map(([name, field]) => [name, without(field, below(name))]));
}

/** A word in a list goes alone. A word in a field takes its record with it. */
function holderOf({ path }: z.core.$ZodIssue): Path {
  return typeof path.at(-1) === 'number' ? path : path.slice(0, -1);
}

/**
 * Reads a reply that may come from a newer server. A record with an enum value that this release
 * does not know is skipped: the nearest list item or nullable record around it is left out.
 */
export function parseKnownParts<Reply>(
  schema: z.ZodType<Reply>,
  reply: unknown,
): z.ZodSafeParseResult<Reply> {
  let result = schema.safeParse(reply, { reportInput: true });
  if (!result.error?.issues.every(isUnknownWord)) return result;
  for (let known = reply; result.error && known !== null; result = schema.safeParse(known)) {
    known = without(known, result.error.issues.map(holderOf));
  }
  return result;
}

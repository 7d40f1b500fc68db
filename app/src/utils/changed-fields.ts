/** The fields of `after` that differ, so that a save leaves other people's changes standing. */
export function changedFields<Values extends object>(
  before: { [Name in keyof Values]?: unknown },
  after: Values,
): Partial<Values> {
  const entries = Object.entries(after).filter(
    ([name, value]) => value !== before[name as keyof Values],
  );
  return Object.fromEntries(entries) as Partial<Values>;
}

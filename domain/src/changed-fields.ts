/** The fields of `after` that are given and differ, so that a save leaves all others standing. */
export function changedFields<Values extends object>(
  before: { [Name in keyof Values]?: unknown },
  after: Values,
): Partial<Values> {
  const entries = Object.entries(after).filter(
    ([name, value]) => value !== undefined && value !== before[name as keyof Values],
  );
  return Object.fromEntries(entries) as Partial<Values>;
}

export function isEmpty(fields: object): boolean {
  return Object.keys(fields).length === 0;
}

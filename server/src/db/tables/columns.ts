import type { Generated } from 'kysely';

// Both databases store the same plain values, so that each query is written once: ids and ISO
// times are text, and a flag is 0 or 1.
export type Flag = 0 | 1;

/** Numbers the rows of a log in the order in which they were written. */
export type Arrival = Generated<number>;

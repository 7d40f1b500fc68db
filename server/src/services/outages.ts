import type { ServerPart } from '@dispatch/domain';
import { isPostgresUnresponsive } from '../db/postgres';
import { isSqliteDiskFault } from '../db/sqlite';

const MESSAGES: Record<ServerPart, string> = {
  database: "The server's database is not answering. Try again in a minute.",
  disk: 'The server cannot save anything, as its disk is full or failing. Tell whoever runs it.',
  photos: 'The server cannot reach its photo folder. Tell whoever runs it.',
};

/** The system's codes, and PostgreSQL's `disk_full`. */
const CANNOT_WRITE = ['ENOSPC', 'EDQUOT', 'EFBIG', 'EROFS', 'EIO', '53100'];

/** Trouble with what the server stands on. The request was fine, and is worth sending again. */
export class Outage extends Error {
  constructor(readonly part: ServerPart) {
    super(MESSAGES[part]);
  }
}

export function outageBehind(error: unknown): Outage | undefined {
  if (error instanceof Outage) return error;
  if (!(error instanceof Error)) return undefined;
  const { code = '' } = error as NodeJS.ErrnoException;
  if (CANNOT_WRITE.includes(code) || isSqliteDiskFault(error)) return new Outage('disk');
  return isPostgresUnresponsive(error) ? new Outage('database') : undefined;
}

/** For bookkeeping beside a read, which must not fail with it when nothing can be saved. */
export async function unlessOutage(write: Promise<unknown>): Promise<void> {
  await write.catch((error: unknown) => {
    if (!outageBehind(error)) throw error;
  });
}

import { containerWarnings, type ContainerMove, type Report, type Work } from '@dispatch/domain';
import type { Row } from '../../db/schema';
import type { Write } from '../../services/scope';
import { findByNumber, insertContainer } from '../containers/containers';
import { whereaboutsAt } from '../containers/moves';

interface ReportedContainer extends ContainerMove {
  container: Row<'containers'>;
  warnings: Report['warnings'];
}

/** The driver sees the container, so a number that the inventory lacks is added to it and flagged. */
export async function identifyContainers(
  write: Write,
  work: Work,
  moves: ContainerMove[],
  at: string,
): Promise<ReportedContainer[]> {
  const asReported = { state: 'at_customer', site_id: work.site_id } as const;
  const identified: ReportedContainer[] = [];
  for (const move of moves) {
    const { number, slot, state, site_id: current_site_id } = move;
    const known = await findByNumber(write, number);
    const onRecord = known && {
      ...((await whereaboutsAt(write, known, at)) ?? asReported),
      type_id: known.type_id,
    };
    const type_id = work.container_type_id;
    identified.push({
      ...move,
      container:
        known ?? (await insertContainer(write, { number, type_id, state, current_site_id })),
      warnings: containerWarnings(work, slot, onRecord).map((warning) => ({ number, warning })),
    });
  }
  return identified;
}

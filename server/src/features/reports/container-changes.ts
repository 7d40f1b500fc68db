import {
  IN_YARD,
  isEmpty,
  settlePlace,
  type ContainerChange,
  type Place,
  type PlaceAnswer,
  type Whereabouts,
} from '@dispatch/domain';
import { findRecord, requireRecord } from '../../services/records';
import { invalid } from '../../services/refusal';
import type { Scope, Write } from '../../services/scope';
import { deleteContainer, enteredPlaceErrors, moveByHand } from '../containers/containers';
import { replaceFirstEntry } from '../containers/first-entry';
import { readSiteFacts, whereaboutsOf } from '../containers/moves';
import { readHistory } from '../containers/stays';

interface Touched {
  number: string;
  /** Null for a container that the report added. */
  from: Whereabouts | null;
  /** Where it probably is, now that its move was taken back. */
  likely?: Whereabouts;
  isUncertain?: boolean;
}

/** The containers that one write has moved or taken a move from, by id. */
export type TouchedContainers = Map<string, Touched>;

/**
 * Deals with the containers that are left without a move. One that only the mistake created
 * disappears. Any other is where the office says, or else where it was first entered.
 */
export async function placeUnmovedContainers(
  write: Write,
  touched: TouchedContainers,
  answers: PlaceAnswer[],
): Promise<void> {
  for (const [id, change] of touched) {
    if (!change.likely) continue;
    const container = await requireRecord(write, 'containers', id);
    if (container.moved_at) continue;
    if (container.added_by_report) {
      await deleteContainer(write, id);
      continue;
    }
    const { entry } = await readHistory(write, id);
    change.isUncertain = !entry?.since;
    const answer = answers.find(({ container_id }) => container_id === id);
    const { state, site_id = null } = answer ?? entry ?? change.likely;
    const place = settlePlace(IN_YARD, { state, current_site_id: site_id });
    const errors = await enteredPlaceErrors(write, place);
    if (!isEmpty(errors)) throw invalid({ places: `Choose the site of ${container.number}` });
    if (entry) await moveByHand(write, container, place);
    else await replaceFirstEntry(write, container, place);
  }
}

export async function describeChanges(
  scope: Scope,
  touched: TouchedContainers,
): Promise<ContainerChange[]> {
  const changes: ContainerChange[] = [];
  for (const [container_id, { number, from, isUncertain = false }] of touched) {
    const container = await findRecord(scope, 'containers', container_id);
    changes.push({
      container_id,
      number,
      from: from && (await withAddress(scope, from)),
      to: container ? await withAddress(scope, whereaboutsOf(container)) : null,
      is_uncertain: isUncertain,
    });
  }
  return changes;
}

async function withAddress(scope: Scope, { state, site_id }: Whereabouts): Promise<Place> {
  const factsOf = await readSiteFacts(scope, [site_id]);
  return { state, site_id, site_address: factsOf(site_id).site_address };
}

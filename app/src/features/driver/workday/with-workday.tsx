import { memo, useDeferredValue, type ReactElement } from 'react';
import { useWorkday } from './use-workday';
import type { WorkdayState } from './workday-slice';

/**
 * Makes a screen of a whole list of jobs redraw after everything else. It lies under the open form
 * and changes with every key, so it would otherwise hold up typing and Complete.
 */
export function withWorkday(list: (workday: WorkdayState) => ReactElement): () => ReactElement {
  const List = memo(list);
  return function WorkdayList() {
    return <List {...useDeferredValue(useWorkday())} />;
  };
}

import type { Cancel } from '@dispatch/sync';

/** React Navigation gives each entry its id. */
type Entry = { id?: string; isSpare?: boolean } | null;

const currentEntry = (): Entry => history.state as Entry;

/** The entries that this page has made, since a browser does not say which way it has moved. */
let ids: (string | undefined)[] = [];
let position = -1;
let hasSpare = false;
let returning = false;
/** Whether the last thing that the user did was Back or Forward. */
let hasJustMoved = false;
let onBack: (() => void) | null = null;

export function noteHistoryEntry(): void {
  // The entry is written just after the change is announced.
  setTimeout(() => {
    const id = currentEntry()?.id;
    if (!ids.includes(id)) ids = [...ids.slice(0, position + 1), id];
    if (!returning) position = ids.indexOf(id);
  });
}

/** Back from the first entry would leave the page unasked, so a spare one goes before it. */
function addSpareEntry(): void {
  const id = currentEntry()?.id;
  history.replaceState({ id, isSpare: true }, '');
  history.pushState({ id }, '');
  hasSpare = true;
}

export function catchBrowserBack(listener: () => void): Cancel {
  // A screen that answers Back with a question is on its way forward again, which a new entry would cut off.
  if (ids.indexOf(currentEntry()?.id) === 0 && !hasSpare && !hasJustMoved) addSpareEntry();
  onBack = listener;
  return () => void (onBack === listener && (onBack = null));
}

for (const input of ['click', 'keydown'])
  addEventListener(input, () => (hasJustMoved = false), true);

// Added as this module loads, so that it is ahead of React Navigation's listener.
addEventListener('popstate', (event) => {
  const entry = currentEntry();
  const landed = entry?.isSpare ? -1 : ids.indexOf(entry?.id);
  // Forward closes a dialog too, unless a screen is undoing a Back that it answered with a question.
  const isLeaving = landed < position || (landed > position && !hasJustMoved);
  if (returning || (onBack && isLeaving)) {
    event.stopImmediatePropagation();
    if (!returning) onBack?.();
    returning = landed !== position;
    if (returning) history.go(position - landed);
    return;
  }
  position = landed;
  hasJustMoved = true;
  if (landed === -1) hasSpare = false;
  if (entry?.isSpare) {
    position = 0;
    history.back();
  }
});

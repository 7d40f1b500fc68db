import { useEffect, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  FINGER_REACH,
  GUARD_TIME,
  isRecent,
  type RepeatableProps,
  type Tap,
} from './tap-guard-types';

// An element takes the second tap, so that it also reaches no text field, and so that whatever drives
// a browser can see that the spot is covered and wait.
const shield = document.createElement('div');
for (const type of ['mousedown', 'touchend', 'click']) {
  shield.addEventListener(type, (event) => {
    event.preventDefault();
    event.stopPropagation();
  });
}

const MOUSE_REACH = 8;

let reach = FINGER_REACH;
let lastTap: Tap | null = null;
let lowering: ReturnType<typeof setTimeout> | undefined;

export function guardLastTap(): void {
  if (!isRecent(lastTap)) return;
  const { x, y, reach } = lastTap;
  shield.style.cssText = `position: fixed; z-index: 10000; left: ${x - reach}px; top: ${y - reach}px;
    padding: ${reach}px; border-radius: 50%; touch-action: none; user-select: none`;
  if (!shield.isConnected) document.documentElement.append(shield);
  clearTimeout(lowering);
  lowering = setTimeout(() => shield.remove(), GUARD_TIME);
}

function notePointer({ pointerType }: PointerEvent): void {
  reach = pointerType === 'mouse' ? MOUSE_REACH : FINGER_REACH;
}

function noteTap({ target, detail, clientX: x, clientY: y }: MouseEvent): void {
  // A click from the keyboard or from a script has no detail, and text may be clicked twice to select it.
  if (detail === 0 || !(target instanceof Element) || !target.closest('[tabindex]')) return;
  if (target.matches('input, textarea')) return;
  lastTap = { x, y, reach, at: Date.now() };
  if (target.closest('[data-repeatable]')) shield.remove();
  else guardLastTap();
}

export function TapGuard({ children }: { children: ReactNode }): ReactNode {
  useEffect(() => {
    const listening = new AbortController();
    const options = { capture: true, signal: listening.signal };
    document.addEventListener('pointerdown', notePointer, options);
    document.addEventListener('click', noteTap, options);
    return () => listening.abort();
  }, []);
  return children;
}

const marked = { dataSet: { repeatable: true } };

export function Repeatable(props: RepeatableProps): ReactElement {
  return <View {...props} {...marked} />;
}

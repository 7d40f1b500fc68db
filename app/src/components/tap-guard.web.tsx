import { useEffect, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { FINGER_REACH, GUARD_TIME, type RepeatableProps, type Spot } from './tap-guard-types';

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
let lastTap: Spot | null = null;
let lowering: ReturnType<typeof setTimeout> | undefined;

function raiseShield({ x, y }: Spot, clip = 'none'): void {
  shield.style.cssText = `position: fixed; z-index: 10000; left: ${x - reach}px; top: ${y - reach}px;
    padding: ${reach}px; border-radius: 50%; touch-action: none; user-select: none;
    clip-path: ${clip}`;
  if (!shield.isConnected) document.documentElement.append(shield);
  clearTimeout(lowering);
  lowering = setTimeout(() => shield.remove(), GUARD_TIME);
}

/** Cuts off what would hang over the control's neighbours. */
function clipTo(control: Element, { x, y }: Spot): string {
  const { top, right, bottom, left } = control.getBoundingClientRect();
  const overhang = [y - top, right - x, bottom - y, x - left].map((room) => `${reach - room}px`);
  return `inset(${overhang.join(' ')})`;
}

export function guardLastTap(): void {
  if (lastTap) raiseShield(lastTap);
}

/** The hand has moved on. */
function forgetTap(): void {
  lastTap = null;
  shield.remove();
}

function notePointer({ target, pointerType }: PointerEvent): void {
  if (target === shield) return;
  forgetTap();
  reach = pointerType === 'mouse' ? MOUSE_REACH : FINGER_REACH;
}

function noteTap({ target, detail, clientX: x, clientY: y }: MouseEvent): void {
  const control = target instanceof Element && target.closest('[tabindex], input, textarea');
  // A click from the keyboard or from a script has no detail, and text may be clicked twice to select it.
  if (detail === 0 || !control || control.matches('input, textarea')) return;
  lastTap = { x, y };
  if (!control.closest('[data-repeatable]')) raiseShield(lastTap, clipTo(control, lastTap));
}

export function TapGuard({ children }: { children: ReactNode }): ReactNode {
  useEffect(() => {
    const listening = new AbortController();
    const options = { capture: true, signal: listening.signal };
    document.addEventListener('pointerdown', notePointer, options);
    document.addEventListener('click', noteTap, options);
    document.addEventListener('keydown', forgetTap, options);
    return () => listening.abort();
  }, []);
  return children;
}

const marked = { dataSet: { repeatable: true } };

export function Repeatable(props: RepeatableProps): ReactElement {
  return <View {...props} {...marked} />;
}

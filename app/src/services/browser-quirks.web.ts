import { InteractionManager } from 'react-native';

const ONE_FRAME = 16;
const PRESSED_BY_SPACE = '[role=radio], [role=checkbox], [role=switch], [role=tab]';

/** React Native for Web does this for buttons only. */
function pressBySpace(event: KeyboardEvent): void {
  const { key, repeat, target } = event;
  if (key !== ' ' || !(target instanceof HTMLElement) || !target.matches(PRESSED_BY_SPACE)) return;
  event.preventDefault();
  if (!repeat) target.click();
}

/** Safari lays its keyboard over the page, and so over the pinned buttons, where others shrink the page. */
function fitAboveKeyboard({ height, scale, offsetTop }: VisualViewport): void {
  // Zooming in shrinks the visible part too, and must leave the layout alone.
  const isCovered = scale < 1.01 && height < document.documentElement.clientHeight - 1;
  const { style } = document.body;
  const wasCovered = !!style.height;
  style.height = isCovered ? `${height}px` : '';
  // A transform also makes the body the frame of the dialogs, which are fixed.
  style.transform = isCovered ? `translateY(${offsetTop}px)` : '';
  if (isCovered && !wasCovered) document.activeElement?.scrollIntoView({ block: 'nearest' });
}

export function mendBrowserQuirks(): void {
  // Without a deadline, a list draws its further rows in idle time, which Chromium may never grant.
  InteractionManager.setDeadline(ONE_FRAME);
  document.addEventListener('keydown', pressBySpace, true);
  const viewport = window.visualViewport;
  for (const change of ['resize', 'scroll']) {
    viewport?.addEventListener(change, () => fitAboveKeyboard(viewport));
  }
}

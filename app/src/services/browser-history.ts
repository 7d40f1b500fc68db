import type { Cancel } from '@dispatch/sync';

// A phone has no browser history, and Android's Back button reaches an open Modal by itself.

/** To be called whenever the navigation has changed. */
export function noteHistoryEntry(): void {}

/** Until it is cancelled, the browser's Back button calls `onBack` and leaves the page where it is. */
export const catchBrowserBack: (onBack: () => void) => Cancel = () => () => undefined;

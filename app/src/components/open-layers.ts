import type { ReactNode } from 'react';
import { Platform } from 'react-native';

export interface OpenLayer {
  id: string;
  label: string;
  onClose: () => void;
  children: ReactNode;
}

/** iOS presents nothing while it is still taking the last Modal away. */
const DISMISSAL_TIME = Platform.OS === 'ios' ? 100 : 0;

const listeners = new Set<() => void>();
let layers: readonly OpenLayer[] = [];
let dismissing = false;

const announce = (): void => listeners.forEach((listener) => listener());

function waitOutDismissal(): void {
  dismissing = true;
  setTimeout(() => {
    dismissing = false;
    announce();
  }, DISMISSAL_TIME);
}

/** The dialogs and viewers that are open, from back to front. */
export const openLayers = {
  all: (): readonly OpenLayer[] => layers,

  /** The one that holds the Modal, in which the others are drawn too. */
  hostId: (): string | undefined => (dismissing ? undefined : layers[0]?.id),

  onChange: (listener: () => void): (() => void) => {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },

  put(layer: OpenLayer): void {
    const isOpen = layers.some(({ id }) => id === layer.id);
    layers = isOpen ? layers.map((old) => (old.id === layer.id ? layer : old)) : [...layers, layer];
    announce();
  },

  remove(id: string): void {
    if (DISMISSAL_TIME > 0 && id === openLayers.hostId()) waitOutDismissal();
    layers = layers.filter((layer) => layer.id !== id);
    announce();
  },

  closeFront: (): void => layers.at(-1)?.onClose(),
};

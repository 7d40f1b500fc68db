import { radio } from './networking';

const listeners = new Set<(state: object) => void>();
const state = () => ({ type: radio.on ? 'cellular' : 'none', isConnected: radio.on });

/** Cuts or restores the phone's link, and says so as the system would. */
export function switchRadio(on: boolean): void {
  radio.on = on;
  listeners.forEach((listener) => listener(state()));
}

export default {
  configure: () => undefined,
  addEventListener(listener: (state: object) => void) {
    listeners.add(listener);
    listener(state());
    return () => listeners.delete(listener);
  },
};

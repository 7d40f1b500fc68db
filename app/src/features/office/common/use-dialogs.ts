import { useState, type ReactNode } from 'react';

interface Dialogs<Name> {
  open: (name: Name) => void;
  /** The dialog that is open, to be rendered. */
  dialog: ReactNode;
}

/** A screen's dialogs, of which one is open at a time. */
export function useDialogs<Name extends string>(
  dialogs: (close: () => void) => Record<Name, ReactNode>,
): Dialogs<Name> {
  const [name, setName] = useState<Name>();
  return { open: setName, dialog: name && dialogs(() => setName(undefined))[name] };
}

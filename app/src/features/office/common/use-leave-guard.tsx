import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { DiscardDialog } from '../../../components/form-dialog';
import { webApp } from '../../../services/web-app';

interface LeaveGuard {
  question: ReactNode;
  /** Lets the next navigation through, once everything is saved. */
  release: () => void;
}

/** Asks before a screen with unsaved text is left. */
export function useLeaveGuard(unsaved: boolean): LeaveGuard {
  const navigation = useNavigation();
  const released = useRef(false);
  const [held, setHeld] = useState<NavigationAction>();

  usePreventRemove(unsaved, ({ data: { action } }) =>
    released.current ? navigation.dispatch(action) : setHeld(action),
  );
  useEffect(() => (unsaved ? webApp?.askBeforeClosing() : undefined), [unsaved]);

  return {
    release: () => void (released.current = true),
    question: held && (
      <DiscardDialog
        onDiscard={() => navigation.dispatch(held)}
        onClose={() => setHeld(undefined)}
      />
    ),
  };
}

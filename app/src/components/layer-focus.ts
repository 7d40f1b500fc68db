import { useEffect, type RefObject } from 'react';
import { Keyboard, type View } from 'react-native';

/** A layer that another one covers gives up the keyboard. */
export function useLayerFocus(_sheet: RefObject<View | null>, covered: boolean): void {
  useEffect(() => {
    if (covered) Keyboard.dismiss();
  }, [covered]);
}

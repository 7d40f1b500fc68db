import { useEffect, useLayoutEffect, useState, type RefObject } from 'react';
import type { View } from 'react-native';

/** Only the layer in front can have the focus, and it hands it back to whatever opened it. */
export function useLayerFocus(sheet: RefObject<View | null>, covered: boolean): void {
  const [opener] = useState(() => document.activeElement as HTMLElement | null);

  useLayoutEffect(() => {
    (sheet.current as unknown as HTMLElement).toggleAttribute('inert', covered);
  }, [sheet, covered]);

  useEffect(() => {
    const element = sheet.current as unknown as HTMLElement;
    if (!element.contains(document.activeElement)) {
      element.querySelector<HTMLElement>('input, textarea, [tabindex="0"]')?.focus();
    }
    return () => opener?.focus({ preventScroll: true });
  }, [sheet, opener]);
}

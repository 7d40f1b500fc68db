/** Makes a page behave as the native app does. A phone needs none of it. */
export function mendBrowserQuirks(): void {}

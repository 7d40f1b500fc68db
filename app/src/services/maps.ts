import { Linking, Platform } from 'react-native';

function hasAppleMaps(): boolean {
  return Platform.OS === 'web'
    ? /iPhone|iPad|Mac/.test(navigator.userAgent)
    : Platform.OS === 'ios';
}

/** Hands the address to the phone's own maps app. Rejects if it has none. */
export async function openInMaps(address: string): Promise<void> {
  // Android reads what stands in brackets as the label of a pin.
  const query = encodeURIComponent(address).replaceAll('(', '%28').replaceAll(')', '%29');
  await Linking.openURL(hasAppleMaps() ? `maps://?q=${query}` : `geo:0,0?q=${query}`);
}

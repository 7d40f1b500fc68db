import { Linking, Platform } from 'react-native';
import { openInMaps } from '../src/services/maps';

test("an address goes to the phone's own maps app as text", async () => {
  await openInMaps('Müllerweg 3 (rear) & yard #2?z=1');

  const app = Platform.select({ ios: 'maps://', android: 'geo:0,0' });
  expect(Linking.openURL).toHaveBeenCalledWith(
    `${app}?q=M%C3%BCllerweg%203%20%28rear%29%20%26%20yard%20%232%3Fz%3D1`,
  );
});

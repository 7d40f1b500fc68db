import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { webApp } from '../services/web-app';
import { ActionButton } from './buttons';
import { space, useAppTheme } from './theme';

/** The user picks the moment, so that an update never interrupts a form. */
export function NewVersionBanner(): ReactElement | null {
  const { fill, text } = useAppTheme().tones.info;
  const [ready, setReady] = useState(false);
  useEffect(() => webApp?.keepOffline(() => setReady(true)), []);
  if (!ready) return null;
  return (
    <View role="status" style={[styles.strip, { backgroundColor: fill }]}>
      <Text style={{ color: text, flexShrink: 1 }}>A new version is ready.</Text>
      <ActionButton label="Restart" look="plain" onPress={() => webApp?.restart()} />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingLeft: space.l,
  },
});

import { StatusBar } from 'expo-status-bar';
import {
  createContext,
  useContext,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, useColorScheme, View } from 'react-native';
import { PaperProvider, TouchableRipple, type ProviderProps } from 'react-native-paper';
import { deviceStorage } from '../services/device-storage';
import { Icon, type IconName } from './icon';
import { darkTheme, lightTheme, space, touch, useAppTheme } from './theme';

const STORAGE_KEY = 'appearance';

const ChooseScheme = createContext<(scheme: 'light' | 'dark') => void>(() => undefined);

const paperSettings: ProviderProps['settings'] = {
  icon: ({ name, size, color }) => <Icon name={name as IconName} size={size} color={color} />,
};

/** Light or dark: the system's, until the user chooses the other one. */
export function AppearanceProvider({ children }: { children: ReactNode }): ReactElement | null {
  const system = useColorScheme();
  const [choice, setChoice] = useState<string | null>();

  useEffect(() => {
    deviceStorage.read(STORAGE_KEY).then(setChoice, () => setChoice(null));
  }, []);

  function choose(scheme: 'light' | 'dark'): void {
    const chosen = scheme === system ? '' : scheme;
    setChoice(chosen);
    // If this fails, the choice still holds until the app is closed.
    deviceStorage.write(STORAGE_KEY, chosen).catch(() => undefined);
  }

  if (choice === undefined) return null;
  const dark = (choice || system) === 'dark';
  return (
    <ChooseScheme value={choose}>
      <PaperProvider theme={dark ? darkTheme : lightTheme} settings={paperSettings}>
        <StatusBar style={dark ? 'light' : 'dark'} />
        {children}
      </PaperProvider>
    </ChooseScheme>
  );
}

export function SunMoonSwitch(): ReactElement {
  const { dark, colors, tones } = useAppTheme();
  const choose = useContext(ChooseScheme);
  const half = (name: IconName, active: boolean): ReactElement => (
    <View style={[styles.half, active && { backgroundColor: colors.surface }]}>
      <Icon name={name} size={18} color={active ? colors.onSurface : undefined} />
    </View>
  );
  return (
    <TouchableRipple
      role="switch"
      aria-label="Dark mode"
      aria-checked={dark}
      borderless
      onPress={() => choose(dark ? 'light' : 'dark')}
      style={styles.target}
    >
      <View style={[styles.track, { backgroundColor: tones.neutral.fill }]}>
        {half('white-balance-sunny', !dark)}
        {half('weather-night', dark)}
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: touch.least,
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: touch.least / 2,
  },
  track: { flexDirection: 'row', padding: 2, borderRadius: 16 },
  half: { padding: 5, borderRadius: 14 },
});

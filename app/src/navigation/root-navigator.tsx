import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type LinkingOptions,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { createURL } from 'expo-linking';
import { useRef, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { enableScreens } from 'react-native-screens';
import { guardLastTap } from '../components/tap-guard';
import { useAppTheme } from '../components/theme';
import { linkPaths } from '../features/access/link-paths';
import { SignedInContext, useAccount } from '../features/account/use-account';
import type { OfficeRoutes } from '../features/office/common/routes';
import { InvitationScreen } from '../screens/access/invitation-screen';
import { MagicLinkScreen } from '../screens/access/magic-link-screen';
import { SetupScreen } from '../screens/access/setup-screen';
import { SignInScreen } from '../screens/access/sign-in-screen';
import { noteHistoryEntry } from '../services/browser-history';
import { DriverNavigator, driverPaths, type DriverRoutes } from './driver-navigator';
import { OfficeNavigator, officePaths } from './office-navigator';

type RootRoutes = Record<keyof typeof linkPaths, object> & {
  SignIn: undefined;
  Office: NavigatorScreenParams<OfficeRoutes>;
  Driver: NavigatorScreenParams<DriverRoutes>;
};

const linking: LinkingOptions<RootRoutes> = {
  prefixes: [createURL('/')],
  config: {
    path: Platform.select({ web: 'app' }),
    screens: { SignIn: 'sign-in', Office: officePaths, Driver: driverPaths, ...linkPaths },
  },
};

// Off by default on the web, where the keyboard could then wander into the tabs behind.
if (Platform.OS === 'web') enableScreens();

const Stack = createNativeStackNavigator<RootRoutes>();

/** A role's screens exist only while that role is signed in, so no link can reach the others. */
export function RootNavigator(): ReactElement {
  const { dark, colors } = useAppTheme();
  const { signedIn, lastSignInId } = useAccount();
  const role = signedIn?.user.role;
  const navigation = useNavigationContainerRef<RootRoutes>();
  const screenInFront = useRef<string>(undefined);

  function noteChange(): void {
    noteHistoryEntry();
    const screen = navigation.getCurrentRoute()?.key;
    if (screen !== screenInFront.current) guardLastTap();
    screenInFront.current = screen;
  }

  return (
    <SignedInContext value={signedIn}>
      <NavigationContainer
        ref={navigation}
        linking={linking}
        onReady={noteHistoryEntry}
        onStateChange={noteChange}
        documentTitle={{ enabled: false }}
        theme={{
          ...DefaultTheme,
          dark,
          colors: { ...DefaultTheme.colors, background: colors.background },
        }}
      >
        <Stack.Navigator
          screenOptions={{ headerShown: false }}
          // A link that was opened before signing in is followed afterwards.
          UNSTABLE_routeNamesChangeBehavior="lastUnhandled"
        >
          {/* A new sign-in closes every screen, the link that led to it included. */}
          <Stack.Group navigationKey={lastSignInId ?? 'nobody'}>
            {!role ? (
              <Stack.Screen name="SignIn" component={SignInScreen} />
            ) : role === 'driver' ? (
              <Stack.Screen name="Driver" component={DriverNavigator} />
            ) : (
              <Stack.Screen name="Office" component={OfficeNavigator} />
            )}
            <Stack.Screen name="Setup" component={SetupScreen} />
            <Stack.Screen name="Invitation" component={InvitationScreen} />
            <Stack.Screen name="MagicLink" component={MagicLinkScreen} />
          </Stack.Group>
        </Stack.Navigator>
      </NavigationContainer>
    </SignedInContext>
  );
}

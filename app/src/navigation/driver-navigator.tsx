import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { PathConfig } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ActionButton } from '../components/buttons';
import { Screen } from '../components/screen';
import { account } from '../services/account';
import { TabBar, tabWith } from './tab-bar';

export type DriverRoutes = { Profile: undefined };

export const driverPaths: PathConfig<DriverRoutes> = { screens: { Profile: 'profile' } };

const Tabs = createBottomTabNavigator<DriverRoutes>();

function ProfileScreen(): ReactElement {
  return (
    <Screen title="Profile">
      <ActionButton label="Sign out" onPress={() => account.signOut()} />
    </Screen>
  );
}

export function DriverNavigator(): ReactElement {
  return (
    <Tabs.Navigator tabBar={(props) => <TabBar {...props} />}>
      <Tabs.Screen name="Profile" component={ProfileScreen} options={tabWith('account-outline')} />
    </Tabs.Navigator>
  );
}

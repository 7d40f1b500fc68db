import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { PathConfig } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ActionButton } from '../components/buttons';
import { Screen } from '../components/screen';
import { account } from '../services/account';
import { TabBar, tabWith } from './tab-bar';

export type OfficeRoutes = { Settings: undefined };

export const officePaths: PathConfig<OfficeRoutes> = { screens: { Settings: 'settings' } };

const Tabs = createBottomTabNavigator<OfficeRoutes>();

function CompanyScreen(): ReactElement {
  return (
    <Screen title="Settings">
      <ActionButton label="Sign out" onPress={() => account.signOut()} />
    </Screen>
  );
}

export function OfficeNavigator(): ReactElement {
  return (
    <Tabs.Navigator tabBar={(props) => <TabBar {...props} />}>
      <Tabs.Screen name="Settings" component={CompanyScreen} options={tabWith('account-outline')} />
    </Tabs.Navigator>
  );
}

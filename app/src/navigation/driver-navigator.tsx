import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { PathConfig } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import type { DriverRoutes, DriverTabRoutes } from '../features/driver/jobs/driver-routes';
import { ShiftProvider } from '../features/driver/shift/shift-provider';
import { AdditionScreen } from '../screens/driver/addition-screen';
import { AttemptScreen } from '../screens/driver/attempt-screen';
import { CompletionScreen } from '../screens/driver/completion-screen';
import { HistoryScreen } from '../screens/driver/history-screen';
import { JobScreen } from '../screens/driver/job-screen';
import { ProfileScreen } from '../screens/driver/profile-screen';
import { TodayScreen } from '../screens/driver/today-screen';
import { UnsentScreen } from '../screens/driver/unsent-screen';
import { TabBar, tabWith } from './tab-bar';

export type { DriverRoutes };

export const driverPaths: PathConfig<DriverRoutes> = {
  initialRouteName: 'DriverTabs',
  screens: {
    DriverTabs: { screens: { Today: 'today', History: 'history', Profile: 'profile' } },
    Job: 'jobs/:id',
    Completion: 'jobs/:id/complete',
    Attempt: 'jobs/:id/cannot-do',
    Addition: 'jobs/:id/add',
    Unsent: 'unsent',
  },
};

const Tabs = createBottomTabNavigator<DriverTabRoutes>();
const Stack = createNativeStackNavigator<DriverRoutes>();

function DriverTabs(): ReactElement {
  return (
    <Tabs.Navigator tabBar={(props) => <TabBar {...props} />}>
      <Tabs.Screen name="Today" component={TodayScreen} options={tabWith('truck-outline')} />
      <Tabs.Screen name="History" component={HistoryScreen} options={tabWith('history')} />
      <Tabs.Screen name="Profile" component={ProfileScreen} options={tabWith('account-outline')} />
    </Tabs.Navigator>
  );
}

/** A link to another job opens a screen of its own, and so never inherits this one's typing. */
const perJob = ({ params }: { params: { id: string } }): string => params.id;

export function DriverNavigator(): ReactElement {
  return (
    <ShiftProvider>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="DriverTabs" component={DriverTabs} />
        <Stack.Screen name="Job" component={JobScreen} getId={perJob} />
        <Stack.Screen name="Completion" component={CompletionScreen} getId={perJob} />
        <Stack.Screen name="Attempt" component={AttemptScreen} getId={perJob} />
        <Stack.Screen name="Addition" component={AdditionScreen} getId={perJob} />
        <Stack.Screen name="Unsent" component={UnsentScreen} />
      </Stack.Navigator>
    </ShiftProvider>
  );
}

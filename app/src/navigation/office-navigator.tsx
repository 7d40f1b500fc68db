import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { PathConfig } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { TabNews } from '../components/screen';
import type { OfficeRoutes, OfficeTabs } from '../features/office/common/routes';
import { useChangeFeed } from '../features/office/common/use-change-feed';
import { useAttentionCount, useFollowAttention } from '../features/office/orders/orders-api';
import { useLeftoverWork } from '../features/driver/shift/use-leftover-work';
import { ContainerDetailScreen } from '../screens/office/container-detail-screen';
import { CustomerScreen } from '../screens/office/customer-screen';
import { CustomersScreen } from '../screens/office/customers-screen';
import { InventoryScreen } from '../screens/office/inventory-screen';
import { OfficeSettingsScreen } from '../screens/office/office-settings-screen';
import { EditOrderScreen, NewOrderScreen } from '../screens/office/order-editor-screens';
import { OrderScreen } from '../screens/office/order-screen';
import { OrdersScreen } from '../screens/office/orders-screen';
import { PlanningScreen } from '../screens/office/planning-screen';
import { TeamScreen } from '../screens/office/team-screen';
import { AttentionLink } from './attention-link';
import { TabBar, tabWith } from './tab-bar';

export const officePaths: PathConfig<OfficeRoutes> = {
  // Back has somewhere to go after a reload.
  initialRouteName: 'Tabs',
  screens: {
    Tabs: {
      screens: {
        Orders: 'orders',
        Planning: 'planning',
        Containers: 'containers',
        Customers: 'customers',
        Team: 'team',
      },
    },
    NewOrder: 'orders/new',
    Order: 'orders/:id',
    EditOrder: 'orders/:id/edit',
    Container: 'containers/:id',
    Customer: 'customers/:id',
    Settings: 'settings',
  },
};

const Tabs = createBottomTabNavigator<OfficeTabs>();
const Stack = createNativeStackNavigator<OfficeRoutes>();

const MOST_COUNTED = 99;

function TabScreens(): ReactElement {
  useFollowAttention();
  const waiting = useAttentionCount();
  const attention = waiting > 0 && {
    tabBarBadge: waiting > MOST_COUNTED ? `${MOST_COUNTED}+` : waiting,
    tabBarAccessibilityLabel: `Orders, ${waiting} needing attention`,
  };
  return (
    <Tabs.Navigator tabBar={(props) => <TabBar {...props} />}>
      <Tabs.Screen
        name="Orders"
        component={OrdersScreen}
        options={{ ...tabWith('clipboard-text-outline'), ...attention }}
      />
      <Tabs.Screen
        name="Planning"
        component={PlanningScreen}
        options={tabWith('calendar-month-outline')}
      />
      <Tabs.Screen
        name="Containers"
        component={InventoryScreen}
        options={tabWith('package-variant-closed')}
      />
      <Tabs.Screen name="Customers" component={CustomersScreen} options={tabWith('domain')} />
      <Tabs.Screen name="Team" component={TeamScreen} options={tabWith('account-group-outline')} />
    </Tabs.Navigator>
  );
}

export function OfficeNavigator(): ReactElement {
  useChangeFeed();
  useLeftoverWork();
  return (
    <TabNews value={<AttentionLink />}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabScreens} />
        <Stack.Screen name="NewOrder" component={NewOrderScreen} />
        <Stack.Screen name="Order" component={OrderScreen} />
        <Stack.Screen name="EditOrder" component={EditOrderScreen} />
        <Stack.Screen name="Container" component={ContainerDetailScreen} />
        <Stack.Screen name="Customer" component={CustomerScreen} />
        <Stack.Screen name="Settings" component={OfficeSettingsScreen} />
      </Stack.Navigator>
    </TabNews>
  );
}

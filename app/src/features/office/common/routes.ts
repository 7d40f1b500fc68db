import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

export type OfficeTabs = Record<
  'Orders' | 'Planning' | 'Containers' | 'Customers' | 'Team',
  undefined
>;

export type OfficeRoutes = {
  Tabs: NavigatorScreenParams<OfficeTabs> | undefined;
  NewOrder: { customer?: string } | undefined;
  Order: { id: string };
  EditOrder: { id: string };
  Container: { id: string };
  Customer: { id: string };
  Settings: undefined;
};

export function useOfficeNavigation(): NativeStackNavigationProp<OfficeRoutes> {
  return useNavigation();
}

/** The props of a screen that shows one record. */
export interface RecordScreenProps {
  route: { params: { id: string } };
}

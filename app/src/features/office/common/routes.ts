import type { OrderType } from '@dispatch/domain';
import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

/** What a tab is set to. It stands in the address, and so survives a reload. */
export type ListParams = Record<string, string | undefined>;

export type OfficeTabs = Record<
  'Orders' | 'Planning' | 'Containers' | 'Customers' | 'Team',
  ListParams | undefined
>;

/** What a new order starts with. All but the type are ids. */
export interface NewOrderParams {
  customer?: string;
  site?: string;
  type?: OrderType;
  container_type?: string;
  /** The container that the driver is to find there. */
  container?: string;
  /** An order to copy. */
  repeat?: string;
  /** The draft that the editor kept, so that a reload comes back to it. */
  draft?: string;
}

export type OfficeRoutes = {
  Tabs: NavigatorScreenParams<OfficeTabs> | undefined;
  NewOrder: NewOrderParams | undefined;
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

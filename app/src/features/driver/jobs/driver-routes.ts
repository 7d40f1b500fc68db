import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type DriverTabRoutes = { Today: undefined; History: undefined; Profile: undefined };

export type DriverRoutes = {
  DriverTabs: NavigatorScreenParams<DriverTabRoutes> | undefined;
  Job: { id: string };
  Completion: { id: string };
  Attempt: { id: string };
  Unsent: undefined;
};

export type DriverScreenProps<Name extends keyof DriverRoutes> = NativeStackScreenProps<
  DriverRoutes,
  Name
>;

export function useDriverNavigation(): NativeStackNavigationProp<DriverRoutes> {
  return useNavigation<NativeStackNavigationProp<DriverRoutes>>();
}

import type { FormKind } from '@dispatch/sync';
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
  Addition: { id: string };
  Unsent: undefined;
};

export type DriverScreenProps<Name extends keyof DriverRoutes> = NativeStackScreenProps<
  DriverRoutes,
  Name
>;

export function useDriverNavigation(): NativeStackNavigationProp<DriverRoutes> {
  return useNavigation<NativeStackNavigationProp<DriverRoutes>>();
}

const FORM_ROUTES = { completion: 'Completion', attempt: 'Attempt', addition: 'Addition' } as const;

/** Goes back to the form if it is open already, so that a job never has two of one kind. */
export function useOpenForm(): (orderId: string, kind: FormKind) => void {
  const navigation = useDriverNavigation();
  return (id, kind) => navigation.navigate(FORM_ROUTES[kind], { id }, { pop: true });
}

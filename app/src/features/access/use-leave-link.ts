import { useNavigation } from '@react-navigation/native';

/** Goes to the first route, which is always the home of whoever is signed in, or the sign-in. */
export function useLeaveLink(): () => void {
  const navigation = useNavigation();
  return () =>
    navigation.dispatch({
      type: 'RESET',
      payload: { routes: [{ name: navigation.getState()?.routeNames[0] }] },
    });
}

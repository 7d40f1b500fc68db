import { useEffect, useState, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { AppearanceProvider } from './components/appearance';
import { ToastHost } from './components/toasts';
import { RootNavigator } from './navigation/root-navigator';
import { account } from './services/account';
import { store } from './store/store';

export function App(): ReactElement {
  const [accountLoaded, setAccountLoaded] = useState(false);

  useEffect(() => {
    void account.load().finally(() => setAccountLoaded(true));
  }, []);

  return (
    <GestureHandlerRootView>
      <Provider store={store}>
        <SafeAreaProvider>
          <AppearanceProvider>
            {accountLoaded && <RootNavigator />}
            <ToastHost />
          </AppearanceProvider>
        </SafeAreaProvider>
      </Provider>
    </GestureHandlerRootView>
  );
}

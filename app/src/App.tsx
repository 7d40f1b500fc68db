import { useEffect, useState, type ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { AppearanceProvider } from './components/appearance';
import { NewVersionBanner } from './components/new-version-banner';
import { ToastHost } from './components/toasts';
import { RootNavigator } from './navigation/root-navigator';
import { NeedsHttpsScreen } from './screens/access/needs-https-screen';
import { account } from './services/account';
import { webApp } from './services/web-app';
import { store } from './store/store';

export function App(): ReactElement {
  return (
    <Provider store={store}>
      <SafeAreaProvider>
        <AppearanceProvider>
          {webApp?.isSecure === false ? <NeedsHttpsScreen /> : <Workplace />}
        </AppearanceProvider>
      </SafeAreaProvider>
    </Provider>
  );
}

function Workplace(): ReactElement {
  const [accountLoaded, setAccountLoaded] = useState(false);

  useEffect(() => {
    void account.load().finally(() => setAccountLoaded(true));
  }, []);

  return (
    <>
      <NewVersionBanner />
      {accountLoaded && <RootNavigator />}
      <ToastHost />
    </>
  );
}

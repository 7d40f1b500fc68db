import { useEffect, useState, type ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { AppearanceProvider } from './components/appearance';
import { ErrorBoundary } from './components/error-screen';
import { NewVersionBanner } from './components/new-version-banner';
import { TapGuard } from './components/tap-guard';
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
          <TapGuard>{webApp?.isSecure === false ? <NeedsHttpsScreen /> : <Workplace />}</TapGuard>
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
      <ErrorBoundary>{accountLoaded && <RootNavigator />}</ErrorBoundary>
      <ToastHost />
    </>
  );
}

import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';
import { AppFrame } from './src/components/layout/AppFrame';
import { ConfirmProvider } from './src/components/ui/Confirm';
import { Navigation } from './src/navigation';
import { installOfflineShell } from './src/services/connection/offline-shell';
import { watchConnection } from './src/services/connection/watch-connection';
import { persistor, store } from './src/store';
import { Themed } from './src/theme/Themed';

watchConnection(store);
installOfflineShell();

export default function App() {
  return (
    <Provider store={store}>
      <PersistGate persistor={persistor}>
        <SafeAreaProvider>
          <Themed>
            <ConfirmProvider>
              <AppFrame>
                <Navigation />
              </AppFrame>
            </ConfirmProvider>
          </Themed>
        </SafeAreaProvider>
      </PersistGate>
    </Provider>
  );
}

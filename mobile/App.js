import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';
import { AppFrame } from './src/components/layout/AppFrame';
import { ConfirmProvider } from './src/components/ui/Confirm';
import { LaterParts } from './src/components/ui/lazily';
import { Navigation } from './src/navigation';
import { laterParts } from './src/navigation/later';
import { watchConnection } from './src/services/connection/watch-connection';
import { persistor, store } from './src/store';
import { askForFirstFeed } from './src/store/saved-feed';
import { Themed } from './src/theme/Themed';
// Other modules run at their first use. This one must have read the stored clock offset by then.
import './src/utils/server-time';

watchConnection(store);

export default function App() {
  return (
    <Provider store={store}>
      <PersistGate
        persistor={persistor}
        onBeforeLift={() => store.dispatch(askForFirstFeed())}
      >
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <Themed>
            <LaterParts.Provider value={laterParts}>
              <ConfirmProvider>
                <AppFrame>
                  <Navigation />
                </AppFrame>
              </ConfirmProvider>
            </LaterParts.Provider>
          </Themed>
        </SafeAreaProvider>
      </PersistGate>
    </Provider>
  );
}

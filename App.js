import './global.css';
import './i18n';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { PortsContext } from './src/context/PortsContext';
import { Root } from './src/navigation/Root';
import { createStore, startStore } from './src/store/createStore';

/** `ports` is everything outside the app. An entry builds them. */
export default function App({ ports }) {
  const [store] = useState(() => createStore(ports));
  useEffect(() => startStore(store), [store]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <PortsContext value={ports}>
          <Provider store={store}>
            <Root />
            <ports.PdfHost />
          </Provider>
        </PortsContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

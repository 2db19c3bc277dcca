import { TrueSheetProvider } from '@lodev09/react-native-true-sheet';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { AppContent } from './AppContent';
import { DialogProvider } from './components/ui/DialogProvider';
import { ToastProvider } from './components/ui/ToastProvider';
import { LocaleProvider } from './context/LocaleContext';
import { ServicesContext } from './context/ServicesContext';
import { SettingsProvider } from './context/SettingsContext';
import { StoreProvider } from './context/StoreContext';
import { ThemeProvider } from './context/ThemeContext';

function DataProviders({ services, children }) {
  return (
    <ServicesContext value={services}>
      <StoreProvider>
        <LocaleProvider>
          <SettingsProvider>
            <ThemeProvider>{children}</ThemeProvider>
          </SettingsProvider>
        </LocaleProvider>
      </StoreProvider>
    </ServicesContext>
  );
}

function ViewProviders({ children }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <TrueSheetProvider>
            <ToastProvider>
              <DialogProvider>{children}</DialogProvider>
            </ToastProvider>
          </TrueSheetProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

export function App({ services }) {
  return (
    <DataProviders services={services}>
      <ViewProviders>
        <AppContent />
      </ViewProviders>
    </DataProviders>
  );
}

import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { InterruptedImport } from './features/import/InterruptedImport';
import { LanguageProvider } from './i18n/LanguageProvider';
import { AppNavigation } from './navigation/AppNavigation';
import { AppErrorBoundary } from './runtime/AppErrorBoundary';
import type { AppRuntime } from './runtime/runtime';
import { RuntimeProvider } from './runtime/RuntimeProvider';
import { DialogProvider } from './ui';

export function App({ runtime }: { runtime: AppRuntime }): ReactNode {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <AppErrorBoundary runtime={runtime}>
            <RuntimeProvider runtime={runtime}>
              <LanguageProvider>
                <DialogProvider>
                  <StatusBar />
                  <AppNavigation />
                  <InterruptedImport />
                </DialogProvider>
              </LanguageProvider>
            </RuntimeProvider>
          </AppErrorBoundary>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

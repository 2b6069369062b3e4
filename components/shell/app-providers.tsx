import { PortalHost } from '@rn-primitives/portal';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ConfirmDialogHost } from '~/components/ui/confirm-dialog';
import { ToastHost } from '~/components/ui/toast';
import { CurrentTimeProvider } from '~/providers/current-time';
import { DependenciesContext } from '~/providers/dependencies';
import { PreferencesProvider } from '~/providers/preferences';
import type { Session } from '~/services/account/session';
import type { Dependencies } from '~/services/dependencies';

import { LaunchGate } from './launch-gate';

interface AppProvidersProps {
  dependencies: Dependencies;
  session: Session | null;
  children: ReactNode;
}

export function AppProviders({ dependencies, session, children }: AppProvidersProps) {
  return (
    <DependenciesContext value={dependencies}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <KeyboardProvider>
            <CurrentTimeProvider>
              <PreferencesProvider>
                <StatusBar style="dark" />
                <ConfirmDialogHost>
                  <LaunchGate session={session}>{children}</LaunchGate>
                </ConfirmDialogHost>
                <PortalHost />
                <ToastHost />
              </PreferencesProvider>
            </CurrentTimeProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </DependenciesContext>
  );
}

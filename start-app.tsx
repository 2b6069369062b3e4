import './global.css';

import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { AppProviders } from '~/components/shell/app-providers';
import { launchSession } from '~/providers/session';
import type { Dependencies } from '~/services/dependencies';

/** Registers the app. The release entry and the dev entry each call it with their own dependencies. */
export function startApp(dependencies: Dependencies): void {
  void preventAutoHideAsync();
  const session = launchSession(dependencies);
  const routes = require.context('./app');
  registerRootComponent(function App() {
    return (
      <AppProviders dependencies={dependencies} session={session}>
        <ExpoRoot context={routes} />
      </AppProviders>
    );
  });
}

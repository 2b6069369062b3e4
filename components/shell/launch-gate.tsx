import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactNode, useEffect } from 'react';

import figtreeRegular from '~/assets/fonts/Figtree-Regular.ttf';
import figtreeSemiBold from '~/assets/fonts/Figtree-SemiBold.ttf';
import frauncesSemiBold from '~/assets/fonts/Fraunces-SemiBold.ttf';
import { fonts } from '~/lib/theme';
import { SessionContext, useSession, useSessionState } from '~/providers/session';
import type { Session } from '~/services/account/session';

import { FailureScreen } from './status-screens';

const FONT_ASSETS = {
  [fonts.regular]: figtreeRegular,
  [fonts.semibold]: figtreeSemiBold,
  [fonts.display]: frauncesSemiBold,
};

function SplashGate({ isContentReady, children }: { isContentReady: boolean; children: ReactNode }) {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isReady = isContentReady && (areFontsLoaded || fontError !== null);
  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);
  return isReady ? children : null;
}

function SessionGate({ children }: { children: ReactNode }) {
  const { restoreSession } = useSession();
  const { status } = useSessionState();
  return (
    <SplashGate isContentReady={status !== 'loading'}>
      {status === 'storageFailed' ? <FailureScreen kind="storage" onRetry={restoreSession} /> : children}
    </SplashGate>
  );
}

/** Keeps the splash screen up until the fonts and the stored session are ready. */
export function LaunchGate({ session, children }: { session: Session | null; children: ReactNode }) {
  if (session === null) {
    return (
      <SplashGate isContentReady>
        <FailureScreen kind="noServer" />
      </SplashGate>
    );
  }
  return (
    <SessionContext value={session}>
      <SessionGate>{children}</SessionGate>
    </SessionContext>
  );
}

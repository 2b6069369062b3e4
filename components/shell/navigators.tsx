import { type ErrorBoundaryProps, router, Stack } from 'expo-router';
import { useEffect } from 'react';

import { SyncBanner } from '~/components/sync/sync-banner';
import { closeConfirmDialog } from '~/components/ui/confirm-dialog';
import { ScreenBannerContext } from '~/components/ui/screen';
import { colors } from '~/lib/theme';
import { AccountProvider, useAccount } from '~/providers/account';
import { useHandedOverForm, useSessionState } from '~/providers/session';

import { getClientPath, getEntryPath } from './routes';
import { FailureScreen } from './status-screens';

const SCREEN_OPTIONS = {
  headerShown: false,
  // Swiping back starts only at the edge, so that it does not compete with a slider.
  fullScreenGestureEnabled: false,
  contentStyle: { backgroundColor: colors.background },
};
const SYNC_BANNER = <SyncBanner />;

function useActiveArea() {
  const state = useSessionState();
  const handedOverForm = useHandedOverForm();
  if (state.status !== 'signedIn') return 'auth';
  if (handedOverForm) return 'handover';
  return state.isNewAccount ? 'trial' : 'account';
}

/** Only one area's routes exist at a time, so no link, gesture or history entry can lead into another. */
export function RootNavigator() {
  const area = useActiveArea();
  useEffect(() => closeConfirmDialog(), [area]);
  return (
    <Stack screenOptions={SCREEN_OPTIONS}>
      <Stack.Protected guard={area === 'account'}>
        <Stack.Screen name="(account)" />
        <Stack.Screen name="+not-found" />
      </Stack.Protected>
      <Stack.Protected guard={area === 'auth'}>
        <Stack.Screen name="(auth)/welcome" />
        <Stack.Screen name="(auth)/reset-password" />
      </Stack.Protected>
      <Stack.Protected guard={area === 'trial'}>
        <Stack.Screen name="trial" />
      </Stack.Protected>
      <Stack.Protected guard={area === 'handover'}>
        <Stack.Screen name="handover" options={{ gestureEnabled: false }} />
      </Stack.Protected>
    </Stack>
  );
}

/** A handover clears the history, so the way back to its consent form is rebuilt afterwards. */
export function useReturnFromHandover(): void {
  const { handover } = useAccount();
  useEffect(() => {
    const form = handover.takeReturnedForm();
    if (!form) return;
    router.push(getClientPath(form.clientId));
    router.push(getEntryPath({ clientId: form.clientId, type: 'consentForm', id: form.consentId }));
  }, [handover]);
}

export function AccountNavigator() {
  return (
    <AccountProvider>
      <ScreenBannerContext value={SYNC_BANNER}>
        <Stack screenOptions={SCREEN_OPTIONS}>
          <Stack.Screen name="index" />
          {/* A stroke on the pad must not start the swipe back. */}
          <Stack.Screen
            name="clients/[clientId]/[section]/[entryId]/sign"
            options={{ gestureEnabled: false }}
          />
        </Stack>
      </ScreenBannerContext>
    </AccountProvider>
  );
}

export function CrashScreen({ retry }: ErrorBoundaryProps) {
  return <FailureScreen kind="crash" onRetry={() => retry().then(() => router.replace('/'))} />;
}

import { SplashScreen, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect, useState } from 'react';
import { Dialog } from '@/components/Dialog';
import { ErrorState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { ToastHost } from '@/components/toast';
import { t } from '@/i18n';
import { startCrashReports } from '@/services/crash/crashReports';
import { loadFonts } from '@/services/fonts';
import { keepAppForOffline } from '@/services/offlineShell';
import { resumeSignIn } from '@/stores/accountLifecycle';
import { useConfirmationStore } from '@/stores/confirmation';
import { useSessionStore } from '@/stores/session';
import { fetchLaterScreens } from './laterScreen';
import { NAVIGATION_THEME, STACK_OPTIONS } from './navigationTheme';

startCrashReports();
void SplashScreen.preventAutoHideAsync();

function afterPaint(work: () => void): void {
  requestAnimationFrame(() => setTimeout(work));
}

function ConfirmationHost(): ReactElement | null {
  const open = useConfirmationStore((state) => state.open);
  return open && <Dialog {...open.question} onAnswer={open.answer} />;
}

export function RootLayout(): ReactElement | null {
  const status = useSessionStore((state) => state.status);
  const [ready, setReady] = useState(false);

  useEffect(() => {
    // A font that fails to load leaves the system's in its place.
    void Promise.allSettled([loadFonts(), resumeSignIn()]).then(() => {
      setReady(true);
      SplashScreen.hide();
    });
  }, []);

  useEffect(() => {
    if (ready) afterPaint(() => void fetchLaterScreens().then(keepAppForOffline));
  }, [ready]);

  if (!ready) return null;
  if (status === 'storageFailed') {
    return (
      <Screen>
        <ErrorState message={t('errors.storageUnreadable')} onRetry={() => void resumeSignIn()} />
      </Screen>
    );
  }
  return (
    <ThemeProvider value={NAVIGATION_THEME}>
      <StatusBar style="light" />
      <Stack screenOptions={STACK_OPTIONS}>
        <Stack.Protected guard={status === 'signedIn'}>
          <Stack.Screen name="(member)" />
          <Stack.Screen name="onboarding" />
        </Stack.Protected>
        <Stack.Protected guard={status !== 'signedIn'}>
          <Stack.Screen name="welcome" />
        </Stack.Protected>
      </Stack>
      <ConfirmationHost />
      <ToastHost />
    </ThemeProvider>
  );
}

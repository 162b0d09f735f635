import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { QueryProvider } from './api/QueryProvider';
import { restoreSession, useSession } from './api/session';
import { loadFonts } from './device/fonts';
import { ConfirmationPrompt } from './features/accounts/ConfirmationPrompt';
import { Live } from './features/notifications/live/Live';
import { screens } from './features/screens';
import { LanguageProvider } from './i18n/LanguageProvider';
import { useAudience } from './navigation/audience';
import { rememberOpeningLink } from './navigation/linking';
import { Navigator } from './navigation/Navigator';
import { ErrorBoundary } from './ui/ErrorBoundary';
import { InterruptedBy } from './ui/Interruption';
import { ToastHost } from './ui/Toast';

void SplashScreen.preventAutoHideAsync();

export function App() {
  const [isRestored, setRestored] = useState(false);

  useEffect(() => {
    // The app is usable without any of these, so a failure of one does not stop it.
    const steps = [restoreSession(), loadFonts(), rememberOpeningLink()];
    void Promise.allSettled(steps).then(() => setRestored(true));
  }, []);

  return (
    <SafeAreaProvider>
      <StatusBar />
      {isRestored && (
        <LanguageProvider>
          <Screens />
        </LanguageProvider>
      )}
    </SafeAreaProvider>
  );
}

function Screens() {
  const audience = useAudience();
  const token = useSession((state) => state.session?.token);
  // Not before the words have loaded, or a blank screen would show in between.
  useEffect(() => SplashScreen.hide(), []);

  return (
    <ErrorBoundary>
      {/* A cache for each session, so a late reply to one user can never reach the next. */}
      <QueryProvider key={token}>
        <InterruptedBy sheet={<ConfirmationPrompt />}>
          <Navigator key={audience} audience={audience} screens={screens}>
            <Live audience={audience} />
          </Navigator>
        </InterruptedBy>
        <ToastHost />
      </QueryProvider>
    </ErrorBoundary>
  );
}

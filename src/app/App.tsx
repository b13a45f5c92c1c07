import { Fraunces_400Regular_Italic } from '@expo-google-fonts/fraunces/400Regular_Italic';
import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import type { Services } from '../services/services';
import { ServicesContext, useServices } from '../services/useServices';
import { Screen } from '../ui/Screen';
import { ErrorBoundary } from './ErrorBoundary';
import { LoadedApp } from './LoadedApp';
import { RecoveryScreen } from './RecoveryScreen';
import { useJournalLoader } from './useJournalLoader';

function AppLoader(): ReactElement {
  const { state, retryLoad } = useJournalLoader();
  // After a font error, the app continues in the system font.
  const [areFontsLoaded, fontError] = useFonts({
    Fraunces_400Regular_Italic,
    Fraunces_600SemiBold,
  });
  // The lock setting is part of the journal, so the first frame is already locked.
  const isReady = state.kind !== 'loading' && (areFontsLoaded || fontError !== null);

  const { splashScreen } = useServices();
  useEffect(() => {
    if (isReady) splashScreen.hideSplash();
  }, [isReady, splashScreen]);

  if (!isReady) return <Screen />;
  if (state.kind === 'failed') return <RecoveryScreen {...state.error} onRetry={retryLoad} />;
  return <LoadedApp journal={state.journal} />;
}

export function App({ services }: { services: Services }): ReactElement {
  return (
    <ServicesContext value={services}>
      <services.SafeAreaProvider>
        <KeyboardProvider preload={false}>
          <StatusBar style="auto" />
          <ErrorBoundary>
            <AppLoader />
          </ErrorBoundary>
        </KeyboardProvider>
      </services.SafeAreaProvider>
    </ServicesContext>
  );
}

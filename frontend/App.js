import './locales/i18n';

import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { FONT_ASSETS } from './assets/fonts';
import { CrashBoundary } from './context/CrashBoundary';
import { ServicesProvider } from './context/ServicesContext';
import { SessionProvider } from './context/SessionContext';
import RootNavigator from './navigation/RootNavigator';
import RecoveryScreen from './screens/shared/RecoveryScreen';

/** Keeps the splash screen up until the fonts load. If they fail, the system font is better than no permit. */
function FontGate({ isOpen, children }) {
  useEffect(() => {
    if (isOpen) hideSplashScreen();
  }, [isOpen]);

  return isOpen ? children : null;
}

/** @param {{ services: object }} props What the entry point provides; index.js lists the services. */
export default function App({ services }) {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const areFontsSettled = areFontsLoaded || fontError !== null;

  const renderRecoveryScreen = (restart) => (
    <FontGate isOpen={areFontsSettled}>
      <RecoveryScreen onRestart={restart} />
    </FontGate>
  );

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ServicesProvider services={services}>
            <CrashBoundary onError={services.crashReporter.recordError} renderFallback={renderRecoveryScreen}>
              <SessionProvider>
                <FontGate isOpen={areFontsSettled}>
                  <RootNavigator />
                </FontGate>
              </SessionProvider>
            </CrashBoundary>
          </ServicesProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});

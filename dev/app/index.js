import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { createURL } from 'expo-linking';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { Platform } from 'react-native';

import App from '../../frontend/App';
import { browser } from '../../frontend/services/device/browser';
import { crypto } from '../../frontend/services/device/crypto';
import { createSocketPushService } from '../../frontend/services/push/socketPushService';
import { AlertBanner, bannerAlerts } from './standIns/bannerAlerts';

// Some device modules throw when a browser imports them, so only one of these files is loaded.
const { platformServices } = Platform.OS === 'web' ? require('./browserServices') : require('./expoGoServices');

const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL ?? 'http://127.0.0.1:8000';

// Neither Expo Go nor a browser has Notifee or Firebase.
const services = {
  ...platformServices,
  serverUrl,
  redirectUris: { auth: createURL('auth'), payment: createURL('payment') },
  browser,
  crypto,
  localAlerts: bannerAlerts,
  pushService: createSocketPushService({
    serverUrl,
    secureStorage: platformServices.secureStorage,
    crypto,
    localAlerts: bannerAlerts,
  }),
  crashReporter: { recordError: (error) => console.error(error), setUserId: () => {} },
};

function DevApp() {
  return (
    <>
      <App services={services} />
      <AlertBanner />
    </>
  );
}

// In a browser, sign-in and payment return to a popup. It hands its address to the opener and starts no second app.
const isAuthPopup = Platform.OS === 'web' && window.opener && maybeCompleteAuthSession().type === 'success';
if (!isAuthPopup) registerRootComponent(DevApp);

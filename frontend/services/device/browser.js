import { openAuthSessionAsync } from 'expo-web-browser';
import { Linking } from 'react-native';

export const browser = {
  // An ephemeral session shares no cookies with Safari, so iOS does not ask for consent first.
  openAuthSession: (url, redirectUri) => openAuthSessionAsync(url, redirectUri, { preferEphemeralSession: true }),
  getInitialLink: () => Linking.getInitialURL(),
  onLink(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
};

import { useSyncExternalStore } from 'react';
import { Platform, Pressable, StyleSheet, Text, View } from 'react-native';

import { createMailbox } from '../../../frontend/services/mailbox';
import { createStore } from '../../../frontend/services/store';

const BANNER_DURATION_MS = 6000;

const visibleAlert = createStore(null);
const pressedAlerts = createMailbox();
let hideTimer;

function hideBanner() {
  clearTimeout(hideTimer);
  visibleAlert.setState(null);
}

/** Stands in for Notifee: an alert is a banner over the app, as the system's own would be. */
export const bannerAlerts = {
  async showAlert(notification) {
    clearTimeout(hideTimer);
    hideTimer = setTimeout(hideBanner, BANNER_DURATION_MS);
    visibleAlert.setState(notification);
  },
  cancelAll: async () => hideBanner(),
  onPress: pressedAlerts.subscribe,
  // In a browser, localStorage.alertPermission = 'denied' or 'undetermined' shows that state.
  getPermissionStatus: async () => globalThis.localStorage?.getItem('alertPermission') ?? 'granted',
  requestPermission: async () =>
    globalThis.localStorage?.getItem('alertPermission') === 'denied' ? 'denied' : 'granted',
  openSettings: async () => {},
};

export function AlertBanner() {
  const notification = useSyncExternalStore(visibleAlert.subscribe, visibleAlert.getState);
  if (!notification) return null;

  function openAlert() {
    hideBanner();
    pressedAlerts.post(notification);
  }

  return (
    <View role="alert" style={styles.banner}>
      <Pressable role="button" style={styles.content} onPress={openAlert}>
        <Text style={styles.title}>{notification.title}</Text>
        <Text style={styles.text}>{notification.body}</Text>
      </Pressable>
      <Pressable role="button" aria-label="Dismiss alert" style={styles.closeButton} onPress={hideBanner}>
        <Text style={styles.title}>×</Text>
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    top: Platform.OS === 'web' ? 8 : 56,
    left: 8,
    right: 8,
    flexDirection: 'row',
    borderRadius: 16,
    backgroundColor: '#27272A',
    boxShadow: '0 6px 20px rgba(0, 0, 0, 0.3)',
  },
  content: { flex: 1, gap: 2, padding: 14 },
  closeButton: { width: 48, alignItems: 'center', justifyContent: 'center' },
  title: { color: '#FFFFFF', fontSize: 15, fontWeight: '600' },
  text: { color: '#E4E4E7', fontSize: 14 },
});

import notifee, { AndroidImportance, AuthorizationStatus, EventType } from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Linking, Platform } from 'react-native';

import i18n from '../../locales/i18n';
import { createMailbox } from '../mailbox';

const PERMISSION_REQUESTED_KEY = 'tsela.hasRequestedAlertPermission';
const SMALL_ICON_NAME = 'notification_icon';

const pressedAlerts = createMailbox();
let lastPressedId = null;

function handlePress(alert) {
  // Android reports the tap that starts the app both as an event and as the initial notification.
  if (!alert?.data?.targetId || alert.id === lastPressedId) return;
  lastPressedId = alert.id;
  pressedAlerts.post({ id: alert.id, ...alert.data });
}

async function handleEvent({ type, detail }) {
  if (type === EventType.PRESS) handlePress(detail.notification);
}

/** Must run at module scope in the entry point: Notifee delivers events when no component is mounted. */
export function registerAlertHandlers() {
  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
}

async function getPermissionStatus() {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  if (authorizationStatus >= AuthorizationStatus.AUTHORIZED) return 'granted';
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'undetermined';
  // Android reports "denied" before the first request too.
  const isFinal = Platform.OS === 'ios' || (await AsyncStorage.getItem(PERMISSION_REQUESTED_KEY)) !== null;
  return isFinal ? 'denied' : 'undetermined';
}

export const localAlerts = {
  async showAlert({ id, title, body, category, eventType, targetType, targetId }) {
    const channelId = await notifee.createChannel({
      id: category,
      name: i18n.t(`alertChannels.${category}`),
      importance: AndroidImportance.HIGH,
    });
    await notifee.displayNotification({
      id,
      title,
      body,
      data: { category, eventType, targetType, targetId },
      android: { channelId, smallIcon: SMALL_ICON_NAME, pressAction: { id: 'default' } },
      ios: { threadId: category, sound: 'default' },
    });
  },
  cancelAll: () => notifee.cancelAllNotifications(),
  onPress(listener) {
    if (Platform.OS === 'android') notifee.getInitialNotification().then((event) => handlePress(event?.notification));
    return pressedAlerts.subscribe(listener);
  },
  getPermissionStatus,
  async requestPermission() {
    await notifee.requestPermission();
    await AsyncStorage.setItem(PERMISSION_REQUESTED_KEY, 'true');
    return getPermissionStatus();
  },
  openSettings: () => (Platform.OS === 'android' ? notifee.openNotificationSettings() : Linking.openSettings()),
};

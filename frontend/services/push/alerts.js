import { fetchNotificationPage } from '../api/notifications';
import { markPermitRevoked } from '../queries/permitQueries';

const SEEN_IDS_NAME = 'seenNotificationIds';
const BASELINE_NAME = 'hasNotificationBaseline';
const MAX_SEEN_ID_COUNT = 500;
// Android drops an app's alerts beyond about 50; the inbox has the rest.
const MAX_ALERTS_PER_BATCH = 10;

/**
 * Returns the notifications that this phone has not seen, and records them. The socket and the background task
 * deliver the same notifications, and the check is synchronous, so one notification never shows two alerts.
 */
async function takeUnseenNotifications(localState, notifications) {
  const seenIds = localState.getValue(SEEN_IDS_NAME) ?? [];
  const unseenNotifications = notifications.filter(({ id }) => !seenIds.includes(id));
  if (unseenNotifications.length > 0) {
    const ids = [...unseenNotifications.map(({ id }) => id), ...seenIds];
    await localState.setValue(SEEN_IDS_NAME, ids.slice(0, MAX_SEEN_ID_COUNT));
  }
  return unseenNotifications;
}

/** Applies and announces `notifications`, given newest first. */
export async function receiveNotifications({ localState, queryClient, services }, notifications) {
  notifications
    .filter(({ eventType, targetType }) => eventType === 'revoked' && targetType === 'permit')
    .forEach(({ targetId }) => markPermitRevoked(queryClient, targetId));

  const unseenNotifications = await takeUnseenNotifications(localState, notifications);
  const alerts = unseenNotifications.filter(({ shouldAlert }) => shouldAlert).slice(0, MAX_ALERTS_PER_BATCH);
  for (const notification of alerts.reverse()) {
    await services.localAlerts.showAlert(notification).catch(services.crashReporter.recordError);
  }
}

/** Announces what arrived while there was no socket. What was unread before sign-in stays in the inbox, silently. */
export async function catchUpOnNotifications(runtime) {
  const { httpClient, localState } = runtime;
  const { results } = await fetchNotificationPage(httpClient, { unread: true });

  if (localState.getValue(BASELINE_NAME)) await receiveNotifications(runtime, results);
  else await Promise.all([takeUnseenNotifications(localState, results), localState.setValue(BASELINE_NAME, true)]);
}

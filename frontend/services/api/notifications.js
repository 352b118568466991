/** @typedef {import('./schema').components['schemas']['Notification']} Notification */
/** @typedef {import('./schema').components['schemas']['NotificationPref']} NotificationPref */

/** @returns {Promise<{ results: Notification[], next: string | null }>} */
export async function fetchNotificationPage(httpClient, params, signal) {
  const response = await httpClient.get('/notifications', { params, signal });
  return response.data;
}

/** @returns {Promise<number>} */
export async function fetchUnreadCount(httpClient, signal) {
  const response = await httpClient.get('/notifications/unread-count', { signal });
  return response.data.unreadCount;
}

/** @returns {Promise<number>} */
export async function markNotificationsRead(httpClient, notificationIds) {
  const response = await httpClient.post('/notifications/read', { notificationIds });
  return response.data.unreadCount;
}

/** @returns {Promise<NotificationPref>} */
export async function fetchPrefs(httpClient, signal) {
  const response = await httpClient.get('/prefs', { signal });
  return response.data;
}

/** @returns {Promise<NotificationPref>} */
export async function savePrefs(httpClient, prefs) {
  const response = await httpClient.put('/prefs', prefs);
  return response.data;
}

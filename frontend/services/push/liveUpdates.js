import { savePushToken } from '../api/account';
import { refetchApplication } from '../queries/applicationQueries';
import { refetchQuery, restartQueries } from '../queries/cacheUpdates';
import { getPermitOptions } from '../queries/permitQueries';
import { queryKeys } from '../queries/queryKeys';
import { refreshVehicle } from '../queries/vehicleQueries';
import { catchUpOnNotifications, receiveNotifications } from './alerts';

const LIST_REFRESH_DELAY_MS = 300;
const LIVE_QUERY_KEYS = [
  queryKeys.permits,
  queryKeys.applications,
  queryKeys.queue,
  queryKeys.allMessages,
  queryKeys.notifications,
];

/** Applies the push service's events to the cache for one session, and returns the function that stops it. */
export function startLiveUpdates(runtime) {
  const { queryClient, session, httpClient, connectivity, externalTargets } = runtime;
  const { pushService } = runtime.services;
  const refreshTimers = new Map();
  let isTokenRegistered = false;

  /** Refreshes a list once for a burst of events, such as a fleet's reminders or a busy queue. */
  function scheduleListRefresh(queryKey) {
    if (refreshTimers.has(queryKey)) return;
    const timer = setTimeout(async () => {
      if (queryClient.isFetching({ queryKey })) {
        await queryClient.refetchQueries({ queryKey, fetchStatus: 'fetching' }, { cancelRefetch: false });
      }
      refreshTimers.delete(queryKey);
      queryClient.invalidateQueries({ queryKey });
    }, LIST_REFRESH_DELAY_MS);
    refreshTimers.set(queryKey, timer);
  }

  async function handleApplicationChange(applicationId) {
    if (!session.isOperator()) {
      scheduleListRefresh(queryKeys.queue);
      await restartQueries(queryClient, queryKeys.application(applicationId));
    } else if (!(await refetchApplication(runtime, applicationId))) {
      queryClient.invalidateQueries({ queryKey: queryKeys.currentApplications, refetchType: 'none' });
    }
  }

  async function handlePermitChange(permitId) {
    const permit = await refetchQuery(queryClient, getPermitOptions(runtime, permitId));
    if (!permit) {
      queryClient.invalidateQueries({ queryKey: queryKeys.currentPermits, refetchType: 'none' });
      return;
    }
    refreshVehicle(runtime, permit.vehicleId);
    // The approved application embeds its permit.
    const applicationKey = queryKeys.application(permit.applicationId);
    if (queryClient.getQueryData(applicationKey)?.permit) queryClient.invalidateQueries({ queryKey: applicationKey });
  }

  /** A failure here is repeated at the next connection. */
  async function synchronizeSession() {
    await Promise.allSettled([
      catchUpOnNotifications(runtime),
      isTokenRegistered ||
        pushService.registerToken(async (pushToken) => {
          await savePushToken(httpClient, pushToken);
          isTokenRegistered = true;
        }),
    ]);
  }

  const initialSynchronization = synchronizeSession();

  const eventHandlers = {
    async ready() {
      if (connectivity.isOffline()) connectivity.checkConnection();
      LIVE_QUERY_KEYS.forEach((queryKey) => queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false }));
      const token = session.getToken();
      await initialSynchronization;
      if (session.getToken() === token) await synchronizeSession();
    },
    disconnected: () => connectivity.checkConnection(),
    unauthorized: () => session.expireSession(),
    'notification.created': ({ notification }) => {
      scheduleListRefresh(queryKeys.notifications);
      receiveNotifications(runtime, [notification]);
    },
    'application.changed': ({ applicationId }) => handleApplicationChange(applicationId),
    'permit.changed': ({ permitId }) => handlePermitChange(permitId),
    'message.created': ({ applicationId }) => {
      restartQueries(queryClient, queryKeys.messages(applicationId));
      handleApplicationChange(applicationId);
    },
  };

  const stopFunctions = [
    // A newer server may send event types that this version does not know.
    pushService.onMessage((event) => eventHandlers[event.type]?.(event)),
    pushService.onOpen((notification) =>
      externalTargets.post({ type: notification.targetType, id: notification.targetId, notification }),
    ),
    pushService.connect(session.getToken()),
    connectivity.subscribe(() => {
      if (!connectivity.isOffline()) pushService.checkConnection();
    }),
  ];

  return () => {
    stopFunctions.forEach((stop) => stop());
    refreshTimers.forEach((timer) => clearTimeout(timer));
  };
}

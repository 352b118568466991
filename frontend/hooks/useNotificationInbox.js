import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { useAppRuntime } from '../context/ServicesContext';
import { fetchNotificationPage, fetchUnreadCount, markNotificationsRead } from '../services/api/notifications';
import { getPagedOptions, mapPagedRecords, patchQueryData, replaceQueryData } from '../services/queries/cacheUpdates';
import { queryKeys } from '../services/queries/queryKeys';
import { useOnlineMutation } from './useWriteMutation';

export function useNotificationsQuery() {
  const { httpClient } = useAppRuntime();
  return useInfiniteQuery(
    getPagedOptions(queryKeys.notificationList, (cursor, signal) =>
      fetchNotificationPage(httpClient, { cursor }, signal),
    ),
  );
}

export function useUnreadCountQuery() {
  const { httpClient } = useAppRuntime();
  return useQuery({ queryKey: queryKeys.unreadCount, queryFn: ({ signal }) => fetchUnreadCount(httpClient, signal) });
}

/** Takes the notifications' ids, or undefined for all. The request is idempotent, so calls may overlap. */
export function useMarkNotificationsReadMutation() {
  const { httpClient, queryClient } = useAppRuntime();
  return useOnlineMutation({
    mutationFn: (notificationIds) => markNotificationsRead(httpClient, notificationIds),
    async onSuccess(unreadCount, notificationIds) {
      const readAt = new Date().toISOString();
      const markRead = (notification) =>
        notification.readAt || (notificationIds && !notificationIds.includes(notification.id))
          ? notification
          : { ...notification, readAt };

      patchQueryData(queryClient, queryKeys.notificationList, (pagedData) => mapPagedRecords(pagedData, markRead));
      await replaceQueryData(queryClient, queryKeys.unreadCount, unreadCount);
    },
  });
}

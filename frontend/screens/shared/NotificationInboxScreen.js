import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import IconButton from '../../components/IconButton';
import AlertPermissionBanner from '../../components/notifications/AlertPermissionBanner';
import NotificationRow from '../../components/notifications/NotificationRow';
import QueryFallback from '../../components/QueryFallback';
import { RowGroupItem } from '../../components/RowGroup';
import Screen from '../../components/Screen';
import ScreenList from '../../components/ScreenList';
import SectionLabel from '../../components/SectionLabel';
import StateView from '../../components/StateView';
import { useSession } from '../../context/SessionContext';
import { useAgencyDate } from '../../hooks/useAgencyDate';
import { useConnectivity } from '../../hooks/useConnectivity';
import { useFeedback } from '../../hooks/useFeedback';
import {
  useMarkNotificationsReadMutation,
  useNotificationsQuery,
  useUnreadCountQuery,
} from '../../hooks/useNotificationInbox';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { spacing } from '../../theme';
import { formatRelativeDate } from '../../utils/dateFormatting';
import { getAgencyDate } from '../../utils/dates';
import { getTargetRoute } from '../../utils/targets';

export default function NotificationInboxScreen({ navigation }) {
  const { t } = useTranslation();
  const today = useAgencyDate();
  const role = useSession().user?.role;
  const { isOffline } = useConnectivity();
  const { showError } = useFeedback();
  const notificationsQuery = useNotificationsQuery();
  const unreadCountQuery = useUnreadCountQuery();
  const markReadMutation = useMarkNotificationsReadMutation();
  const refreshProps = usePullToRefresh(notificationsQuery, unreadCountQuery);
  const notifications = notificationsQuery.data ?? [];
  const dates = notifications.map((notification) => getAgencyDate(notification.createdAt));

  const markAllAction = unreadCountQuery.data > 0 && {
    title: t('inbox.markAllRead'),
    isDisabled: isOffline,
    onPress: () => markReadMutation.mutate(undefined, { onError: showError }),
  };

  function openNotification(notification) {
    if (!notification.readAt) markReadMutation.mutate([notification.id]);
    navigation.navigate(
      ...getTargetRoute({ type: notification.targetType, id: notification.targetId, notification }, role),
    );
  }

  function renderNotification(notification, index) {
    const isFirstOfDay = dates[index] !== dates[index - 1];
    return (
      <>
        {isFirstOfDay && (
          <View style={styles.dayLabel}>
            <SectionLabel title={formatRelativeDate(dates[index], today, t)} action={index === 0 && markAllAction} />
          </View>
        )}
        <RowGroupItem isFirst={isFirstOfDay} isLast={dates[index] !== dates[index + 1]}>
          <NotificationRow notification={notification} onPress={() => openNotification(notification)} />
        </RowGroupItem>
      </>
    );
  }

  const emptyState = notificationsQuery.data ? (
    <StateView icon="notifications-outline" title={t('inbox.emptyTitle')} message={t(`inbox.emptyMessages.${role}`)} />
  ) : (
    <QueryFallback query={notificationsQuery} />
  );

  return (
    <Screen
      isTab
      hasList
      title={t('inbox.title')}
      updatedAt={notificationsQuery.dataUpdatedAt}
      action={
        <IconButton
          icon="options-outline"
          label={t('settings.title')}
          onPress={() => navigation.navigate('NotificationSettings')}
        />
      }
    >
      <ScreenList
        data={notifications}
        renderItem={({ item, index }) => renderNotification(item, index)}
        header={<AlertPermissionBanner />}
        emptyState={emptyState}
        pagedQuery={notificationsQuery}
        {...refreshProps}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  dayLabel: { paddingTop: spacing.small, paddingBottom: 14 },
});

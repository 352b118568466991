import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '../../theme';
import { formatTime } from '../../utils/dateFormatting';
import { joinDetails } from '../../utils/formatting';
import IconTile from '../IconTile';
import ListRow from '../ListRow';

const APPEARANCES = {
  payment_received: { icon: 'card-outline', tone: 'neutral' },
  payment_failed: { icon: 'card-outline', tone: 'error' },
  info_requested: { icon: 'alert-circle-outline', tone: 'warning' },
  resubmitted: { icon: 'arrow-redo-outline', tone: 'info' },
  approved: { icon: 'checkmark-circle-outline', tone: 'success' },
  rejected: { icon: 'close-circle-outline', tone: 'error' },
  cancelled: { icon: 'remove-circle-outline', tone: 'neutral' },
  revoked: { icon: 'ban-outline', tone: 'error' },
  expiring: { icon: 'time-outline', tone: 'warning' },
  expired: { icon: 'time-outline', tone: 'error' },
  message: { icon: 'chatbubble-outline', tone: 'info' },
};

export default function NotificationRow({ notification, onPress }) {
  const { t } = useTranslation();
  const subtitle = joinDetails(notification.body, formatTime(notification.createdAt));
  const isUnread = !notification.readAt;

  return (
    <ListRow
      aria-label={joinDetails(isUnread && t('inbox.unread'), notification.title, subtitle)}
      leading={<IconTile icon="notifications-outline" {...APPEARANCES[notification.eventType]} />}
      title={notification.title}
      subtitle={subtitle}
      trailing={isUnread && <View style={styles.unreadDot} />}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  unreadDot: { width: 9, height: 9, borderRadius: radii.pill, backgroundColor: colors.text },
});

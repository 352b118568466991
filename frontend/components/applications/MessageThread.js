import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSession } from '../../context/SessionContext';
import { useAgencyDate } from '../../hooks/useAgencyDate';
import { useConnectivity } from '../../hooks/useConnectivity';
import { useMarkMessagesReadMutation, useMessagesQuery } from '../../hooks/useMessages';
import { colors, radii, spacing } from '../../theme';
import { formatTimestamp } from '../../utils/dateFormatting';
import { joinDetails } from '../../utils/formatting';
import AppText from '../AppText';
import ErrorNotice from '../ErrorNotice';
import SectionLabel from '../SectionLabel';
import Spinner from '../Spinner';
import TextButton from '../TextButton';
import MessageComposer from './MessageComposer';

function MessageBubble({ message, isOwn }) {
  const { t } = useTranslation();
  const today = useAgencyDate();

  return (
    <View style={[styles.message, isOwn && styles.ownMessage]}>
      <View style={[styles.bubble, isOwn ? styles.ownBubble : styles.otherBubble]}>
        <AppText selectable color={isOwn ? colors.onInverse : colors.text}>
          {message.body}
        </AppText>
      </View>
      <AppText variant="caption" color={colors.textMuted}>
        {joinDetails(t(`messages.senders.${message.senderRole}`), formatTimestamp(message.sentAt, today, t))}
      </AppText>
    </View>
  );
}

function MessageHistory({ query, role }) {
  const { t } = useTranslation();
  const { isOffline } = useConnectivity();

  if (!query.data) {
    if (isOffline) return <AppText color={colors.textMuted}>{t('messages.offline')}</AppText>;
    if (query.isError) return <ErrorNotice error={query.error} onRetry={() => query.refetch()} />;
    return <Spinner />;
  }
  return (
    <>
      {query.hasNextPage && (
        <TextButton
          title={t('messages.showEarlier')}
          isDisabled={query.isFetching}
          onPress={() => query.fetchNextPage()}
        />
      )}
      {[...query.data].reverse().map((message) => (
        <MessageBubble key={message.id} message={message} isOwn={message.senderRole === role} />
      ))}
    </>
  );
}

export default function MessageThread({ application, inputRef }) {
  const { t } = useTranslation();
  const role = useSession().user?.role;
  const isFocused = useIsFocused();
  const messagesQuery = useMessagesQuery(application.id);
  const markReadMutation = useMarkMessagesReadMutation();
  const isShowingUnread = isFocused && application.hasUnreadMessages && messagesQuery.isSuccess;

  const markMessagesRead = useEffectEvent(() => markReadMutation.mutate(application.id));
  useEffect(() => {
    if (isShowingUnread) markMessagesRead();
  }, [isShowingUnread]);

  return (
    <>
      <SectionLabel title={t('messages.title')} />
      <MessageHistory query={messagesQuery} role={role} />
      <MessageComposer
        applicationId={application.id}
        placeholder={t(`messages.placeholders.${role}`)}
        inputRef={inputRef}
      />
    </>
  );
}

const styles = StyleSheet.create({
  message: { maxWidth: '86%', alignSelf: 'flex-start', alignItems: 'flex-start', gap: 2 },
  ownMessage: { alignSelf: 'flex-end', alignItems: 'flex-end' },
  bubble: { maxWidth: '100%', paddingHorizontal: 14, paddingVertical: 10, borderRadius: radii.card },
  ownBubble: { borderBottomRightRadius: spacing.tight, backgroundColor: colors.inverse },
  otherBubble: {
    borderBottomLeftRadius: spacing.tight,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
});

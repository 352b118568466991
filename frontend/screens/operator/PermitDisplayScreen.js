import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import Notice from '../../components/Notice';
import LanguageButton from '../../components/permits/LanguageButton';
import PermitActions from '../../components/permits/PermitActions';
import PermitTicket from '../../components/permits/PermitTicket';
import RenewButton from '../../components/permits/RenewButton';
import QueryFallback from '../../components/QueryFallback';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import { useSession } from '../../context/SessionContext';
import { useAgencyDate } from '../../hooks/useAgencyDate';
import { useConnectivity } from '../../hooks/useConnectivity';
import { usePermitQuery } from '../../hooks/usePermits';
import { usePermitScreenMode } from '../../hooks/usePermitScreenMode';
import { colors, spacing } from '../../theme';
import { formatTimestamp } from '../../utils/dateFormatting';
import { getAgencyDate, getLaterDate } from '../../utils/dates';
import { getPermitValidity, isPermitRenewable } from '../../utils/permits';

// Mounted only while the permit is the visible screen.
function PermitScreenMode() {
  usePermitScreenMode();
  return <StatusBar style="light" />;
}

function LastUpdatedLine({ updatedAt, today, t }) {
  const { isOffline } = useConnectivity();
  return (
    <View style={styles.lastUpdated}>
      <Icon name={isOffline ? 'cloud-offline-outline' : 'sync-outline'} size={18} color={colors.onInverseMuted} />
      <AppText variant="caption" color={colors.onInverseMuted} style={styles.lastUpdatedText}>
        {t(isOffline ? 'permit.lastUpdatedOffline' : 'common.lastUpdated', {
          time: formatTimestamp(updatedAt, today, t),
        })}
      </AppText>
    </View>
  );
}

export default function PermitDisplayScreen({ navigation, route }) {
  const { t, i18n } = useTranslation();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const today = useAgencyDate();
  const { isSignedIn } = useSession();
  const [language, setLanguage] = useState('en');
  // The validity and the QR code paint first. The refetch, and all that is below the code, follow in a later frame.
  const hasPainted = useDeferredValue(true, false);
  const permitQuery = usePermitQuery(route.params.permitId, { canFetch: hasPainted });
  const translateForOfficial = i18n.getFixedT(language);
  const permit = permitQuery.data;

  // A 401 removes the screens under this one, and leaves the permit open. The first route name is the start screen.
  function closePermit() {
    if (navigation.canGoBack()) navigation.goBack();
    else navigation.replace(navigation.getState().routeNames[0]);
  }

  if (!permit) {
    return (
      <Screen title={t('permit.title')} onClose={closePermit}>
        <QueryFallback query={permitQuery} />
      </Screen>
    );
  }

  // A flat battery can reset the clock by years, and without signal it stays wrong. Today is never before the last fetch.
  const validity = getPermitValidity(permit, getLaterDate(today, getAgencyDate(permitQuery.dataUpdatedAt)));
  const hasActions = isSignedIn && hasPainted;
  const renewButton = hasActions && isPermitRenewable(permit, today) && <RenewButton permit={permit} />;
  const { isFromReminder } = route.params;

  return (
    <View style={[styles.page, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      {isFocused && <PermitScreenMode />}
      <ScreenHeader
        isDark
        title={translateForOfficial('permit.title')}
        action={<LanguageButton language={language} onChange={setLanguage} />}
        onClose={closePermit}
      />
      <ScrollView contentContainerStyle={styles.content}>
        <PermitTicket permit={permit} validity={validity} hasDetails={hasPainted} t={translateForOfficial} />
        {hasPainted && <LastUpdatedLine updatedAt={permitQuery.dataUpdatedAt} today={today} t={translateForOfficial} />}
        {hasPainted && Boolean(permit.revocationReason) && (
          <Notice
            tone="error"
            icon="ban-outline"
            title={t('application.permitRevoked')}
            message={permit.revocationReason}
          />
        )}
        {!isFromReminder && renewButton}
        {hasActions && <PermitActions permit={permit} today={today} />}
      </ScrollView>
      {isFromReminder && renewButton ? <View style={styles.footer}>{renewButton}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.inverse },
  content: { gap: spacing.medium, paddingHorizontal: spacing.card, paddingBottom: spacing.card },
  lastUpdated: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  lastUpdatedText: { flexShrink: 1 },
  footer: { paddingHorizontal: spacing.card, paddingVertical: spacing.medium },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import Chip from '../../components/Chip';
import ErrorNotice from '../../components/ErrorNotice';
import FallbackScreen from '../../components/FallbackScreen';
import ChoiceChip from '../../components/form/ChoiceChip';
import SwitchListRow from '../../components/form/SwitchListRow';
import ListRow from '../../components/ListRow';
import AlertPermissionBanner from '../../components/notifications/AlertPermissionBanner';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import SectionLabel from '../../components/SectionLabel';
import { useSession } from '../../context/SessionContext';
import { useConnectivity } from '../../hooks/useConnectivity';
import { usePrefsQuery, useSavePrefsMutation } from '../../hooks/usePrefs';
import { colors } from '../../theme';

const LEAD_DAY_OPTIONS = [60, 30, 14, 7, 1];
const CATEGORIES_BY_ROLE = { operator: ['required', 'messages', 'expiry'], reviewer: ['messages'] };

function describeLeadDays(leadDays, t) {
  const sortedDays = LEAD_DAY_OPTIONS.filter((dayCount) => leadDays.includes(dayCount));
  const lastDayCount = sortedDays.pop() ?? 0;
  if (sortedDays.length === 0) return t('settings.reminder', { count: lastDayCount });
  return t('settings.reminders', { earlierDays: sortedDays.join(', '), lastDayCount });
}

function LeadDaysSection({ prefs: { leadDays, expiry }, isDisabled, onChange }) {
  const { t } = useTranslation();

  function toggleLeadDay(dayCount) {
    onChange(
      leadDays.includes(dayCount) ? leadDays.filter((otherCount) => otherCount !== dayCount) : [...leadDays, dayCount],
    );
  }

  return (
    <>
      <SectionLabel title={t('settings.leadDays')} />
      <View style={styles.leadDays}>
        {LEAD_DAY_OPTIONS.map((dayCount) => (
          <ChoiceChip
            key={dayCount}
            role="checkbox"
            title={String(dayCount)}
            label={t('settings.leadDay', { count: dayCount })}
            isSelected={leadDays.includes(dayCount)}
            isDisabled={isDisabled}
            onPress={() => toggleLeadDay(dayCount)}
          />
        ))}
      </View>
      <AppText variant="caption" color={colors.textMuted}>
        {expiry ? describeLeadDays(leadDays, t) : t('settings.remindersSilenced')}
      </AppText>
    </>
  );
}

export default function NotificationSettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const role = useSession().user?.role;
  const { isOffline } = useConnectivity();
  const prefsQuery = usePrefsQuery();
  const saveMutation = useSavePrefsMutation();
  if (!prefsQuery.data) return <FallbackScreen title={t('settings.title')} query={prefsQuery} />;

  const prefs = saveMutation.isPending ? saveMutation.variables : prefsQuery.data;

  function savePrefs(changes) {
    saveMutation.mutate({ ...prefs, ...changes });
  }

  return (
    <Screen title={t('settings.title')} onBack={() => navigation.goBack()}>
      <AlertPermissionBanner />
      <ErrorNotice error={saveMutation.error} onRetry={() => saveMutation.mutate(saveMutation.variables)} />
      <SectionLabel title={t('settings.categories')} />
      <RowGroup>
        <ListRow
          title={t('alertChannels.status')}
          subtitle={t(`settings.hints.${role}.status`)}
          titleBadge={<Chip icon="lock-closed" title={t('settings.alwaysOn')} />}
        />
        {CATEGORIES_BY_ROLE[role].map((category) => (
          <SwitchListRow
            key={category}
            title={t(`alertChannels.${category}`)}
            subtitle={t(`settings.hints.${role}.${category}`)}
            isOn={prefs[category]}
            isDisabled={isOffline}
            onChange={(isOn) => savePrefs({ [category]: isOn })}
          />
        ))}
      </RowGroup>
      {role === 'operator' && (
        <LeadDaysSection prefs={prefs} isDisabled={isOffline} onChange={(leadDays) => savePrefs({ leadDays })} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  leadDays: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});

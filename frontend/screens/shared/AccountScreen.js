import { openBrowserAsync } from 'expo-web-browser';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import AgencyContactSheet from '../../components/account/AgencyContactSheet';
import DeletionRequestSheet from '../../components/account/DeletionRequestSheet';
import ProfileSummary from '../../components/account/ProfileSummary';
import SignOutSheet from '../../components/account/SignOutSheet';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import IconTile from '../../components/IconTile';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import { useServices } from '../../context/ServicesContext';
import { useSession } from '../../context/SessionContext';
import { useFeedback } from '../../hooks/useFeedback';
import { colors } from '../../theme';
import { formatDate } from '../../utils/dateFormatting';
import { addDaysToDate, getAgencyDate } from '../../utils/dates';

const DELETION_PERIOD_DAYS = 30;

function DeletionReceipt({ requestedAt }) {
  const { t } = useTranslation();
  const dueDate = formatDate(addDaysToDate(getAgencyDate(requestedAt), DELETION_PERIOD_DAYS), t);
  return (
    <ListRow
      role="alert"
      leading={<Icon name="checkmark-circle" color={colors.success} />}
      title={t('deletion.received')}
      subtitle={t('deletion.receivedMessage', { dueDate })}
    />
  );
}

export default function AccountScreen({ navigation }) {
  const { t } = useTranslation();
  const { serverUrl } = useServices();
  const { showError } = useFeedback();
  const { profile, email } = useSession().user;
  const [openSheet, setOpenSheet] = useState(null);

  function closeSheet() {
    setOpenSheet(null);
  }

  function openPrivacyNotice() {
    openBrowserAsync(`${serverUrl}/privacy`).catch(() => showError({ code: 'no_app' }));
  }

  return (
    <Screen isTab title={t('account.title')}>
      {profile ? (
        <ProfileSummary profile={profile} email={email} />
      ) : (
        <Card>
          <ListRow
            leading={<IconTile icon="shield-checkmark-outline" tone="inverse" />}
            title={t('account.reviewer')}
            subtitle={email}
          />
        </Card>
      )}
      <RowGroup>
        <ListRow
          hasChevron
          leading={<Icon name="notifications-outline" />}
          title={t('settings.title')}
          onPress={() => navigation.navigate('NotificationSettings')}
        />
        <ListRow
          hasChevron
          leading={<Icon name="mail-outline" />}
          title={t('account.contact')}
          onPress={() => setOpenSheet('contact')}
        />
        <ListRow
          hasChevron
          role="link"
          leading={<Icon name="shield-checkmark-outline" />}
          title={t('account.privacy')}
          onPress={openPrivacyNotice}
        />
      </RowGroup>
      <RowGroup>
        <ListRow
          leading={<Icon name="log-out-outline" />}
          title={t('account.signOut')}
          onPress={() => setOpenSheet('signOut')}
        />
        {profile && !profile.deletionRequestedAt && (
          <ListRow
            leading={<Icon name="trash-outline" color={colors.danger} />}
            title={t('deletion.open')}
            titleColor={colors.danger}
            onPress={() => setOpenSheet('deletion')}
          />
        )}
        {profile?.deletionRequestedAt && <DeletionReceipt requestedAt={profile.deletionRequestedAt} />}
      </RowGroup>
      {openSheet === 'contact' && <AgencyContactSheet onClose={closeSheet} />}
      {openSheet === 'signOut' && <SignOutSheet onClose={closeSheet} />}
      {openSheet === 'deletion' && <DeletionRequestSheet onClose={closeSheet} />}
    </Screen>
  );
}

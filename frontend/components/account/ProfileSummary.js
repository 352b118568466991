import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, MAX_CHROME_FONT_SCALE, radii } from '../../theme';
import { formatNameInitials, maskIdNumber } from '../../utils/formatting';
import { formatPhoneNumber } from '../../utils/phoneNumbers';
import AppText from '../AppText';
import Card from '../Card';
import DetailRow from '../DetailRow';
import IconButton from '../IconButton';
import ListRow from '../ListRow';
import RowGroup from '../RowGroup';

export default function ProfileSummary({ profile, email }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // A sole proprietor's registration number is their ID number.
  const isSoleProprietor = profile.regNumber.replace(/[\s-]/g, '') === profile.idNumber;

  return (
    <>
      <Card>
        <ListRow
          leading={
            <View aria-hidden style={styles.avatar}>
              <AppText variant="heading" color={colors.onInverse} allowFontScaling={false}>
                {formatNameInitials(profile.legalName)}
              </AppText>
            </View>
          }
          title={
            <AppText variant="heading" maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
              {profile.legalName}
            </AppText>
          }
          subtitle={profile.businessName}
          trailing={
            <IconButton
              icon="create-outline"
              label={t('profile.editTitle')}
              onPress={() => navigation.navigate('ProfileEdit')}
            />
          }
        />
      </Card>
      <RowGroup>
        <DetailRow label={t('account.email')} value={email} />
        <DetailRow label={t('account.idNumber')} value={maskIdNumber(profile.idNumber)} />
        <DetailRow label={t('profile.phone')} value={formatPhoneNumber(profile.phone)} />
        <DetailRow
          label={t('account.regNumber')}
          value={isSoleProprietor ? maskIdNumber(profile.idNumber) : profile.regNumber}
        />
        <DetailRow label={t('account.taxNumber')} value={profile.taxNumber ?? t('profile.notGiven')} />
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.inverse,
  },
});

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing, tones } from '../../theme';
import { getApplicationRoute } from '../../utils/applications';
import { joinDetails } from '../../utils/formatting';
import { STEP_COUNT } from '../../utils/wizard';
import AppText from '../AppText';
import Flag from '../Flag';
import ListRow from '../ListRow';
import StatusChip from './StatusChip';

export default function ApplicationRow({ application }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const typeName = application.permitType && t(`permitTypes.${application.permitType}.name`);
  const isDraft = application.status === 'draft';

  return (
    <ListRow
      leading={<Flag country={application.country} />}
      title={
        <View style={styles.titleRow}>
          <AppText variant="strong">{application.countryName ?? t('home.newApplication')}</AppText>
          <StatusChip status={application.status} />
        </View>
      }
      subtitle={joinDetails(
        application.kind === 'renewal' ? t('application.renewal') : typeName,
        application.registration,
        isDraft && t('wizard.stepTitle', { step: application.draftStep, stepCount: STEP_COUNT }),
      )}
      onPress={() => navigation.navigate(...getApplicationRoute(application))}
    >
      {application.hasUnreadMessages && (
        <AppText variant="captionStrong" color={tones.info.text}>
          {t('messages.unread')}
        </AppText>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.small,
  },
});

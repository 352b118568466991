import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { tones } from '../../theme';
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
      title={application.countryName ?? t('home.newApplication')}
      titleBadge={<StatusChip status={application.status} />}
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

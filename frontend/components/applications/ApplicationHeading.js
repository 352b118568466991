import { useTranslation } from 'react-i18next';

import { joinDetails } from '../../utils/formatting';
import AppText from '../AppText';
import Flag from '../Flag';
import ListRow from '../ListRow';
import StatusChip from './StatusChip';

export default function ApplicationHeading({ application }) {
  const { t } = useTranslation();
  const renewalLabel = application.kind === 'renewal' && t('application.renewal');

  return (
    <ListRow
      leading={<Flag country={application.country} width={42} />}
      title={<AppText variant="subtitle">{application.countryName}</AppText>}
      subtitle={joinDetails(t(`permitTypes.${application.permitType}.name`), renewalLabel, application.registration)}
      titleBadge={<StatusChip status={application.status} />}
    />
  );
}

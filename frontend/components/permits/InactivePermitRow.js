import { useTranslation } from 'react-i18next';

import { joinDetails } from '../../utils/formatting';
import { getPermitValidity } from '../../utils/permits';
import Chip from '../Chip';
import Flag from '../Flag';
import { VALIDITY_ICONS } from '../iconNames';
import ListRow from '../ListRow';

export default function InactivePermitRow({ permit, today, onPress }) {
  const { t } = useTranslation();
  const validity = getPermitValidity(permit, today);

  return (
    <ListRow
      leading={<Flag country={permit.country} />}
      title={permit.countryName}
      subtitle={joinDetails(permit.registration, permit.number)}
      titleBadge={<Chip tone="error" icon={VALIDITY_ICONS[validity]} title={t(`permit.validity.${validity}`)} />}
      onPress={onPress}
    />
  );
}

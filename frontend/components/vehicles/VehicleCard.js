import { useTranslation } from 'react-i18next';

import { formatVehicleSummary } from '../../utils/vehicles';
import Card from '../Card';
import Chip from '../Chip';
import { VEHICLE_ICONS } from '../iconNames';
import IconTile from '../IconTile';
import ListRow from '../ListRow';
import RegistrationPlate from './RegistrationPlate';

function UsageChip({ vehicle }) {
  const { t } = useTranslation();
  if (vehicle.activePermitCount > 0)
    return <Chip tone="success" title={t('vehicles.permitCount', { count: vehicle.activePermitCount })} />;
  return vehicle.hasOpenApplication && <Chip tone="info" title={t('vehicles.applying')} />;
}

export default function VehicleCard({ vehicle, onPress }) {
  const { t } = useTranslation();
  return (
    <Card>
      <ListRow
        hasChevron
        leading={<IconTile icon={VEHICLE_ICONS[vehicle.type]} />}
        title={<RegistrationPlate registration={vehicle.registration} />}
        subtitle={formatVehicleSummary(vehicle, t)}
        badge={<UsageChip vehicle={vehicle} />}
        onPress={onPress}
      />
    </Card>
  );
}

import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import { isPermitActive, isPermitRenewable } from '../../utils/permits';
import Card from '../Card';
import InactivePermitRow from './InactivePermitRow';
import PermitCard from './PermitCard';
import RenewButton from './RenewButton';

function PermitListItem({ permit, today, isReadOnly }) {
  const navigation = useNavigation();

  function openPermit() {
    navigation.navigate('PermitDisplay', { permitId: permit.id });
  }

  if (!isPermitActive(permit, today)) {
    return (
      <Card>
        <InactivePermitRow permit={permit} today={today} onPress={openPermit} />
      </Card>
    );
  }
  return (
    <PermitCard permit={permit} today={today} onPress={openPermit}>
      {!isReadOnly && isPermitRenewable(permit, today) && <RenewButton permit={permit} isCompact />}
    </PermitCard>
  );
}

export default memo(PermitListItem);

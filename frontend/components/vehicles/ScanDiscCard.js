import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { playSuccessHaptic } from '../../hooks/useFeedback';
import Card from '../Card';
import IconTile from '../IconTile';
import ListRow from '../ListRow';
import Notice from '../Notice';
import LicenceDiscScanner from './LicenceDiscScanner';

/** Opens the licence disc scanner, and fills the vehicle `form` from the result. */
export default function ScanDiscCard({ form }) {
  const { t } = useTranslation();
  const [isScanning, setIsScanning] = useState(false);
  const [hasScanned, setHasScanned] = useState(false);

  function fillForm(scannedVehicle) {
    Object.entries(scannedVehicle).forEach(([name, value]) => {
      if (value) form.setValue(name, value, { shouldDirty: true, shouldTouch: true, shouldValidate: true });
    });
    playSuccessHaptic();
    setIsScanning(false);
    setHasScanned(true);
  }

  return (
    <>
      <Card isHighlighted>
        <ListRow
          hasChevron
          leading={<IconTile icon="scan-outline" tone="inverse" />}
          title={t('scanner.title')}
          subtitle={t('scanner.benefit')}
          onPress={() => setIsScanning(true)}
        />
      </Card>
      {hasScanned && <Notice role="alert" tone="success" icon="checkmark-circle-outline" message={t('scanner.done')} />}
      {isScanning && <LicenceDiscScanner onVehicleScanned={fillForm} onClose={() => setIsScanning(false)} />}
    </>
  );
}

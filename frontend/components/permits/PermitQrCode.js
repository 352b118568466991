import { memo, useMemo } from 'react';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

// A permit's code is at least 53 modules wide, so this fraction leaves a quiet zone of four modules or more.
const QUIET_ZONE_FRACTION = 4 / 53;

function PermitQrCode({ url, size, label }) {
  // Naming the mode spares the encoder a search for mixed modes, which would not make this code smaller.
  const segments = useMemo(() => [{ data: url, mode: 'byte' }], [url]);
  return (
    <View accessible role="img" aria-label={label} style={{ padding: Math.ceil(size * QUIET_ZONE_FRACTION) }}>
      <QRCode value={segments} size={size} ecl="M" />
    </View>
  );
}

export default memo(PermitQrCode);

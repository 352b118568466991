import { memo } from 'react';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

// A permit's code is at least 53 modules wide, so this fraction leaves a quiet zone of four modules or more.
const QUIET_ZONE_FRACTION = 4 / 53;

function PermitQrCode({ url, size, label }) {
  return (
    <View accessible role="img" aria-label={label} style={{ padding: Math.ceil(size * QUIET_ZONE_FRACTION) }}>
      <QRCode value={url} size={size} ecl="M" />
    </View>
  );
}

export default memo(PermitQrCode);

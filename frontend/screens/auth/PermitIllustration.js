import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import PermitCard from '../../components/permits/PermitCard';
import { colors } from '../../theme';

// The picture is two specimen cards, drawn at this size and scaled down to the room that the text leaves.
const PICTURE_SIZE = { width: 350, height: 300 };
const SPECIMEN_DATE = '2030-01-01';
const SPECIMEN = { status: 'active', number: 'CB-0000-000000', validFrom: SPECIMEN_DATE, validTo: '2030-12-31' };
const BACK_CARD = {
  ...SPECIMEN,
  permitType: 'passenger',
  country: 'MZ',
  countryName: 'Mozambique',
  registration: 'TSELA MP',
};
const FRONT_CARD = {
  ...SPECIMEN,
  permitType: 'goods',
  country: 'ZW',
  countryName: 'Zimbabwe',
  registration: 'TSELA GP',
};
const MIN_LEGIBLE_SCALE = 0.45;

export default function PermitIllustration() {
  const [scale, setScale] = useState(0);

  function fitPicture({ nativeEvent: { layout } }) {
    setScale(Math.min(1, layout.width / PICTURE_SIZE.width, layout.height / PICTURE_SIZE.height));
  }

  return (
    <View aria-hidden style={styles.frame} onLayout={fitPicture}>
      {scale >= MIN_LEGIBLE_SCALE && (
        <View style={[styles.picture, { transform: [{ scale }] }]}>
          <PermitCard permit={BACK_CARD} today={SPECIMEN_DATE} style={styles.backCard} />
          <PermitCard permit={FRONT_CARD} today={SPECIMEN_DATE} style={styles.frontCard} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  picture: { ...PICTURE_SIZE, position: 'absolute' },
  backCard: {
    position: 'absolute',
    top: 24,
    left: 16,
    width: 318,
    backgroundColor: colors.inverseTrack,
    transform: [{ rotate: '-7deg' }],
  },
  frontCard: {
    position: 'absolute',
    top: 112,
    left: 4,
    width: 342,
    boxShadow: `0 16px 32px ${colors.shadow}`,
    transform: [{ rotate: '3deg' }],
  },
});

import { StyleSheet, View } from 'react-native';

import { colors, fonts, MAX_CHROME_FONT_SCALE, radii, spacing } from '../../theme';
import AppText from '../AppText';

export default function RegistrationPlate({ registration }) {
  return (
    <View style={styles.plate}>
      <AppText variant="strong" maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE} style={styles.text}>
        {registration}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  plate: {
    alignSelf: 'flex-start',
    flexShrink: 1,
    paddingHorizontal: spacing.small,
    paddingVertical: 1,
    borderRadius: radii.small,
    borderWidth: 1,
    borderColor: colors.text,
    backgroundColor: colors.card,
  },
  text: { fontFamily: fonts.bold, letterSpacing: 0.5 },
});

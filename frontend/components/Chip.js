import { StyleSheet, View } from 'react-native';

import { radii, spacing, tones } from '../theme';
import AppText from './AppText';
import Icon from './Icon';

export default function Chip({ title, icon, tone = 'neutral' }) {
  return (
    <View style={[styles.chip, { backgroundColor: tones[tone].fill }]}>
      {icon && <Icon name={icon} size={13} color={tones[tone].text} />}
      <AppText variant="chip" color={tones[tone].text} style={styles.title}>
        {title}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.tight,
    paddingHorizontal: 9,
    paddingVertical: 5,
    borderRadius: radii.pill,
  },
  title: { flexShrink: 1 },
});

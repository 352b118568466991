import { StyleSheet } from 'react-native';

import { colors, radii, sizes, spacing } from '../../theme';
import AppText from '../AppText';
import Touchable from '../Touchable';

export default function ChoiceChip({ title, label, role = 'radio', isSelected, isDisabled, onPress }) {
  return (
    <Touchable
      role={role}
      aria-label={label ?? title}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected, isDisabled && styles.disabled]}
    >
      <AppText variant="captionStrong" color={isSelected ? colors.onInverse : colors.textMuted}>
        {title}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexGrow: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.medium,
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.inverse, backgroundColor: colors.inverse },
  disabled: { opacity: 0.4 },
});

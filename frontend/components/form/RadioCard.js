import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../theme';
import Card from '../Card';
import Icon from '../Icon';
import IconTile from '../IconTile';
import ListRow from '../ListRow';

export default function RadioCard({ icon, title, subtitle, isSelected, isLocked, onPress }) {
  const indicator = isLocked ? (
    <Icon name="lock-closed-outline" color={colors.textMuted} />
  ) : (
    <View style={[styles.radio, isSelected && styles.selectedRadio]} />
  );

  return (
    <Card style={[isSelected && styles.selected, isLocked && !isSelected && styles.locked]}>
      <ListRow
        role="radio"
        aria-checked={isSelected}
        disabled={isLocked}
        leading={<IconTile icon={icon} tone={isSelected ? 'inverse' : 'plain'} />}
        title={title}
        titleColor={isLocked && !isSelected ? colors.textMuted : colors.text}
        subtitle={subtitle}
        trailing={indicator}
        onPress={onPress}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  // The margin and padding offset the thicker border, so that selecting moves nothing.
  selected: { marginVertical: -1, paddingHorizontal: spacing.card - 1, borderWidth: 2, borderColor: colors.text },
  locked: { backgroundColor: colors.page },
  radio: { width: 24, height: 24, borderRadius: radii.pill, borderWidth: 1.5, borderColor: colors.controlBorder },
  selectedRadio: { borderWidth: 7, borderColor: colors.text },
});

import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import ChoiceChip from './ChoiceChip';

/** One choice among `options` ({value, title}). The chips wrap, or scroll sideways with `isScrollable`. */
export default function ChoiceGroup({ label, options, value, isScrollable, onChange }) {
  const chips = options.map((option) => (
    <ChoiceChip
      key={option.value}
      title={option.title}
      isSelected={option.value === value}
      onPress={() => onChange(option.value)}
    />
  ));

  return (
    <View role="radiogroup" aria-label={label} style={isScrollable ? styles.fullBleed : styles.wrapping}>
      {isScrollable ? (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.scrolling}
        >
          {chips}
        </ScrollView>
      ) : (
        chips
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  wrapping: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  fullBleed: { marginHorizontal: -spacing.gutter },
  scrolling: { flexGrow: 1, gap: 6, paddingHorizontal: spacing.gutter },
});

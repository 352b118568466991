import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../theme';
import AppText from './AppText';
import TextButton from './TextButton';

/** @param {{title: string, action?: object}} props `action` holds the props of a TextButton. */
export default function SectionLabel({ title, action }) {
  return (
    <View style={styles.row}>
      <AppText role="heading" variant="label" color={colors.textMuted} style={styles.title}>
        {title}
      </AppText>
      {action && <TextButton {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.small, marginTop: spacing.small },
  title: { flex: 1 },
  // The touch target overlaps the gaps around the row, so that the row is as high with an action as without.
  action: { marginVertical: -14, maxWidth: '50%' },
});

import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../theme';
import AppText from './AppText';
import IconTile from './IconTile';

/** The template of empty, error and result states: icon tile, title, one sentence, then `children`. */
export default function StateView({ icon, tone = 'warning', title, message, children }) {
  return (
    <View style={styles.container}>
      <View aria-live="polite" style={styles.summary}>
        <IconTile icon={icon} tone={tone} size={88} />
        <AppText role="heading" variant="title" align="center" style={styles.title}>
          {title}
        </AppText>
        <AppText color={colors.textMuted} align="center" style={styles.message}>
          {message}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', gap: spacing.medium, paddingVertical: spacing.card },
  summary: { alignItems: 'center', gap: spacing.small, marginBottom: spacing.small },
  title: { marginTop: spacing.small },
  message: { maxWidth: 310 },
});

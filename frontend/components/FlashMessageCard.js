import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, spacing } from '../theme';
import AppText from './AppText';
import Icon from './Icon';

/** The MessageComponent of react-native-flash-message. */
export default function FlashMessageCard({ message }) {
  const insets = useSafeAreaInsets();
  const isError = message.type === 'danger';

  return (
    <View style={[styles.card, isError && styles.error, { marginTop: insets.top + spacing.small }]}>
      <Icon name={isError ? 'alert-circle' : 'checkmark-circle'} color={colors.onInverse} />
      <AppText variant="strong" color={colors.onInverse} style={styles.text}>
        {message.message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
    marginHorizontal: spacing.card,
    padding: 14,
    borderRadius: radii.control,
    backgroundColor: colors.success,
  },
  error: { backgroundColor: colors.danger },
  text: { flex: 1 },
});

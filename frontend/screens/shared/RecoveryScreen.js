import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import Button from '../../components/Button';
import StateView from '../../components/StateView';
import { colors, spacing } from '../../theme';

/** The error boundary's fallback. It depends on no provider, because any of them may be what failed. */
export default function RecoveryScreen({ onRestart }) {
  const { t } = useTranslation();
  return (
    <ScrollView style={styles.page} contentContainerStyle={styles.content}>
      <StateView icon="construct-outline" title={t('recovery.title')} message={t('recovery.message')}>
        <Button title={t('recovery.restart')} onPress={onRestart} />
      </StateView>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { backgroundColor: colors.page },
  content: { flexGrow: 1, paddingHorizontal: spacing.gutter, paddingVertical: 2 * spacing.section },
});

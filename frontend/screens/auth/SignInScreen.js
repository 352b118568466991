import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import AppText from '../../components/AppText';
import Button from '../../components/Button';
import ErrorNotice from '../../components/ErrorNotice';
import Logo from '../../components/Logo';
import Notice from '../../components/Notice';
import { useSession } from '../../context/SessionContext';
import { useConnectivity } from '../../hooks/useConnectivity';
import { colors, MAX_CHROME_FONT_SCALE, spacing } from '../../theme';
import PermitIllustration from './PermitIllustration';

export default function SignInScreen({ navigation }) {
  const { t } = useTranslation();
  const { signIn, isSigningIn, signInError, hasSavedPermits } = useSession();
  const { isOffline } = useConnectivity();

  return (
    <SafeAreaView style={styles.page}>
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.brand}>
          <Logo />
          <AppText variant="title">{t('appName')}</AppText>
        </View>
        <PermitIllustration />
        <AppText role="heading" variant="display">
          {t('signIn.title')}
        </AppText>
        {hasSavedPermits ? (
          <Notice tone="warning" message={t('signIn.sessionEnded')} />
        ) : (
          <AppText variant="lead" color={colors.textMuted}>
            {t('signIn.message')}
          </AppText>
        )}
      </ScrollView>
      <View style={styles.actions}>
        <ErrorNotice error={signInError} />
        <Button
          title={t(isOffline ? 'signIn.offline' : 'signIn.action')}
          icon={isOffline && 'cloud-offline-outline'}
          isDisabled={isOffline}
          isLoading={isSigningIn}
          onPress={() => signIn()}
        />
        {hasSavedPermits ? (
          <Button
            title={t('signIn.savedPermits')}
            icon="qr-code-outline"
            variant="secondary"
            onPress={() => navigation.navigate('SavedPermits')}
          />
        ) : (
          <AppText
            variant="caption"
            color={colors.textMuted}
            align="center"
            maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
          >
            {t('signIn.hint')}
          </AppText>
        )}
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.card },
  content: { flexGrow: 1, gap: spacing.small, paddingHorizontal: spacing.section, paddingVertical: spacing.card },
  brand: { flexDirection: 'row', alignItems: 'center', gap: spacing.medium },
  actions: { gap: spacing.medium, paddingHorizontal: spacing.section, paddingVertical: spacing.medium },
});

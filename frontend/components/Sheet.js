import { useIsFocused } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView, KeyboardController } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, sizes, spacing } from '../theme';
import AppText from './AppText';
import EntranceView from './EntranceView';
import IconTile from './IconTile';

const ENTRANCE_OFFSET = 120;

/** A bottom sheet, open while it is mounted. The backdrop and Android's back button call `onClose`. */
export default function Sheet({ icon, tone, title, footer, onClose, children }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  // A modal would otherwise stay on top of a screen that a tapped alert opens.
  const isFocused = useIsFocused();
  const scrollRef = useRef(null);

  // A sheet's text field is its last content, and the keyboard shrinks the sheet from below.
  function keepFieldVisible() {
    if (KeyboardController.isVisible()) scrollRef.current.scrollToEnd();
  }

  return (
    <Modal
      aria-label={title}
      visible={isFocused}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <Pressable
          role="button"
          aria-label={t('common.dismiss')}
          onPress={onClose}
          style={[styles.backdrop, { marginTop: insets.top }]}
        />
        <EntranceView
          offsetY={ENTRANCE_OFFSET}
          style={[styles.sheet, { paddingBottom: insets.bottom + spacing.medium }]}
        >
          <View style={styles.handle} />
          <ScrollView
            ref={scrollRef}
            onLayout={keepFieldVisible}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {icon && <IconTile icon={icon} tone={tone} />}
            <AppText role="heading" variant="subtitle">
              {title}
            </AppText>
            {children}
          </ScrollView>
          {footer && <View style={styles.footer}>{footer}</View>}
        </EntranceView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  backdrop: { flexGrow: 1, minHeight: sizes.touchTarget },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: spacing.medium,
    borderRadius: radii.pill,
    backgroundColor: colors.inputBorder,
  },
  content: { gap: spacing.medium, paddingHorizontal: spacing.gutter, paddingVertical: spacing.small },
  footer: { gap: spacing.small, paddingHorizontal: spacing.gutter, paddingTop: spacing.small },
});

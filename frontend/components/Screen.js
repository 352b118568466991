import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '../theme';
import OfflineBanner from './OfflineBanner';
import ScreenHeader from './ScreenHeader';

// Leaves room for the message under the focused field.
const FOCUSED_FIELD_MARGIN = 48;

/**
 * The frame of a light screen: safe areas, header, offline banner, content and a pinned footer.
 * - `hasList`: the children scroll themselves.
 * - `isTab`: the tab bar already covers the bottom inset.
 * - `isForm`: a white page, whose footer rides above the keyboard.
 */
export default function Screen({
  subheader,
  footer,
  updatedAt,
  hasList,
  isTab,
  isForm,
  scrollRef,
  children,
  ...headerProps
}) {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomInset = isTab ? 0 : insets.bottom;
  const backgroundColor = isForm ? colors.card : colors.page;

  return (
    <View style={[styles.fill, { backgroundColor, paddingTop: insets.top, paddingBottom: bottomInset }]}>
      <ScreenHeader {...headerProps} />
      {subheader}
      <OfflineBanner updatedAt={updatedAt} />
      {hasList ? (
        <View style={styles.fill}>{children}</View>
      ) : (
        <KeyboardAwareScrollView
          ref={scrollRef}
          bottomOffset={FOCUSED_FIELD_MARGIN + (isForm ? footerHeight : 0)}
          keyboardShouldPersistTaps="handled"
          style={styles.fill}
          contentContainerStyle={styles.content}
        >
          {children}
        </KeyboardAwareScrollView>
      )}
      {footer ? (
        <KeyboardStickyView enabled={Boolean(isForm)} offset={{ opened: bottomInset }}>
          <View
            style={[styles.footer, { backgroundColor }]}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.medium,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.tight,
    paddingBottom: spacing.card,
  },
  footer: {
    gap: spacing.small,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.small,
    paddingBottom: spacing.medium,
  },
});

import { StyleSheet, View } from 'react-native';

import { colors, sizes, spacing } from '../theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

/**
 * A row with a title and a subtitle. `titleBadge` shares the title's line and `badge` sits beside both lines; each
 * wraps when the row is narrow, and `trailing` never does.
 * With `onPress`, the whole row is one control, so neither may hold another.
 */
export default function ListRow({
  leading,
  title,
  titleColor,
  titleBadge,
  subtitle,
  badge,
  trailing,
  hasChevron,
  children,
  ...pressableProps
}) {
  const Container = pressableProps.onPress ? Touchable : View;

  return (
    <Container style={styles.row} {...pressableProps}>
      {leading}
      <View style={styles.content}>
        <View style={styles.text}>
          <View style={styles.titleLine}>
            {typeof title === 'string' ? (
              <AppText variant="strong" color={titleColor} style={styles.title}>
                {title}
              </AppText>
            ) : (
              <View style={styles.title}>{title}</View>
            )}
            {titleBadge}
          </View>
          {subtitle ? (
            <AppText variant="caption" color={colors.textMuted}>
              {subtitle}
            </AppText>
          ) : null}
          {children}
        </View>
        {badge}
      </View>
      {trailing}
      {hasChevron && <Icon name="chevron-forward" size={18} color={colors.textMuted} />}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget + spacing.small,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
    paddingVertical: spacing.medium,
  },
  content: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.tight },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.small,
  },
  title: { maxWidth: '100%' },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 110, gap: 1 },
});

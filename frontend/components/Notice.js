import { StyleSheet, View } from 'react-native';

import { radii, spacing, tones } from '../theme';
import AppText from './AppText';
import Icon from './Icon';
import TextButton from './TextButton';

/** A tinted message. `action` holds the props of a TextButton. */
export default function Notice({
  icon = 'information-circle-outline',
  tone = 'neutral',
  title,
  message,
  action,
  role,
}) {
  const color = tones[tone].text;
  return (
    <View style={[styles.notice, { backgroundColor: tones[tone].fill }]}>
      <Icon name={icon} color={color} />
      <View style={styles.content}>
        <View role={role} style={styles.text}>
          {title ? (
            <AppText variant="strong" color={color}>
              {title}
            </AppText>
          ) : null}
          <AppText variant={title ? 'body' : 'caption'} color={color}>
            {message}
          </AppText>
        </View>
        {action && <TextButton {...action} color={color} style={styles.action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
    paddingHorizontal: 14,
    paddingVertical: spacing.medium,
    borderRadius: radii.control,
  },
  content: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.small },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 130 },
  // The touch target overlaps the notice's padding.
  action: { marginVertical: -spacing.small },
});

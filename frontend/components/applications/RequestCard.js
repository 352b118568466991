import { StyleSheet } from 'react-native';

import { spacing, tones } from '../../theme';
import AppText from '../AppText';
import Card from '../Card';

/** The text of a request for information, with `children` as its actions. */
export default function RequestCard({ title, text, children }) {
  return (
    <Card isHighlighted style={styles.card}>
      <AppText role="heading" variant="label" color={tones.warning.text}>
        {title}
      </AppText>
      <AppText selectable>{text}</AppText>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.small, paddingVertical: spacing.card },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '../theme';
import Card from './Card';

const LINE_WIDTHS = ['55%', '70%', '45%', '60%'];

export default function ListSkeleton() {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.list}>
      {LINE_WIDTHS.map((width) => (
        <Card key={width} style={styles.row}>
          <View style={styles.tile} />
          <View style={styles.lines}>
            <View style={[styles.line, { width }]} />
            <View style={[styles.line, styles.secondLine]} />
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.medium },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.medium, paddingVertical: spacing.medium },
  tile: { width: sizes.touchTarget, height: sizes.touchTarget, borderRadius: radii.tile, backgroundColor: colors.fill },
  lines: { flex: 1, gap: spacing.small },
  line: { height: 12, borderRadius: radii.pill, backgroundColor: colors.fill },
  secondLine: { width: '35%', height: 10 },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAgencyDate } from '../../hooks/useAgencyDate';
import { colors, radii, spacing } from '../../theme';
import { formatTimestamp } from '../../utils/dateFormatting';
import { capitalizeFirstLetter } from '../../utils/formatting';
import { buildTimeline } from '../../utils/timeline';
import AppText from '../AppText';
import Card from '../Card';
import Icon from '../Icon';

const MARKER_ICONS = { done: 'checkmark', approved: 'checkmark', stopped: 'close' };
const MARKER_SIZE = 22;

function TimelineEntry({ entry, isLast }) {
  const { t } = useTranslation();
  const today = useAgencyDate();

  return (
    <View style={styles.entry}>
      <View style={styles.rail}>
        <View style={[styles.marker, markerStyles[entry.state]]}>
          {entry.state in MARKER_ICONS && <Icon name={MARKER_ICONS[entry.state]} size={14} color={colors.onInverse} />}
        </View>
        {!isLast && <View style={[styles.connector, entry.state === 'done' && styles.doneConnector]} />}
      </View>
      <View style={[styles.text, !isLast && styles.spacedText]}>
        <AppText variant="strong" color={entry.state === 'upcoming' ? colors.textMuted : colors.text}>
          {entry.title}
        </AppText>
        {entry.createdAt && (
          <AppText variant="caption" color={colors.textMuted}>
            {capitalizeFirstLetter(formatTimestamp(entry.createdAt, today, t))}
          </AppText>
        )}
      </View>
    </View>
  );
}

export default function Timeline({ application }) {
  const { t } = useTranslation();
  const entries = buildTimeline(application, t);

  return (
    <Card style={styles.card}>
      {entries.map((entry, index) => (
        <TimelineEntry key={entry.id} entry={entry} isLast={index === entries.length - 1} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.card },
  entry: { flexDirection: 'row', gap: spacing.medium },
  rail: { alignItems: 'center' },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  connector: { flex: 1, width: 2, backgroundColor: colors.track },
  doneConnector: { backgroundColor: colors.text },
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.small,
  },
  spacedText: { paddingBottom: 14 },
});

const markerStyles = StyleSheet.create({
  done: { backgroundColor: colors.text },
  approved: { backgroundColor: colors.success },
  stopped: { backgroundColor: colors.danger },
  current: { borderWidth: 6, borderColor: colors.accent },
  upcoming: { borderWidth: 2, borderColor: colors.inputBorder },
});

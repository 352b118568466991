import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useConnectivity } from '../../hooks/useConnectivity';
import { colors, spacing, tones } from '../../theme';
import { formatDate } from '../../utils/dateFormatting';
import { getAgencyDate } from '../../utils/dates';
import AppText from '../AppText';
import ButtonRow from '../ButtonRow';
import Card from '../Card';
import Chip from '../Chip';
import Icon from '../Icon';
import { DOCUMENT_ICONS } from '../iconNames';
import IconTile from '../IconTile';
import ListRow from '../ListRow';
import WriteButton from '../WriteButton';
import AttachedFileRow from './AttachedFileRow';
import DocumentThumbnail from './DocumentThumbnail';

const MAX_FILE_COUNT = 5;
const SOURCES = ['camera', 'gallery', 'file'];

function describeFiles(documents, t) {
  if (!documents.every((document) => document.isReused)) return t('documents.fileCount', { count: documents.length });
  return t('documents.reusedFrom', { date: formatDate(getAgencyDate(documents[0].uploadedAt), t) });
}

/** One required kind of document: its files, the uploads in `uploadRows`, and the ways to add a file. */
export default function DocumentKindCard({
  kind,
  documents,
  uploadRows,
  isInitiallyExpanded,
  isFlagged,
  onAdd,
  onRemove,
}) {
  const { t } = useTranslation();
  const { isOffline } = useConnectivity();
  const [isExpanded, setIsExpanded] = useState(Boolean(isInitiallyExpanded));
  const name = t(`documentKinds.${kind}.name`);
  const hasFiles = documents.length > 0;
  const isEmpty = !hasFiles && uploadRows.length === 0;
  const canAdd = isEmpty || (isExpanded && documents.length + uploadRows.length < MAX_FILE_COUNT);

  return (
    <Card style={[isEmpty && styles.empty, isEmpty && isFlagged && styles.flagged]}>
      {hasFiles ? (
        <ListRow
          aria-expanded={isExpanded}
          leading={<DocumentThumbnail />}
          title={name}
          subtitle={describeFiles(documents, t)}
          trailing={
            <View style={styles.indicators}>
              <Icon name="checkmark-circle" size={22} color={colors.success} />
              <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={16} color={colors.textMuted} />
            </View>
          }
          onPress={() => setIsExpanded(!isExpanded)}
        >
          {documents.some((document) => document.isPossiblyOutdated) && (
            <AppText variant="captionStrong" color={tones.warning.text}>
              {t('documents.possiblyOutdated')}
            </AppText>
          )}
        </ListRow>
      ) : (
        <ListRow
          leading={<IconTile icon={DOCUMENT_ICONS[kind]} />}
          title={name}
          subtitle={t(`documentKinds.${kind}.hint`)}
          badge={isEmpty && <Chip tone={isFlagged ? 'error' : 'warning'} title={t('documents.required')} />}
        />
      )}
      {isExpanded &&
        documents.map((document) => (
          <AttachedFileRow
            key={document.id}
            document={document}
            isDisabled={isOffline}
            onRemove={() => onRemove(document)}
          />
        ))}
      {(canAdd || uploadRows.length > 0) && (
        <View style={styles.actions}>
          {uploadRows}
          {canAdd && (
            <ButtonRow>
              {SOURCES.map((source) => (
                <WriteButton
                  key={source}
                  isCompact
                  title={t(`documents.sources.${source}`)}
                  label={`${t(`documents.sources.${source}`)}: ${name}`}
                  icon={source === 'camera' && 'camera-outline'}
                  variant={source === 'camera' && isEmpty ? 'primary' : 'secondary'}
                  onPress={() => onAdd(source)}
                />
              ))}
            </ButtonRow>
          )}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  empty: { borderStyle: 'dashed', borderColor: colors.disabled },
  indicators: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.tight,
    marginLeft: -spacing.small,
    marginRight: -spacing.tight,
  },
  flagged: { borderColor: colors.danger },
  actions: { gap: spacing.small, paddingBottom: 14 },
});

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../theme';
import { formatDate } from '../../utils/dateFormatting';
import { getAgencyDate } from '../../utils/dates';
import { formatFileSize, joinDetails } from '../../utils/formatting';
import Icon from '../Icon';
import IconButton from '../IconButton';
import ListRow from '../ListRow';

export default function AttachedFileRow({ document, isDisabled, onRemove }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isPdf = document.mime === 'application/pdf';

  return (
    <View style={styles.row}>
      <View style={styles.file}>
        <ListRow
          leading={<Icon name={isPdf ? 'document-outline' : 'image-outline'} />}
          title={t(isPdf ? 'documents.pdf' : 'documents.photo')}
          subtitle={joinDetails(formatFileSize(document.sizeBytes), formatDate(getAgencyDate(document.uploadedAt), t))}
          onPress={() => navigation.navigate('DocumentViewer', { documentId: document.id, kind: document.kind })}
        />
      </View>
      <IconButton icon="trash-outline" label={t('documents.remove')} isDisabled={isDisabled} onPress={onRemove} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    borderTopWidth: 1,
    borderColor: colors.cardBorder,
  },
  file: { flex: 1 },
});

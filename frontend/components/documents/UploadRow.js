import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../theme';
import { getErrorMessage, getFieldMessages, isRetryableError } from '../../utils/errors';
import AppText from '../AppText';
import FieldError from '../form/FieldError';
import IconButton from '../IconButton';
import ProgressBar from '../ProgressBar';
import TextButton from '../TextButton';

export default function UploadRow({ upload: { progress, error }, onRetry, onCancel }) {
  const { t } = useTranslation();
  const [fieldMessage] = Object.values(getFieldMessages(error));

  return (
    <View style={styles.row}>
      <View style={styles.status}>
        {error ? (
          <FieldError message={fieldMessage ?? getErrorMessage(error, t)} />
        ) : (
          <>
            <AppText variant="caption" color={colors.textMuted}>
              {t('documents.uploading', { percent: Math.round(progress * 100) })}
            </AppText>
            <ProgressBar fraction={progress} />
          </>
        )}
      </View>
      {error && isRetryableError(error) && (
        <TextButton title={t('common.retry')} label={t('documents.retryUpload')} onPress={onRetry} />
      )}
      <IconButton icon="close" variant="plain" label={t('documents.cancelUpload')} onPress={onCancel} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.small, marginRight: -spacing.small },
  status: { flex: 1, gap: 6 },
});

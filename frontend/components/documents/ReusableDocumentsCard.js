import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useReuseDocumentsMutation } from '../../hooks/useApplications';
import { colors, spacing } from '../../theme';
import { formatDate } from '../../utils/dateFormatting';
import { getAgencyDate } from '../../utils/dates';
import { joinDetails } from '../../utils/formatting';
import AppText from '../AppText';
import Card from '../Card';
import ErrorNotice from '../ErrorNotice';
import WriteButton from '../WriteButton';

export default function ReusableDocumentsCard({ application }) {
  const { t } = useTranslation();
  const reuseMutation = useReuseDocumentsMutation();

  function reuseDocuments() {
    reuseMutation.mutate(application.id);
  }

  return (
    <Card isHighlighted style={styles.card}>
      <AppText role="heading" variant="strong">
        {t('documents.reuseTitle')}
      </AppText>
      {application.reusableDocuments.map((document) => (
        <AppText key={document.id} variant="caption" color={colors.textMuted}>
          {joinDetails(t(`documentKinds.${document.kind}.name`), formatDate(getAgencyDate(document.uploadedAt), t))}
        </AppText>
      ))}
      <ErrorNotice error={reuseMutation.error} onRetry={reuseDocuments} />
      <WriteButton
        isCompact
        title={t('documents.reuse', { count: application.reusableDocuments.length })}
        isLoading={reuseMutation.isPending}
        onPress={reuseDocuments}
        style={styles.button}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.tight, paddingVertical: spacing.card },
  button: { marginTop: spacing.small },
});

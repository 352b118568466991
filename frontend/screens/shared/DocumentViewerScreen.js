import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import PdfDocumentView from '../../components/documents/PdfDocumentView';
import ZoomableImage from '../../components/documents/ZoomableImage';
import FallbackScreen from '../../components/FallbackScreen';
import Screen from '../../components/Screen';
import StateView from '../../components/StateView';
import WriteButton from '../../components/WriteButton';
import { useDocumentLinkQuery } from '../../hooks/useDocuments';

// The first failure is usually a link that expired while the app was suspended, so it is fetched again unasked.
const MAX_AUTOMATIC_RETRY_COUNT = 1;

export default function DocumentViewerScreen({ navigation, route }) {
  const { t } = useTranslation();
  const linkQuery = useDocumentLinkQuery(route.params.documentId);
  const [failureCount, setFailureCount] = useState(0);
  const title = t(`documentKinds.${route.params.kind}.name`);
  const document = linkQuery.data;
  if (!document) return <FallbackScreen title={title} query={linkQuery} />;

  async function handleImageError() {
    if (failureCount < MAX_AUTOMATIC_RETRY_COUNT) await linkQuery.refetch();
    setFailureCount(failureCount + 1);
  }

  async function retryImage() {
    await linkQuery.refetch();
    setFailureCount(MAX_AUTOMATIC_RETRY_COUNT);
  }

  const isPdf = document.mime === 'application/pdf';
  const hasImageFailed = failureCount > MAX_AUTOMATIC_RETRY_COUNT;

  return (
    <Screen hasList={!isPdf && !hasImageFailed} title={title} onBack={() => navigation.goBack()}>
      {isPdf && <PdfDocumentView linkQuery={linkQuery} />}
      {hasImageFailed && (
        <StateView icon="image-outline" tone="error" title={t('common.loadFailed')} message={t('viewer.imageFailed')}>
          <WriteButton
            title={t('common.retry')}
            variant="secondary"
            isLoading={linkQuery.isFetching}
            onPress={retryImage}
          />
        </StateView>
      )}
      {!isPdf && !hasImageFailed && (
        <ZoomableImage key={failureCount} initialUrl={document.url} label={title} onError={handleImageError} />
      )}
    </Screen>
  );
}

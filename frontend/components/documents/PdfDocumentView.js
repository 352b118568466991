import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../context/ServicesContext';
import { formatFileSize } from '../../utils/formatting';
import ErrorNotice from '../ErrorNotice';
import StateView from '../StateView';
import WriteButton from '../WriteButton';

/** Hands a PDF to the phone's viewer, from a fresh signed link. Unmounting stops the download and deletes the copy. */
export default function PdfDocumentView({ linkQuery }) {
  const { t } = useTranslation();
  const { pdfViewer } = useServices();
  const abortControllerRef = useRef(null);
  const [isOpening, setIsOpening] = useState(false);
  const [error, setError] = useState(null);

  useEffect(() => {
    const abortController = new AbortController();
    abortControllerRef.current = abortController;
    return () => {
      abortController.abort();
      pdfViewer.deleteCopy();
    };
  }, [pdfViewer]);

  async function openPdf() {
    setIsOpening(true);
    setError(null);
    try {
      const { data } = await linkQuery.refetch({ throwOnError: true });
      await pdfViewer.openPdf(data.url, abortControllerRef.current.signal);
    } catch (openError) {
      setError(openError);
    }
    setIsOpening(false);
  }

  return (
    <StateView
      icon="document-text-outline"
      title={t('documents.pdf')}
      message={t('viewer.pdfMessage', { size: formatFileSize(linkQuery.data.sizeBytes) })}
    >
      <ErrorNotice error={error} />
      <WriteButton title={t('viewer.openPdf')} icon="open-outline" isLoading={isOpening} onPress={openPdf} />
    </StateView>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../context/ServicesContext';
import { useDeleteDocumentMutation, useDocumentUploads, usePhotoCapture } from '../../hooks/useDocuments';
import { useFeedback } from '../../hooks/useFeedback';
import { selectCurrentDocuments } from '../../utils/applications';
import ConfirmationSheet from '../ConfirmationSheet';
import DocumentKindCard from './DocumentKindCard';
import PhotoCaptureSheet from './PhotoCaptureSheet';
import UploadRow from './UploadRow';

function RemoveDocumentSheet({ applicationId, document, onClose }) {
  const { t } = useTranslation();
  const deleteMutation = useDeleteDocumentMutation();

  return (
    <ConfirmationSheet
      isDestructive
      icon="trash-outline"
      title={t('documents.removeTitle')}
      message={t('documents.removeMessage', { name: t(`documentKinds.${document.kind}.name`) })}
      confirmTitle={t('documents.removeConfirm')}
      mutation={deleteMutation}
      onConfirm={() => deleteMutation.mutate({ applicationId, documentId: document.id }, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
}

/** The editable documents of an application. `isFlagged` marks the missing ones as errors. */
export default function DocumentChecklist({ application, isInitiallyExpanded, isFlagged }) {
  const { filePickers } = useServices();
  const { showError } = useFeedback();
  const { capturePhoto, recoveredPhoto, clearRecoveredPhoto } = usePhotoCapture(application.id);
  const [chosenCameraKind, setChosenCameraKind] = useState(null);
  const [documentToRemove, setDocumentToRemove] = useState(null);
  const { uploads, startUpload, cancelUpload, retryUpload } = useDocumentUploads(application.id);
  const cameraKind = recoveredPhoto?.kind ?? chosenCameraKind;

  async function addFile(kind, source) {
    if (source === 'camera') {
      setChosenCameraKind(kind);
      return;
    }
    try {
      const file = await (source === 'gallery' ? filePickers.pickPhoto() : filePickers.pickDocument());
      if (file) startUpload(kind, file);
    } catch (error) {
      showError(error);
    }
  }

  function closeCameraSheet() {
    setChosenCameraKind(null);
    if (recoveredPhoto) clearRecoveredPhoto();
  }

  function uploadPhoto(photo) {
    startUpload(cameraKind, photo);
    closeCameraSheet();
  }

  function renderUploadRow(upload) {
    return (
      <UploadRow
        key={upload.id}
        upload={upload}
        onRetry={() => retryUpload(upload.id)}
        onCancel={() => cancelUpload(upload.id)}
      />
    );
  }

  return (
    <>
      {application.requiredDocumentKinds.map((kind) => (
        <DocumentKindCard
          key={kind}
          kind={kind}
          documents={selectCurrentDocuments(application).filter((document) => document.kind === kind)}
          uploadRows={uploads.filter((upload) => upload.kind === kind).map(renderUploadRow)}
          isInitiallyExpanded={isInitiallyExpanded}
          isFlagged={isFlagged}
          onAdd={(source) => addFile(kind, source)}
          onRemove={setDocumentToRemove}
        />
      ))}
      {cameraKind && (
        <PhotoCaptureSheet
          kind={cameraKind}
          initialPhoto={recoveredPhoto?.file}
          capturePhoto={capturePhoto}
          onAccept={uploadPhoto}
          onClose={closeCameraSheet}
        />
      )}
      {documentToRemove && (
        <RemoveDocumentSheet
          applicationId={application.id}
          document={documentToRemove}
          onClose={() => setDocumentToRemove(null)}
        />
      )}
    </>
  );
}

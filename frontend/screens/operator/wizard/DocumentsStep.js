import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import DocumentChecklist from '../../../components/documents/DocumentChecklist';
import ReusableDocumentsCard from '../../../components/documents/ReusableDocumentsCard';
import { useDocumentUploads } from '../../../hooks/useDocuments';
import { getMissingDocumentKinds } from '../../../utils/applications';
import { describeUnfinishedUploads } from '../../../utils/uploads';
import StepFrame, { ContinueAction, StepHeading } from './StepFrame';

function describeMissingDocuments(draft, t) {
  const missingNames = getMissingDocumentKinds(draft).map((kind) => t(`documentKinds.${kind}.name`));
  return missingNames.length > 0 && t('documents.missing', { names: missingNames.join(', ') });
}

export default function DocumentsStep({ wizard }) {
  const { t } = useTranslation();
  const { draft } = wizard;
  const { uploads } = useDocumentUploads(draft.id);
  const [hasAttempted, setHasAttempted] = useState(false);
  const blockingMessage = describeUnfinishedUploads(uploads, t) ?? describeMissingDocuments(draft, t);

  function saveDocumentsStep() {
    setHasAttempted(true);
    if (!blockingMessage) wizard.saveStep({});
  }

  return (
    <StepFrame
      wizard={wizard}
      footer={
        <ContinueAction wizard={wizard} message={hasAttempted && blockingMessage} onContinue={saveDocumentsStep} />
      }
    >
      <StepHeading title={t('wizard.documents.title')} subtitle={t('documents.formats')} />
      {draft.reusableDocuments.length > 0 && <ReusableDocumentsCard application={draft} />}
      <DocumentChecklist application={draft} isFlagged={hasAttempted} />
    </StepFrame>
  );
}

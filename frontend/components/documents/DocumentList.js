import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useAgencyDate } from '../../hooks/useAgencyDate';
import { formatTimestamp } from '../../utils/dateFormatting';
import Chip from '../Chip';
import ListRow from '../ListRow';
import RowGroup from '../RowGroup';
import SectionLabel from '../SectionLabel';
import DocumentThumbnail from './DocumentThumbnail';

function DocumentChip({ document }) {
  const { t } = useTranslation();
  if (document.isSuperseded) return <Chip title={t('documents.superseded')} />;
  return document.isNew && <Chip tone="warning" title={t('documents.new')} />;
}

/** The documents of a submitted application: new ones first, replaced ones last. */
export default function DocumentList({ documents }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useAgencyDate();
  const sortedDocuments = [...documents].sort(
    (first, second) => first.isSuperseded - second.isSuperseded || second.isNew - first.isNew,
  );

  return (
    <>
      <SectionLabel title={t('documents.title')} />
      <RowGroup>
        {sortedDocuments.map((document) => (
          <ListRow
            key={document.id}
            hasChevron
            leading={<DocumentThumbnail />}
            title={t(`documentKinds.${document.kind}.name`)}
            subtitle={t('documents.addedAt', { time: formatTimestamp(document.uploadedAt, today, t) })}
            badge={<DocumentChip document={document} />}
            onPress={() => navigation.navigate('DocumentViewer', { documentId: document.id, kind: document.kind })}
          />
        ))}
      </RowGroup>
    </>
  );
}

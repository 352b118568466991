import { useTranslation } from 'react-i18next';

import IconTile from '../../../components/IconTile';
import ListRow from '../../../components/ListRow';
import RowGroup from '../../../components/RowGroup';
import SectionLabel from '../../../components/SectionLabel';
import { useCatalogQuery } from '../../../hooks/useCatalog';
import { formatCurrency } from '../../../utils/formatting';

export default function FirstApplicationChecklist() {
  const { t } = useTranslation();
  const feesCents = useCatalogQuery().data?.permitTypes.map((permitType) => permitType.feeCents);
  const feeHint = feesCents
    ? t('home.checklist.feeFrom', { amount: formatCurrency(Math.min(...feesCents)) })
    : t('home.checklist.feeHint');

  return (
    <>
      <SectionLabel title={t('home.checklist.title')} />
      <RowGroup>
        <ListRow
          leading={<IconTile icon="truck-outline" />}
          title={t('home.checklist.vehicle')}
          subtitle={t('home.checklist.vehicleHint')}
        />
        <ListRow
          leading={<IconTile icon="documents-outline" />}
          title={t('home.checklist.documents')}
          subtitle={t('home.checklist.documentsHint')}
        />
        <ListRow leading={<IconTile icon="card-outline" />} title={t('home.checklist.fee')} subtitle={feeHint} />
      </RowGroup>
    </>
  );
}

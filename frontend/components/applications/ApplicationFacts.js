import { useTranslation } from 'react-i18next';

import { findPaidPayment } from '../../utils/applications';
import { formatDate } from '../../utils/dateFormatting';
import { formatCurrency, formatRoute } from '../../utils/formatting';
import DetailRow from '../DetailRow';
import RowGroup from '../RowGroup';

export default function ApplicationFacts({ application }) {
  const { t } = useTranslation();
  const { permit } = application;
  const paidPayment = findPaidPayment(application);

  return (
    <RowGroup>
      {permit && <DetailRow label={t('application.permitNumber')} value={permit.number} />}
      <DetailRow label={t('permit.route')} value={formatRoute(application, t)} />
      {permit ? (
        <DetailRow
          label={t('application.validity')}
          value={t('dates.range', { start: formatDate(permit.validFrom, t), end: formatDate(permit.validTo, t) })}
        />
      ) : (
        <DetailRow label={t('route.startDate')} value={formatDate(application.startDate, t)} />
      )}
      <DetailRow label={t('application.fee')} value={formatCurrency(application.feeCents)} />
      {paidPayment && <DetailRow label={t('payment.reference')} value={paidPayment.gatewayRef} />}
    </RowGroup>
  );
}

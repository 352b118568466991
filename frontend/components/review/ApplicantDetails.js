import { useTranslation } from 'react-i18next';

import { formatInteger, joinDetails } from '../../utils/formatting';
import { formatPhoneNumber } from '../../utils/phoneNumbers';
import DetailRow from '../DetailRow';
import RowGroup from '../RowGroup';
import SectionLabel from '../SectionLabel';

export default function ApplicantDetails({ application: { applicant, businessName, vehicle } }) {
  const { t } = useTranslation();
  // The fields are empty once the applicant's personal data has been cleared.
  const notGiven = t('profile.notGiven');

  return (
    <>
      <SectionLabel title={t('review.applicant')} />
      <RowGroup>
        <DetailRow label={t('review.business')} value={businessName} />
        <DetailRow label={t('profile.legalName')} value={applicant?.legalName || notGiven} />
        <DetailRow label={t('account.idNumber')} value={applicant?.idNumber || notGiven} />
        <DetailRow
          label={t('profile.phone')}
          value={applicant?.phone ? formatPhoneNumber(applicant.phone) : notGiven}
        />
        <DetailRow label={t('account.email')} value={applicant?.email || notGiven} />
        <DetailRow label={t('account.regNumber')} value={applicant?.regNumber || notGiven} />
        <DetailRow label={t('account.taxNumber')} value={applicant?.taxNumber || notGiven} />
      </RowGroup>
      <SectionLabel title={t('permit.vehicle')} />
      <RowGroup>
        <DetailRow label={t('vehicleForm.registration')} value={vehicle.registration} />
        <DetailRow label={t('vehicleForm.vin')} value={vehicle.vin} />
        <DetailRow label={t('vehicleForm.make')} value={joinDetails(vehicle.make, t(`vehicleTypes.${vehicle.type}`))} />
        <DetailRow label={t('vehicleForm.gvmKg')} value={t('vehicles.mass', { mass: formatInteger(vehicle.gvmKg) })} />
        <DetailRow label={t('vehicleForm.seats')} value={String(vehicle.seats)} />
      </RowGroup>
    </>
  );
}

import { useTranslation } from 'react-i18next';

import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import ErrorNotice from '../../../components/ErrorNotice';
import Flag from '../../../components/Flag';
import { VEHICLE_ICONS } from '../../../components/iconNames';
import IconTile from '../../../components/IconTile';
import ListRow from '../../../components/ListRow';
import Notice from '../../../components/Notice';
import RowGroup from '../../../components/RowGroup';
import TextButton from '../../../components/TextButton';
import WriteButton from '../../../components/WriteButton';
import { sizes } from '../../../theme';
import { selectCurrentDocuments } from '../../../utils/applications';
import { formatDate } from '../../../utils/dateFormatting';
import { getFieldMessages } from '../../../utils/errors';
import { formatCurrency, formatRoute, joinDetails } from '../../../utils/formatting';
import { formatVehicleSummary } from '../../../utils/vehicles';
import { STEPS } from '../../../utils/wizard';
import StepFrame, { StepHeading } from './StepFrame';

function buildSummaryRows(draft, t) {
  const isRenewal = draft.kind === 'renewal';
  return [
    {
      stepName: 'permit',
      isFixed: isRenewal,
      leading: <Flag country={draft.country} width={sizes.touchTarget} />,
      title: t(`permitTypes.${draft.permitType}.permit`),
      subtitle: joinDetails(draft.countryName, isRenewal && t('application.renewal')),
    },
    {
      stepName: 'vehicle',
      leading: <IconTile icon={VEHICLE_ICONS[draft.vehicle.type]} />,
      title: draft.vehicle.registration,
      subtitle: formatVehicleSummary(draft.vehicle, t),
    },
    {
      stepName: 'route',
      isFixed: isRenewal,
      leading: <IconTile icon="trail-sign-outline" />,
      title: formatRoute(draft, t),
      subtitle: t('wizard.review.fromDate', { date: formatDate(draft.startDate, t) }),
    },
    {
      stepName: 'documents',
      leading: <IconTile icon="documents-outline" />,
      title: t('wizard.review.documentCount', { count: draft.requiredDocumentKinds.length }),
      subtitle: t('documents.fileCount', { count: selectCurrentDocuments(draft).length }),
    },
  ];
}

export default function ReviewStep({ wizard }) {
  const { t } = useTranslation();
  const { draft, submitMutation } = wizard;
  const refusalMessage = Object.values(getFieldMessages(submitMutation.error)).join('\n');

  function renderChangeButton(stepName) {
    return (
      <TextButton
        title={t('wizard.review.change')}
        label={t(`wizard.${stepName}.change`)}
        onPress={() => wizard.openStep(STEPS[stepName], { returnsToReview: true })}
      />
    );
  }

  const footer = (
    <>
      <ErrorNotice error={submitMutation.error} message={refusalMessage || undefined} onRetry={wizard.submitDraft} />
      <WriteButton
        title={t('wizard.review.submit')}
        isLoading={submitMutation.isPending}
        onPress={wizard.submitDraft}
      />
    </>
  );

  return (
    <StepFrame wizard={wizard} footer={footer}>
      <StepHeading title={t('wizard.review.title')} />
      <RowGroup>
        {buildSummaryRows(draft, t).map(({ stepName, isFixed, ...rowProps }) => (
          <ListRow key={stepName} {...rowProps} badge={!isFixed && renderChangeButton(stepName)} />
        ))}
      </RowGroup>
      <Card>
        <ListRow
          title={t('application.fee')}
          subtitle={t('wizard.review.validity')}
          badge={<AppText variant="subtitle">{formatCurrency(draft.feeCents)}</AppText>}
        />
      </Card>
      <Notice icon="lock-closed-outline" message={t('wizard.review.paymentNote')} />
    </StepFrame>
  );
}

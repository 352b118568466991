import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import RouteFields from '../../../components/applications/RouteFields';
import { getFieldMessages } from '../../../utils/errors';
import { getRequiredMessages, getRouteValues, hasStartDatePassed, ROUTE_FIELD_NAMES } from '../../../utils/wizard';
import StepFrame, { ContinueAction, StepHeading } from './StepFrame';

export default function RouteStep({ wizard, catalog }) {
  const { t } = useTranslation();
  const [hasAttempted, setHasAttempted] = useState(false);
  const { draft, today } = wizard;
  const values = getRouteValues(wizard.values, today);
  const requiredMessages = getRequiredMessages({ entryPost: values.entryPost }, t);
  const isStartDateOutdated = hasStartDatePassed({ ...draft, ...values }, today);

  const errors = {
    ...getFieldMessages(wizard.saveMutation.error),
    ...(hasAttempted && requiredMessages),
    ...(isStartDateOutdated && { startDate: t('route.startDatePassed') }),
  };

  function saveRoute() {
    setHasAttempted(true);
    if (requiredMessages.entryPost || isStartDateOutdated) return;
    wizard.saveStep(draft.kind === 'renewal' ? {} : values);
  }

  return (
    <StepFrame
      wizard={wizard}
      footer={<ContinueAction wizard={wizard} inlineFieldNames={ROUTE_FIELD_NAMES} onContinue={saveRoute} />}
    >
      <StepHeading title={t('wizard.route.title')} />
      <RouteFields
        application={draft}
        catalog={catalog}
        values={values}
        errors={errors}
        onChange={wizard.changeValues}
      />
    </StepFrame>
  );
}

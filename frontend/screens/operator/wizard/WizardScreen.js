import { usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button';
import FallbackScreen from '../../../components/FallbackScreen';
import Screen from '../../../components/Screen';
import StateView from '../../../components/StateView';
import { useApplicationQuery } from '../../../hooks/useApplications';
import { useCatalogQuery } from '../../../hooks/useCatalog';
import { useWizard } from '../../../hooks/useWizard';
import { STEPS } from '../../../utils/wizard';
import DocumentsStep from './DocumentsStep';
import PermitStep from './PermitStep';
import ReviewStep from './ReviewStep';
import RouteStep from './RouteStep';
import VehicleStep from './VehicleStep';

const STEP_COMPONENTS = {
  [STEPS.permit]: PermitStep,
  [STEPS.vehicle]: VehicleStep,
  [STEPS.route]: RouteStep,
  [STEPS.documents]: DocumentsStep,
  [STEPS.review]: ReviewStep,
};

export default function WizardScreen({ navigation, route }) {
  const { t } = useTranslation();
  const applicationId = route.params?.applicationId;
  const applicationQuery = useApplicationQuery(applicationId);
  const catalogQuery = useCatalogQuery();
  const wizard = useWizard(applicationId, applicationQuery.data);
  const wasSubmittedElsewhere =
    Boolean(wizard.draft) && wizard.draft.status !== 'draft' && wizard.submitMutation.isIdle;
  const isShowingStep = Boolean(catalogQuery.data) && !wasSubmittedElsewhere;

  // The header's back button and Android's both send GO_BACK, which moves to the previous step.
  usePreventRemove(isShowingStep && wizard.step > STEPS.permit, ({ data: { action } }) => {
    if (action.type === 'GO_BACK') wizard.openStep(wizard.step - 1);
    else navigation.dispatch(action);
  });

  if (!catalogQuery.data) return <FallbackScreen title={t('application.title')} query={catalogQuery} />;
  if (applicationId && !wizard.draft) return <FallbackScreen title={t('application.title')} query={applicationQuery} />;
  if (wasSubmittedElsewhere) {
    return (
      <Screen title={t('application.title')} onBack={() => navigation.goBack()}>
        <StateView
          icon="checkmark-done-outline"
          tone="info"
          title={t('wizard.submittedTitle')}
          message={t('wizard.submittedMessage')}
        >
          <Button
            title={t('payment.viewApplication')}
            onPress={() => navigation.replace('ApplicationDetail', { applicationId })}
          />
        </StateView>
      </Screen>
    );
  }

  const StepComponent = STEP_COMPONENTS[wizard.step];
  return <StepComponent wizard={wizard} catalog={catalogQuery.data} />;
}

import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import StatusChip from '../../components/applications/StatusChip';
import Button from '../../components/Button';
import DetailRow from '../../components/DetailRow';
import ErrorNotice from '../../components/ErrorNotice';
import FallbackScreen from '../../components/FallbackScreen';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import StateView from '../../components/StateView';
import WriteButton from '../../components/WriteButton';
import { useAlertPermission } from '../../hooks/useAlertPermission';
import { playErrorHaptic, playSuccessHaptic } from '../../hooks/useFeedback';
import { usePaymentFlow } from '../../hooks/usePayment';
import { findPaidPayment } from '../../utils/applications';
import { formatCurrency, joinDetails } from '../../utils/formatting';

const APPEARANCES = {
  idle: { icon: 'card-outline', tone: 'warning' },
  waiting: { icon: 'card-outline', tone: 'warning' },
  checking: { icon: 'sync-outline', tone: 'info' },
  paid: { icon: 'checkmark-circle-outline', tone: 'success' },
  failed: { icon: 'card-outline', tone: 'error' },
  pending: { icon: 'time-outline', tone: 'warning' },
};
const RESULT_PHASES = ['paid', 'failed', 'pending'];

function PaymentSummary({ application }) {
  const { t } = useTranslation();
  const paidPayment = findPaidPayment(application);

  return (
    <RowGroup>
      <DetailRow
        label={joinDetails(t(`permitTypes.${application.permitType}.name`), application.countryName)}
        value={formatCurrency(application.feeCents)}
      />
      {paidPayment && <DetailRow label={t('payment.reference')} value={paidPayment.gatewayRef} />}
      <DetailRow label={t('payment.status')}>
        <StatusChip status={application.status} />
      </DetailRow>
    </RowGroup>
  );
}

function PaymentActions({ flow: { phase, startPayment, checkPayment }, onOpenApplication, onClose }) {
  const { t } = useTranslation();

  if (phase === 'paid') {
    return (
      <>
        <Button title={t('payment.done')} onPress={onClose} />
        <Button title={t('payment.viewApplication')} variant="secondary" onPress={onOpenApplication} />
      </>
    );
  }
  if (phase === 'pending') {
    return (
      <>
        <WriteButton title={t('payment.checkAgain')} onPress={() => checkPayment()} />
        <WriteButton title={t('payment.reopenPage')} variant="secondary" onPress={() => startPayment()} />
      </>
    );
  }
  return (
    <>
      <WriteButton
        title={t(`payment.${phase}.action`)}
        isLoading={phase === 'waiting' || phase === 'checking'}
        onPress={() => startPayment()}
      />
      <Button title={t('payment.payLater')} variant="secondary" onPress={onClose} />
    </>
  );
}

export default function PaymentScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { applicationId, shouldStart } = route.params;
  const flow = usePaymentFlow(applicationId);
  const { status: alertStatus, requestPermission } = useAlertPermission();
  const { phase, application } = flow;

  // Without shouldStart, the gateway's return link opened this screen, and the flow asks for the result itself.
  const beginFlow = useEffectEvent(() => shouldStart && flow.startPayment());
  useEffect(() => {
    beginFlow();
  }, [applicationId]);

  useEffect(() => {
    if (phase === 'paid') playSuccessHaptic();
    if (phase === 'failed') playErrorHaptic();
  }, [phase]);

  // The operator now has an application to hear about, and the payment page no longer covers the prompt.
  const shouldRequestAlerts = RESULT_PHASES.includes(phase) && alertStatus === 'undetermined';
  useEffect(() => {
    if (shouldRequestAlerts) requestPermission();
  }, [shouldRequestAlerts, requestPermission]);

  function closePayment() {
    navigation.goBack();
  }

  if (!application) return <FallbackScreen title={t('payment.title')} query={flow.applicationQuery} />;

  const footer = (
    <>
      <ErrorNotice error={flow.error} />
      <PaymentActions
        flow={flow}
        onOpenApplication={() => navigation.popTo('ApplicationDetail', { applicationId })}
        onClose={closePayment}
      />
    </>
  );

  return (
    <Screen title={t('payment.title')} footer={footer} onClose={closePayment}>
      <StateView {...APPEARANCES[phase]} title={t(`payment.${phase}.title`)} message={t(`payment.${phase}.message`)}>
        <PaymentSummary application={application} />
      </StateView>
    </Screen>
  );
}

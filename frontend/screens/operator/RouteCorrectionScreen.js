import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import RouteFields from '../../components/applications/RouteFields';
import ErrorNotice from '../../components/ErrorNotice';
import FallbackScreen from '../../components/FallbackScreen';
import DiscardChangesGuard from '../../components/form/DiscardChangesGuard';
import Screen from '../../components/Screen';
import WriteButton from '../../components/WriteButton';
import { useApplicationQuery, useSaveDraftMutation } from '../../hooks/useApplications';
import { useCatalogQuery } from '../../hooks/useCatalog';
import { useGoBackWhen } from '../../hooks/useGoBackWhen';
import { getFieldMessages, getFormLevelError } from '../../utils/errors';
import { ROUTE_FIELD_NAMES } from '../../utils/wizard';

export default function RouteCorrectionScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { applicationId } = route.params;
  const applicationQuery = useApplicationQuery(applicationId);
  const catalogQuery = useCatalogQuery();
  const saveMutation = useSaveDraftMutation(applicationId);
  const [changes, setChanges] = useState({});
  useGoBackWhen(saveMutation.isSuccess);

  const queryWithoutData = [applicationQuery, catalogQuery].find((query) => !query.data);
  if (queryWithoutData) return <FallbackScreen title={t('corrections.route')} query={queryWithoutData} />;

  function saveRoute() {
    saveMutation.mutate(changes);
  }

  const footer = (
    <>
      <ErrorNotice error={getFormLevelError(saveMutation.error, ROUTE_FIELD_NAMES)} onRetry={saveRoute} />
      <WriteButton title={t('corrections.saveRoute')} isLoading={saveMutation.isPending} onPress={saveRoute} />
    </>
  );

  return (
    <Screen title={t('corrections.route')} footer={footer} onBack={() => navigation.goBack()}>
      <RouteFields
        application={applicationQuery.data}
        catalog={catalogQuery.data}
        values={{ ...applicationQuery.data, ...changes }}
        errors={getFieldMessages(saveMutation.error)}
        onChange={(change) => setChanges({ ...changes, ...change })}
      />
      <DiscardChangesGuard hasChanges={Object.keys(changes).length > 0 && !saveMutation.isSuccess} />
    </Screen>
  );
}

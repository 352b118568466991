import { useTranslation } from 'react-i18next';

import { useConnectivity } from '../hooks/useConnectivity';
import { getErrorMessage } from '../utils/errors';
import Button from './Button';
import ListSkeleton from './ListSkeleton';
import StateView from './StateView';

/** Stands in for the content of a query that has no data: loading, offline, or failed with Retry. */
export default function QueryFallback({ query }) {
  const { t } = useTranslation();
  const { isOffline } = useConnectivity();

  if (isOffline) {
    return (
      <StateView
        icon="cloud-offline-outline"
        tone="neutral"
        title={t('common.notSaved')}
        message={t('common.notSavedHint')}
      />
    );
  }
  if (!query.isError) return <ListSkeleton />;
  return (
    <StateView
      icon="alert-circle-outline"
      tone="error"
      title={t('common.loadFailed')}
      message={getErrorMessage(query.error, t)}
    >
      <Button
        title={t('common.retry')}
        variant="secondary"
        isLoading={query.isFetching}
        onPress={() => query.refetch()}
      />
    </StateView>
  );
}

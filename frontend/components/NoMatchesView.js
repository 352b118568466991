import { useTranslation } from 'react-i18next';

import StateView from './StateView';

export default function NoMatchesView() {
  const { t } = useTranslation();
  return (
    <StateView icon="search-outline" tone="neutral" title={t('search.noMatches')} message={t('search.noMatchesHint')} />
  );
}

import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { useCatalogQuery } from '../../hooks/useCatalog';
import { useFeedback } from '../../hooks/useFeedback';
import { colors } from '../../theme';
import AppText from '../AppText';
import Button from '../Button';
import IconTile from '../IconTile';
import ListRow from '../ListRow';
import QueryFallback from '../QueryFallback';
import RowGroup from '../RowGroup';
import Sheet from '../Sheet';

export default function AgencyContactSheet({ onClose }) {
  const { t } = useTranslation();
  const { showError } = useFeedback();
  const catalogQuery = useCatalogQuery();
  const agency = catalogQuery.data?.agency;

  function openUrl(url) {
    Linking.openURL(url).catch(() => showError({ code: 'no_app' }));
  }

  return (
    <Sheet
      title={t('account.contact')}
      footer={<Button title={t('common.close')} variant="secondary" onPress={onClose} />}
      onClose={onClose}
    >
      {agency ? (
        <>
          <AppText color={colors.textMuted}>{agency.name}</AppText>
          <RowGroup>
            <ListRow
              hasChevron
              leading={<IconTile icon="mail-outline" />}
              title={t('account.sendEmail')}
              subtitle={agency.email}
              onPress={() => openUrl(`mailto:${agency.email}`)}
            />
            {agency.phone ? (
              <ListRow
                hasChevron
                leading={<IconTile icon="call-outline" />}
                title={t('account.call')}
                subtitle={agency.phone}
                onPress={() => openUrl(`tel:${agency.phone.replace(/\s/g, '')}`)}
              />
            ) : null}
          </RowGroup>
        </>
      ) : (
        <QueryFallback query={catalogQuery} />
      )}
    </Sheet>
  );
}

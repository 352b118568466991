import { useNavigation, usePreventRemove, useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import ConfirmationSheet from '../ConfirmationSheet';

/** Asks before leaving a screen that has unsaved input. */
export default function DiscardChangesGuard({ hasChanges }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const route = useRoute();
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(hasChanges, (event) => {
    // A screen above this one can try to close both. The question needs its own screen behind it.
    if (!navigation.isFocused()) navigation.popTo(route.name, route.params);
    setBlockedAction(event.data.action);
  });

  function discardChanges() {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  }

  if (!blockedAction) return null;
  return (
    <ConfirmationSheet
      isDestructive
      icon="create-outline"
      title={t('discard.title')}
      message={t('discard.message')}
      confirmTitle={t('discard.confirm')}
      cancelTitle={t('discard.cancel')}
      onConfirm={discardChanges}
      onClose={() => setBlockedAction(null)}
    />
  );
}

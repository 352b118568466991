import { useTranslation } from 'react-i18next';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { useConnectivity } from '../hooks/useConnectivity';
import { colors } from '../theme';
import AppText from './AppText';
import Button from './Button';
import ErrorNotice from './ErrorNotice';
import Notice from './Notice';
import Sheet from './Sheet';

/** Asks before an action. With `mutation`, it shows that request's progress and error, and is disabled offline. */
export default function ConfirmationSheet({
  icon,
  title,
  message,
  confirmTitle,
  cancelTitle,
  isDestructive,
  mutation,
  onConfirm,
  onClose,
  children,
}) {
  const { t } = useTranslation();
  const { isOffline } = useConnectivity();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const isBlocked = Boolean(mutation) && isOffline;

  const footer = (
    <>
      {isBlocked ? (
        <Notice icon="cloud-offline-outline" message={t('errors.offline')} />
      ) : (
        <ErrorNotice error={mutation?.error} onRetry={onConfirm} />
      )}
      <Button
        title={confirmTitle}
        variant={isDestructive ? 'danger' : 'primary'}
        isLoading={mutation?.isPending}
        isDisabled={isBlocked}
        onPress={onConfirm}
      />
      {!isKeyboardVisible && <Button title={cancelTitle ?? t('common.cancel')} variant="secondary" onPress={onClose} />}
    </>
  );

  return (
    <Sheet icon={icon} tone={isDestructive ? 'error' : 'plain'} title={title} footer={footer} onClose={onClose}>
      {message ? <AppText color={colors.textMuted}>{message}</AppText> : null}
      {children}
    </Sheet>
  );
}

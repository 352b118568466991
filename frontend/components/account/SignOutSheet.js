import { useTranslation } from 'react-i18next';

import { useSession } from '../../context/SessionContext';
import ConfirmationSheet from '../ConfirmationSheet';

export default function SignOutSheet({ onClose }) {
  const { t } = useTranslation();
  const { user, hasSavedPermits, signOut } = useSession();

  return (
    <ConfirmationSheet
      icon="log-out-outline"
      title={t('signOut.title')}
      message={t(user?.profile || hasSavedPermits ? 'signOut.permitsWarning' : 'signOut.message')}
      confirmTitle={t('account.signOut')}
      onConfirm={() => signOut()}
      onClose={onClose}
    />
  );
}

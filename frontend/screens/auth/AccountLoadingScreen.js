import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import SignOutSheet from '../../components/account/SignOutSheet';
import Button from '../../components/Button';
import QueryFallback from '../../components/QueryFallback';
import Screen from '../../components/Screen';
import TextButton from '../../components/TextButton';
import { useSession } from '../../context/SessionContext';

/** Shown while a session has no stored user: a reviewer's data is never kept on the phone, and a cache can be lost. */
export default function AccountLoadingScreen({ navigation }) {
  const { t } = useTranslation();
  const { userQuery, hasSavedPermits } = useSession();
  const [isSigningOut, setIsSigningOut] = useState(false);

  const footer = (
    <>
      {hasSavedPermits && (
        <Button
          title={t('signIn.savedPermits')}
          icon="qr-code-outline"
          onPress={() => navigation.navigate('SavedPermits')}
        />
      )}
      <TextButton title={t('account.signOut')} onPress={() => setIsSigningOut(true)} />
    </>
  );

  return (
    <Screen title={t('appName')} footer={footer}>
      <QueryFallback query={userQuery} />
      {isSigningOut && <SignOutSheet onClose={() => setIsSigningOut(false)} />}
    </Screen>
  );
}

import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import ProfileFields from '../../components/account/ProfileFields';
import SignOutSheet from '../../components/account/SignOutSheet';
import AppText from '../../components/AppText';
import ErrorNotice from '../../components/ErrorNotice';
import DiscardChangesGuard from '../../components/form/DiscardChangesGuard';
import Screen from '../../components/Screen';
import TextButton from '../../components/TextButton';
import WriteButton from '../../components/WriteButton';
import { useSession } from '../../context/SessionContext';
import { useFeedback } from '../../hooks/useFeedback';
import { useGoBackWhen } from '../../hooks/useGoBackWhen';
import { useSaveProfileMutation } from '../../hooks/useProfile';
import { colors } from '../../theme';
import { getFormLevelError } from '../../utils/errors';
import { showFieldErrors } from '../../utils/forms';
import { joinPhoneNumber, splitPhoneNumber } from '../../utils/phoneNumbers';

const FIELD_NAMES = ['legalName', 'idNumber', 'phone', 'businessName', 'regNumber', 'taxNumber'];

function toFormValues(profile) {
  const values = Object.fromEntries(FIELD_NAMES.map((name) => [name, profile?.[name] ?? '']));
  const { country, number } = splitPhoneNumber(values.phone);
  return { ...values, phone: number, phoneCountry: country };
}

function toRequestBody({ phoneCountry, ...values }) {
  return { ...values, phone: joinPhoneNumber(phoneCountry, values.phone) };
}

/** Serves the ProfileSetup and ProfileEdit routes. After setup, the navigator itself moves on to Home. */
export default function ProfileFormScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { user } = useSession();
  const { showSuccess } = useFeedback();
  const form = useForm({ mode: 'onTouched', defaultValues: toFormValues(user?.profile) });
  const saveMutation = useSaveProfileMutation();
  const [isSigningOut, setIsSigningOut] = useState(false);
  const isSetup = route.name === 'ProfileSetup';
  useGoBackWhen(!isSetup && saveMutation.isSuccess);

  const saveProfile = form.handleSubmit((values) => {
    saveMutation.mutate(toRequestBody(values), {
      onSuccess: () => showSuccess(t('profile.saved')),
      onError: (error) => showFieldErrors(form, error),
    });
  });

  const footer = (
    <>
      <ErrorNotice error={getFormLevelError(saveMutation.error, FIELD_NAMES)} onRetry={saveProfile} />
      <WriteButton
        title={t(isSetup ? 'profile.saveAndContinue' : 'profile.save')}
        isLoading={saveMutation.isPending}
        onPress={saveProfile}
      />
    </>
  );

  return (
    <Screen
      isForm
      title={t(isSetup ? 'profile.setupTitle' : 'profile.editTitle')}
      footer={footer}
      onBack={isSetup ? undefined : () => navigation.goBack()}
    >
      <AppText color={colors.textMuted}>{t(isSetup ? 'profile.setupHint' : 'profile.editHint')}</AppText>
      <ProfileFields form={form} />
      {isSetup ? (
        <TextButton title={t('profile.switchAccount')} onPress={() => setIsSigningOut(true)} />
      ) : (
        <DiscardChangesGuard hasChanges={form.formState.isDirty && !saveMutation.isSuccess} />
      )}
      {isSigningOut && <SignOutSheet onClose={() => setIsSigningOut(false)} />}
    </Screen>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import EntranceView from '../../../components/EntranceView';
import ErrorNotice from '../../../components/ErrorNotice';
import IconButton from '../../../components/IconButton';
import Screen from '../../../components/Screen';
import Sheet from '../../../components/Sheet';
import StepBar from '../../../components/StepBar';
import WriteButton from '../../../components/WriteButton';
import { colors, spacing } from '../../../theme';
import { getFieldMessages, getFormLevelError } from '../../../utils/errors';
import { STEP_COUNT } from '../../../utils/wizard';

const ENTRANCE_OFFSET = 24;

export function StepHeading({ title, subtitle }) {
  return (
    <View style={styles.heading}>
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      {subtitle ? <AppText color={colors.textMuted}>{subtitle}</AppText> : null}
    </View>
  );
}

/** The Continue button, under what stops it: `message`, or a refusal that no field of `inlineFieldNames` shows. */
export function ContinueAction({ wizard: { saveMutation }, message, inlineFieldNames = [], onContinue }) {
  const { t } = useTranslation();
  const error = getFormLevelError(saveMutation.error, inlineFieldNames);
  const [fieldMessage] = Object.values(getFieldMessages(error));

  return (
    <>
      <ErrorNotice error={error} message={message || fieldMessage} onRetry={onContinue} />
      <WriteButton title={t('wizard.continue')} isLoading={saveMutation.isPending} onPress={onContinue} />
    </>
  );
}

function LeaveSheet({ wizard, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  const footer = (
    <>
      <ErrorNotice error={wizard.deleteMutation.error} onRetry={wizard.deleteDraft} />
      <Button title={t('wizard.keepDraft')} onPress={() => navigation.pop()} />
      <WriteButton
        title={t('wizard.deleteDraft')}
        variant="secondaryDanger"
        isLoading={wizard.deleteMutation.isPending}
        onPress={wizard.deleteDraft}
      />
    </>
  );

  return (
    <Sheet icon="create-outline" title={t('wizard.leaveTitle')} footer={footer} onClose={onClose}>
      <AppText color={colors.textMuted}>{t('wizard.leaveMessage')}</AppText>
    </Sheet>
  );
}

export default function StepFrame({ wizard, hasList, footer, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isLeaving, setIsLeaving] = useState(false);

  function closeWizard() {
    if (wizard.draft) setIsLeaving(true);
    else navigation.pop();
  }

  return (
    <Screen
      title={t('wizard.stepTitle', { step: wizard.step, stepCount: STEP_COUNT })}
      action={<IconButton icon="close" label={t('common.close')} onPress={closeWizard} />}
      subheader={<StepBar step={wizard.step} stepCount={STEP_COUNT} />}
      hasList={hasList}
      footer={footer}
      onBack={() => navigation.goBack()}
    >
      <EntranceView offsetX={ENTRANCE_OFFSET} style={hasList ? styles.list : styles.content}>
        {children}
      </EntranceView>
      {isLeaving && <LeaveSheet wizard={wizard} onClose={() => setIsLeaving(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.tight },
  list: { flex: 1 },
  content: { gap: spacing.medium },
});

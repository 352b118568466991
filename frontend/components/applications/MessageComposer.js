import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useConnectivity } from '../../hooks/useConnectivity';
import { useSendMessageMutation } from '../../hooks/useMessages';
import { sizes, spacing } from '../../theme';
import { getFieldMessages } from '../../utils/errors';
import { formatInteger } from '../../utils/formatting';
import ErrorNotice from '../ErrorNotice';
import BareTextInput from '../form/BareTextInput';
import DiscardChangesGuard from '../form/DiscardChangesGuard';
import { controlStyles } from '../form/Field';
import FieldError from '../form/FieldError';
import IconButton from '../IconButton';
import Spinner from '../Spinner';

const MAX_BODY_LENGTH = 2000;

export default function MessageComposer({ applicationId, placeholder, inputRef }) {
  const { t } = useTranslation();
  const { isOffline } = useConnectivity();
  const sendMutation = useSendMessageMutation(applicationId);
  const [text, setText] = useState('');
  const body = text.trim();
  const excessLength = body.length - MAX_BODY_LENGTH;

  function changeText(newText) {
    if (sendMutation.isError) sendMutation.reset();
    setText(newText);
  }

  function sendMessage() {
    // What was typed while the request was in flight stays in the field.
    const removeSentText = (currentText) =>
      currentText.startsWith(text) ? currentText.slice(text.length) : currentText;
    sendMutation.mutate(body, { onSuccess: () => setText(removeSentText) });
  }

  return (
    <>
      <View style={[controlStyles.box, styles.box, excessLength > 0 && controlStyles.invalid]}>
        <BareTextInput
          ref={inputRef}
          multiline
          aria-label={placeholder}
          placeholder={placeholder}
          value={text}
          onChangeText={changeText}
          style={styles.input}
        />
        {sendMutation.isPending ? (
          <Spinner label={t('messages.sending')} style={styles.spinner} />
        ) : (
          <IconButton
            icon="arrow-up"
            variant="primary"
            label={t('messages.send')}
            isDisabled={isOffline || !body || excessLength > 0}
            onPress={sendMessage}
          />
        )}
      </View>
      <FieldError
        message={
          excessLength > 0 &&
          t('messages.tooLong', { limit: formatInteger(MAX_BODY_LENGTH), excess: formatInteger(excessLength) })
        }
      />
      <ErrorNotice
        error={sendMutation.error}
        message={getFieldMessages(sendMutation.error).body}
        onRetry={sendMessage}
      />
      <DiscardChangesGuard hasChanges={body !== ''} />
    </>
  );
}

const styles = StyleSheet.create({
  box: { paddingRight: 6, borderWidth: 1 },
  input: { alignSelf: 'center', maxHeight: 140, paddingVertical: spacing.small },
  spinner: { width: sizes.touchTarget },
});

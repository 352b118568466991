import { useTranslation } from 'react-i18next';

import { useErrorAnnouncement } from '../hooks/useErrorAnnouncement';
import { getErrorMessage, isRetryableError } from '../utils/errors';
import Notice from './Notice';

/** Shows `message`, or the message of a failed request. It offers Retry where a second attempt can succeed. */
export default function ErrorNotice({ error, message, onRetry }) {
  const { t } = useTranslation();
  const text = message ?? (error && getErrorMessage(error, t));
  useErrorAnnouncement(text);
  if (!text) return null;

  const canRetry = onRetry && error && isRetryableError(error);
  const action = canRetry ? { title: t('common.retry'), onPress: onRetry } : undefined;
  return <Notice role="alert" icon="alert-circle-outline" tone="error" message={text} action={action} />;
}

import { useErrorAnnouncement } from '../../hooks/useErrorAnnouncement';
import { colors } from '../../theme';
import AppText from '../AppText';

export default function FieldError({ message }) {
  useErrorAnnouncement(message);
  if (!message) return null;

  return (
    <AppText role="alert" variant="captionStrong" color={colors.danger}>
      {message}
    </AppText>
  );
}

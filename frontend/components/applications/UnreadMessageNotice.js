import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Notice from '../Notice';

/** Points at the thread, which is at the end of the screen. It outlasts the read receipt, which is sent on arrival. */
export default function UnreadMessageNotice({ application, scrollRef }) {
  const { t } = useTranslation();
  const [isShown, setIsShown] = useState(false);
  if (application.hasUnreadMessages && !isShown) setIsShown(true);
  if (!isShown) return null;

  const action = { title: t('messages.read'), onPress: () => scrollRef.current.scrollToEnd() };
  return <Notice tone="info" icon="chatbubble-outline" message={t('messages.unreadNotice')} action={action} />;
}

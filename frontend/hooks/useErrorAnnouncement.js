import { useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo } from 'react-native';

import { playErrorHaptic } from './useFeedback';

/** Announces an error once when it appears, and not again while its text follows the typing. */
export function useErrorAnnouncement(message) {
  const hasMessage = Boolean(message);

  const announceError = useEffectEvent(() => {
    playErrorHaptic();
    AccessibilityInfo.announceForAccessibility(message);
  });

  useEffect(() => {
    if (hasMessage) announceError();
  }, [hasMessage]);
}

import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { showMessage } from 'react-native-flash-message';

import { getErrorMessage } from '../utils/errors';

const ERROR_DURATION_MS = 5000;

export function playSuccessHaptic() {
  notificationAsync(NotificationFeedbackType.Success);
}

export function playErrorHaptic() {
  notificationAsync(NotificationFeedbackType.Error);
}

function showFlashMessage(options) {
  showMessage(options);
  AccessibilityInfo.announceForAccessibility(options.message);
}

/** Reports the result of an action that has no form to show it in. */
export function useFeedback() {
  const { t } = useTranslation();

  return useMemo(
    () => ({
      showSuccess(message) {
        playSuccessHaptic();
        showFlashMessage({ message, type: 'success' });
      },
      showError(error) {
        playErrorHaptic();
        showFlashMessage({ message: getErrorMessage(error, t), type: 'danger', duration: ERROR_DURATION_MS });
      },
    }),
    [t],
  );
}

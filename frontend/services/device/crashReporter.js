import { getCrashlytics, recordError, setUserId } from '@react-native-firebase/crashlytics';

import { redactError } from '../errorRedaction';

// This call installs Crashlytics' handler for uncaught errors; the wrapper gives that handler redacted errors only.
const crashlytics = getCrashlytics();
const handleUncaughtError = ErrorUtils.getGlobalHandler();
// Collection is off in a debug build, where the developer needs the message.
if (crashlytics.isCrashlyticsCollectionEnabled) {
  ErrorUtils.setGlobalHandler((error, isFatal) => handleUncaughtError(redactError(error), isFatal));
}

export const crashReporter = {
  recordError: (error) => recordError(crashlytics, redactError(error)),
  setUserId: (userId) => setUserId(crashlytics, userId ?? ''),
};

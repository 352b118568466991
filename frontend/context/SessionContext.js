import { useQuery } from '@tanstack/react-query';
import { createContext, useContext, useEffect, useMemo, useState, useSyncExternalStore } from 'react';

import { getPaymentTarget } from '../services/links';
import { getMeOptions } from '../services/queries/accountQueries';
import { queryKeys } from '../services/queries/queryKeys';
import { AccountSync } from './AccountSync';
import { useAppRuntime } from './ServicesContext';

const SessionContext = createContext(null);

function useIncomingLinks(runtime) {
  useEffect(() => {
    const { browser, redirectUris, crashReporter } = runtime.services;

    function handleLink(url) {
      if (!url) return;
      const paymentTarget = getPaymentTarget(url, redirectUris.payment);
      if (paymentTarget) runtime.externalTargets.post(paymentTarget);
      else runtime.signInFlow.handleLink(url);
    }

    browser.getInitialLink().then(handleLink, crashReporter.recordError);
    return browser.onLink(handleLink);
  }, [runtime]);
}

function RestoredSessionProvider({ children }) {
  const runtime = useAppRuntime();
  const { session, signInFlow, queryClient } = runtime;
  const { token, role } = useSyncExternalStore(session.subscribe, session.getState);
  const signInState = useSyncExternalStore(signInFlow.subscribe, signInFlow.getState);
  const isSignedIn = token !== null;

  const { data: user, error, isFetching, refetch } = useQuery({ ...getMeOptions(runtime), enabled: isSignedIn });
  // Only a missing user makes the request's state visible, so a routine refetch renders no consumer again.
  const userError = user ? null : error;
  const isFetchingUser = !user && isFetching;
  const hasSavedPermits = !(isSignedIn && user) && queryClient.getQueryData(queryKeys.currentPermits)?.length > 0;

  useIncomingLinks(runtime);

  const value = useMemo(
    () => ({
      isSignedIn,
      user: (isSignedIn && user) || null,
      // For a session with no stored user: a reviewer's, or one whose cache was lost.
      userQuery: { error: userError, isError: userError !== null, isFetching: isFetchingUser, refetch },
      hasSavedPermits,
      signIn: signInFlow.signIn,
      isSigningIn: signInState.activeStepCount > 0,
      signInError: signInState.error,
      signOut: session.endSession,
    }),
    [isSignedIn, user, userError, isFetchingUser, refetch, hasSavedPermits, signInFlow, signInState, session],
  );

  return (
    <SessionContext value={value}>
      {children}
      {isSignedIn && <AccountSync key={token} isOperator={role === 'operator'} hasProfile={Boolean(user?.profile)} />}
    </SessionContext>
  );
}

/** Renders its children once the session and the cache are restored from the phone. It awaits no request. */
export function SessionProvider({ children }) {
  const { session } = useAppRuntime();
  const [restoration, setRestoration] = useState({ isComplete: false, error: null });

  useEffect(() => {
    session.restoreSession().then(
      () => setRestoration({ isComplete: true, error: null }),
      (error) => setRestoration({ isComplete: false, error }),
    );
  }, [session]);

  // An unreadable secure store is not a signed-out user. The error boundary offers a restart, with the data intact.
  if (restoration.error) throw restoration.error;
  return restoration.isComplete ? <RestoredSessionProvider>{children}</RestoredSessionProvider> : null;
}

export function useSession() {
  return useContext(SessionContext);
}

import { getAppRuntime } from './appRuntime';
import { catchUpOnNotifications } from './push/alerts';
import { getCurrentApplicationsOptions } from './queries/applicationQueries';
import { refetchQuery } from './queries/cacheUpdates';
import { getCurrentPermitsOptions } from './queries/permitQueries';

/** Refreshes an operator's stored permits and shows missed alerts, with no screen. Resolves to whether it succeeded. */
export async function runBackgroundSync(services) {
  const runtime = getAppRuntime(services);
  const { session, queryClient, persister } = runtime;
  try {
    await session.restoreSession();
    if (!session.isOperator()) return true;

    // The permit is on disk before the alert that announces it.
    const permits = await refetchQuery(queryClient, getCurrentPermitsOptions(runtime));
    await persister.waitForSave();
    await Promise.all([
      catchUpOnNotifications(runtime),
      refetchQuery(queryClient, getCurrentApplicationsOptions(runtime)),
    ]);
    await persister.waitForSave();
    return permits !== undefined;
  } catch {
    // The secure store is locked or the server is unreachable; the system schedules the next run.
    return false;
  }
}

import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK_NAME = 'tsela-background-sync';
// The shortest interval that Android allows. Both systems treat it as a lower bound.
const MINIMUM_INTERVAL_MINUTES = 15;

/** Must run at module scope in the entry point: the system starts the task with no component mounted. */
export async function registerBackgroundTask(runTask) {
  defineTask(TASK_NAME, async () => ((await runTask()) ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed));
  await registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES });
}

const tasks = [];

/** Runs `task` after the current test, once the app is unmounted. */
export function addCleanupTask(task) {
  tasks.push(task);
}

export async function runCleanupTasks() {
  while (tasks.length > 0) await tasks.pop()();
}

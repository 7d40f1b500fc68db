import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { account } from './account';
import { openDriverSync } from './driver-sync';

const TASK = 'send-unsent-work';

/** The least that Android allows. The system decides when the task really runs, and whether. */
const MINUTES_BETWEEN_RUNS = 15;

// At module scope, because the system may start the app for this alone and render nothing.
defineTask(TASK, async () => {
  await account.load();
  const connection = account.connection.value;
  if (connection) {
    const sync = await openDriverSync(connection);
    await sync.flush();
  }
  return BackgroundTaskResult.Success;
});

/** Asks the system to do what it can for unsent work while the app is closed. */
export async function protectUnsentWork(): Promise<void> {
  await registerTaskAsync(TASK, { minimumInterval: MINUTES_BETWEEN_RUNS });
}

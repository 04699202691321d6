import { loadAsync as loadFonts } from 'expo-font';

import { createQueryClient } from './createQueryClient';
import { createReminderScheduler } from './features/reminders/createReminderScheduler';
import { getSettingsQueryOptions } from './features/settings/settingsHooks';
import { connectDatabase } from './lib/database/connectDatabase';
import { fontAssets } from './theme/fontAssets';

/** Prepares everything that the first screen needs. Rejects when the database cannot be opened. */
export async function startApp(deviceServices) {
  const { openDatabase, notifier, clock } = deviceServices;
  await loadFonts(fontAssets);
  const database = await connectDatabase(openDatabase);
  const reminderScheduler = createReminderScheduler({ database, notifier, clock });
  const queryClient = createQueryClient(reminderScheduler);
  await queryClient.fetchQuery(getSettingsQueryOptions(database));
  return { services: { ...deviceServices, database, reminderScheduler }, queryClient };
}

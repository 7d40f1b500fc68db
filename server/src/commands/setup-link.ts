import { createSetupLink } from '../features/accounts/setup';
import { publicUrlOf, type Settings } from '../settings';
import { openDatabase } from './install';

export async function printSetupLink(settings: Settings): Promise<void> {
  const db = await openDatabase(settings);
  try {
    console.log(await createSetupLink(db, publicUrlOf(settings, settings.PORT), Date.now()));
  } finally {
    await db.destroy();
  }
}

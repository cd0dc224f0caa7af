import {openDatabase} from '../services/db/drivers/openDatabase';
import {
  NewerDatabaseError,
  NoStorageError,
} from '../services/db/engine/openErrors';
import {systemServices} from '../services/device/system';
import {rescueBackup} from './backup/exportBackup';

export const rescue = async () =>
  rescueBackup(await openDatabase(), systemServices());

/** Why the app could not start. */
export function troubleOf(error: unknown) {
  if (error instanceof NewerDatabaseError) {
    return 'newer';
  }
  return error instanceof NoStorageError ? 'noStorage' : 'failed';
}

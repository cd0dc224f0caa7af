import {openDatabase} from '../src/services/db/drivers/openDatabase';

// SQLite starts while the app's code loads, as on a phone. The app asks for the
// database again, and shows any failure then.
openDatabase().catch(() => undefined);
import('./showApp');

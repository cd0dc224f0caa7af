import {onWatchCall} from '../../services/companion/companion';
import {launch} from '../launch';
import {serveWatch} from './start';

export function registerCompanionTasks() {
  onWatchCall(async () => serveWatch(await launch()));
}

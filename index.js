import {AppRegistry} from 'react-native';
import {App} from './App';
import {name} from './app.json';
import {registerCompanionTasks} from './src/store/companion/background';
import {registerReminderEvents} from './src/store/reminders/background';

registerReminderEvents();
registerCompanionTasks();
AppRegistry.registerComponent(name, () => App);

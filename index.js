import {useLayoutEffect} from 'react';
import {AppRegistry} from 'react-native';
import {App} from './App';
import {name} from './app.json';
import {noteLaunch} from './src/services/device/address';
import {registerCompanionTasks} from './src/store/companion/background';
import {registerReminderEvents} from './src/store/reminders/background';

// The system can start any of these with no window.
registerReminderEvents();
registerCompanionTasks();

/** `launchLink` comes from SceneDelegate.swift. */
function Root({launchLink}) {
  useLayoutEffect(() => noteLaunch(launchLink), [launchLink]);
  return <App />;
}

AppRegistry.registerComponent(name, () => Root);

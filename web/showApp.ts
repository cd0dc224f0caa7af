import {AppRegistry} from 'react-native';
import {App} from '../App';
import {name} from '../app.json';
import {i18n} from '../src/i18n';
// App would ask for the first screen's code only after this file had run.
import '../src/navigation/Planner';

i18n.on('languageChanged', language => {
  document.documentElement.lang = language;
});

// An update removes the files of screens that this page has not loaded yet.
navigator.serviceWorker?.addEventListener('controllerchange', () =>
  addEventListener('vite:preloadError', () => location.reload()),
);

AppRegistry.registerComponent(name, () => App);
AppRegistry.runApplication(name, {rootTag: document.getElementById('root')});

import {useLayoutEffect} from 'react';
import {AppRegistry} from 'react-native';
import {App} from './App';
import {name} from './app.json';
import {noteLaunch} from './src/services/device/address';
import {registerBackgroundWork} from './src/store/background/register';

registerBackgroundWork();

/** `launchLink` comes from SceneDelegate.swift. */
function Root({launchLink}) {
  useLayoutEffect(() => noteLaunch(launchLink), [launchLink]);
  return <App />;
}

AppRegistry.registerComponent(name, () => Root);

import {createElement} from 'react';
import {AppRegistry} from 'react-native';
import {App} from './App';
import {name as appName} from './app.json';
import {createDevice} from './src/services/device/createDevice';
import {prepareLaunch} from './src/services/launch';

const launch = prepareLaunch(createDevice(), Date.now);

AppRegistry.registerComponent(appName, () => () => createElement(App, launch));

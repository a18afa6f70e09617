/* eslint-env browser */
import {AppRegistry, BackHandler} from 'react-native';
import {name as appName} from '../app.json';
import '../index';

// react-native-modal listens for Android's back button, which the browser's
// BackHandler logs as an error. Escape closes a modal here.
BackHandler.addEventListener = () => ({remove() {}});

AppRegistry.runApplication(appName, {rootTag: document.getElementById('root')});

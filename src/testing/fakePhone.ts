import type {Device} from '../services/device/device';
import {createNativeNotifee} from './nativeNotifee';

/**
 * Loads a phone's real adapters, and their libraries' JavaScript, over native
 * stand-ins. `modules` are the optional ones; `prepare` runs before the launch.
 */
export function bootPhone(
  os: 'android' | 'ios',
  modules: Record<string, object> = {},
  prepare?: (notifee: ReturnType<typeof createNativeNotifee>) => void,
) {
  jest.resetModules();
  jest.doMock('@react-native-async-storage/async-storage', () =>
    require('@react-native-async-storage/async-storage/jest'),
  );
  const native: typeof import('react-native') = require('react-native');
  const notifee = createNativeNotifee(os);
  const clipboard = {
    setString: jest.fn(),
    addListener() {},
    removeListeners() {},
  };
  native.Platform.OS = os;
  Object.assign(native.NativeModules, modules, {
    NotifeeApiModule: notifee.nativeModule,
    RNCClipboard: clipboard,
  });
  const headlessTasks = jest.spyOn(native.AppRegistry, 'registerHeadlessTask');
  prepare?.(notifee);
  const device: Device = require(
    `../services/device/createDevice.${os}.ts`,
  ).createDevice();
  return {device, notifee, clipboard, native, headlessTasks};
}

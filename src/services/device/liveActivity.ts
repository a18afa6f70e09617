import {type TurboModule, TurboModuleRegistry} from 'react-native';
import type {LiveStatusContent} from '../../types/device';
import type {LiveStatus} from './device';

/** The app's own Swift module over ActivityKit. */
interface LiveStatusModule extends TurboModule {
  isSupported(): Promise<boolean>;
  /** Starts an activity, or updates the one that is running. */
  show(content: LiveStatusContent): Promise<void>;
  end(): Promise<void>;
}

/** The live status of iOS. Without the module there is no support. */
export function createLiveActivity(): LiveStatus {
  const native = TurboModuleRegistry.get<LiveStatusModule>('LiveStatusModule');
  const show = async (content: LiveStatusContent): Promise<void> =>
    native?.show(content);
  return {
    isSupported: async () => native?.isSupported() ?? false,
    start: show,
    update: show,
    end: async () => native?.end(),
  };
}

import type { KeyValueStore } from '../engine/storage';
import type { Spec as AppGroupModule } from './NativeAppGroup';

/** Copies each written string to the App Group, where the iOS keyboard reads it. */
export function mirrorToAppGroup(
  store: KeyValueStore,
  appGroup: AppGroupModule,
): KeyValueStore {
  return {
    ...store,
    setString(key, value) {
      if (!appGroup.mirrorSetting(key, value)) {
        throw new Error(`Cannot write key "${key}" to the App Group`);
      }
      store.setString(key, value);
    },
  };
}

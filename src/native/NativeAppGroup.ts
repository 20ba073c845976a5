import type { TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

/** The files that the app shares with the iOS keyboard, which only reads them. */
export interface Spec extends TurboModule {
  /** Copies one entry of the `settings` store. Synchronous; returns false if the write failed. */
  mirrorSetting(key: string, value: string): boolean;
  /** Replaces the transcript file. */
  writeTranscript(json: string): Promise<void>;
  /** Resolves also if there is no transcript file. */
  deleteTranscript(): Promise<void>;
}

/** Null on Android, where the keyboard opens the `settings` store itself. */
export default TurboModuleRegistry.get<Spec>('SantaliAppGroup');

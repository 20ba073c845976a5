import type { TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  /** Plays the bundled `audio/<clipName>.m4a`. Resolves when it ends or is stopped. */
  playClip(clipName: string): Promise<void>;
  stop(): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('SantaliAudio');

import type { CodegenTypes, TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  /** Never records and never prompts. */
  getStatus(): Promise<{
    isOnline: boolean;
    hasRecognizer: boolean;
    hasPermission: boolean;
  }>;
  /** Prompts for speech recognition and the microphone. Resolves to whether both are granted. */
  requestPermission(): Promise<boolean>;
  /** Cancels a running session, then records. `onFinal` or `onError` ends the session. */
  start(languageTag: string): void;
  /** Stops recording; `onFinal` or `onError` follows. */
  stop(): void;
  /** Stops recording; no event follows. */
  cancel(): void;
  /** iOS reports no speech activity: a partial transcript is the only sign of it. */
  readonly onPartial: CodegenTypes.EventEmitter<string>;
  readonly onFinal: CodegenTypes.EventEmitter<string>;
  /** The value is a `SpeechErrorCode`. */
  readonly onError: CodegenTypes.EventEmitter<string>;
}

/** Null on Android, where the keyboard records. */
export default TurboModuleRegistry.get<Spec>('SantaliSpeech');

import type { CodegenTypes, TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  getStatus(): Promise<{ isEnabled: boolean; isSelected: boolean }>;
  openSystemSettings(): Promise<void>;
  /** Rejects on iOS. */
  showPicker(): Promise<void>;
  /** Android: the app's window gained focus. iOS: the input mode changed. */
  readonly onStatusChange: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('SantaliInputMethod');

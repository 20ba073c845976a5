import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import {
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
} from 'react-native-safe-area-context';

import { App } from '../../src/App';
import type { EngineHost } from '../../src/engine/protocol';
import { useObservable } from '../../src/hooks/useObservable';
import type { Observable } from '../../src/services/observable';
import type { PlatformServices } from '../../src/services/platform';
import type { FakeDevice } from '../fakes/fakeDevice';
import type { FieldKind } from '../headless/fieldPresets';
import { SystemKeyboard } from './SystemKeyboard';

/** A status bar and a gesture bar. */
const INSETS = { top: 24, bottom: 12, left: 0, right: 0 };

interface PhoneProps {
  device: FakeDevice;
  services: PlatformServices;
  loadModel: EngineHost['loadModel'];
  fieldKind: Observable<FieldKind | undefined>;
}

export function Phone({
  device,
  services,
  loadModel,
  fieldKind,
}: PhoneProps): ReactElement {
  const { width, height } = useWindowDimensions();
  return (
    <div className="phone">
      <SafeAreaFrameContext.Provider value={{ x: 0, y: 0, width, height }}>
        <SafeAreaInsetsContext.Provider value={INSETS}>
          <App services={services} />
        </SafeAreaInsetsContext.Provider>
      </SafeAreaFrameContext.Provider>
      <SystemKeyboard
        device={device}
        loadModel={loadModel}
        fieldKind={useObservable(fieldKind)}
      />
    </div>
  );
}

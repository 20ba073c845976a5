import type { Root } from 'react-dom/client';

import { createObservable } from '../../src/services/observable';
import { FONT_FAMILIES } from '../../src/styles/tokens';
import { createFakeDevice } from '../fakes/fakeDevice';
import { fetchModels } from './assets';
import { addBrowserFeedback } from './browserServices';
import { persistStores } from './persistStores';
import { Phone } from './Phone';
import type { PreviewOptions } from './previewOptions';

function setFontScale(fontScale: number): void {
  document.documentElement.style.setProperty('--font-scale', String(fontScale));
}

/** Runs the app on a fake device that fills the window. */
export async function startPhone(
  root: Root,
  options: PreviewOptions,
): Promise<void> {
  const device = createFakeDevice(options);
  const fieldKind = createObservable(options.fieldKind);
  if (options.isPersistent) {
    persistStores(device);
  }
  setFontScale(options.fontScale ?? 1);
  document.addEventListener('visibilitychange', () =>
    device.isForeground.setValue(!document.hidden),
  );
  window.preview = { device, setFieldKind: fieldKind.setValue, setFontScale };

  const loadModel = await fetchModels();
  await Promise.all(
    Object.values(FONT_FAMILIES).map(family =>
      document.fonts.load(`16px "${family}"`),
    ),
  );
  root.render(
    <Phone
      device={device}
      services={addBrowserFeedback(device.services)}
      loadModel={loadModel}
      fieldKind={fieldKind}
    />,
  );
}

import type { FakeDevice, FakeDeviceOptions } from '../fakes/fakeDevice';
import type { FieldKind } from '../headless/fieldPresets';

export interface PreviewOptions extends FakeDeviceOptions {
  fontScale?: number;
  /** Makes every field report this kind to the keyboard, in place of its own. */
  fieldKind?: FieldKind;
  /** Keeps the stores in the browser's storage across reloads. */
  isPersistent?: boolean;
}

/** What the page inside the phone exposes to the controls and to browser tests. */
export interface PreviewApi {
  device: FakeDevice;
  setFieldKind(fieldKind: FieldKind | undefined): void;
  setFontScale(fontScale: number): void;
}

declare global {
  interface Window {
    preview: PreviewApi;
  }
}

export const OPTIONS_PARAMETER = 'phone';

/** Returns the query string of the page that shows the phone alone. */
export function createPhoneQuery(options: PreviewOptions): string {
  return `?${new URLSearchParams({
    [OPTIONS_PARAMETER]: JSON.stringify(options),
  })}`;
}

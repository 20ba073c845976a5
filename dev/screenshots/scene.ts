import type { Page } from 'playwright-core';

import type { UiLanguage } from '../../src/engine/settings';
import type { PhoneOptions } from '../browser/browser';

export const LANDSCAPE = { width: 740, height: 360 };
/** The input method's status once setup is finished. */
export const SELECTED_STATUS = { isEnabled: true, isSelected: true };

/** One state of one screen. Each file in `scenes/` exports them as `SCENES`. */
export interface Scene {
  name: string;
  /** Merged over the variant's options. */
  options?: PhoneOptions;
  /** Leads from Home to the state. */
  preparePage?: (page: Page, uiLanguage: UiLanguage) => Promise<void>;
}

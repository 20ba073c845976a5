import type { Page } from 'playwright-core';

import type { UiLanguage } from '../../src/engine/settings';
import type { PhoneOptions } from '../browser/browser';

/** One state of one screen. Each file in `scenes/` exports them as `SCENES`. */
export interface Scene {
  name: string;
  /** Merged over the variant's options. */
  options?: PhoneOptions;
  /** Leads from Home to the state. */
  prepare?: (page: Page, uiLanguage: UiLanguage) => Promise<void>;
}

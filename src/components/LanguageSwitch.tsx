import type { ReactElement } from 'react';

import { useStrings, useUiLanguage } from '../context/UiLanguageContext';
import { SETTING_OPTIONS } from '../engine/settings';
import { useUpdateSettings } from '../hooks/useUpdateSettings';
import {
  commonStrings,
  UI_LANGUAGE_NAMES,
} from '../localization/commonStrings';
import { SegmentedControl } from './SegmentedControl';

/** Chooses the interface language. Both names always show in their own scripts. */
export function LanguageSwitch(): ReactElement {
  const strings = useStrings(commonStrings);
  const selectedLanguage = useUiLanguage();
  const updateSettings = useUpdateSettings();
  return (
    <SegmentedControl
      label={strings.interfaceLanguage}
      values={SETTING_OPTIONS.uiLanguage}
      labels={UI_LANGUAGE_NAMES}
      selectedValue={selectedLanguage}
      onSelect={uiLanguage => updateSettings({ uiLanguage })}
    />
  );
}

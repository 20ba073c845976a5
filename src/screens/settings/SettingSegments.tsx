import type { ReactElement } from 'react';

import { SegmentedControl } from '../../components/SegmentedControl';
import { SETTING_OPTIONS, type Settings } from '../../engine/settings';
import { useSettings } from '../../hooks/useSettings';
import { useUpdateSettings } from '../../hooks/useUpdateSettings';

export type SegmentedSettingName =
  | 'theme'
  | 'olChikiArrangement'
  | 'keyboardHeight'
  | 'oneHandedMode';

export interface SettingSegmentsProps<Name extends SegmentedSettingName> {
  settingName: Name;
  label: string;
  labels: Record<Settings[Name], string>;
}

/** A segmented control that shows and changes one setting. */
export function SettingSegments<Name extends SegmentedSettingName>({
  settingName,
  label,
  labels,
}: SettingSegmentsProps<Name>): ReactElement {
  const selectedValue = useSettings()[settingName];
  const updateSettings = useUpdateSettings();
  const options: { [Key in SegmentedSettingName]: readonly Settings[Key][] } =
    SETTING_OPTIONS;
  return (
    <SegmentedControl<Settings[Name]>
      label={label}
      values={options[settingName]}
      labels={labels}
      selectedValue={selectedValue}
      onSelect={value => updateSettings({ [settingName]: value })}
    />
  );
}

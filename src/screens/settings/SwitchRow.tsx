import type { ReactElement } from 'react';

import type { SettingName, Settings } from '../../engine/settings';
import { useSettings } from '../../hooks/useSettings';
import { useUpdateSettings } from '../../hooks/useUpdateSettings';
import { PreferenceRow, type PreferenceRowProps } from './PreferenceRow';
import { SwitchIndicator } from './SwitchIndicator';

type BooleanSettingName = {
  [Name in SettingName]: Settings[Name] extends boolean ? Name : never;
}[SettingName];

interface SwitchRowProps
  extends Pick<PreferenceRowProps, 'label' | 'icon' | 'detail'> {
  settingName: BooleanSettingName;
}

export function SwitchRow({
  settingName,
  ...rowProps
}: SwitchRowProps): ReactElement {
  const isOn = useSettings()[settingName];
  const updateSettings = useUpdateSettings();
  return (
    <PreferenceRow
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      onPress={() => updateSettings({ [settingName]: !isOn })}
      accessory={<SwitchIndicator isOn={isOn} />}
    />
  );
}

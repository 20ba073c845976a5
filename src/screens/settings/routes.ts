import type { StackScreenProps } from '@react-navigation/stack';

import type { Credit } from '../../services/settings/credits';

export type SettingsParamList = {
  SettingsList: undefined;
  KeyboardLayout: undefined;
  About: undefined;
  Credits: undefined;
  License: { credit: Credit };
};

export type SettingsScreenProps<RouteName extends keyof SettingsParamList> =
  StackScreenProps<SettingsParamList, RouteName>;

import { createStackNavigator } from '@react-navigation/stack';
import type { ReactElement } from 'react';

import { useStackOptions } from '../../navigation/useStackOptions';
import { AboutAndPrivacyScreen } from './AboutAndPrivacyScreen';
import { CreditsScreen } from './CreditsScreen';
import { KeyboardLayoutScreen } from './KeyboardLayoutScreen';
import { LicenseScreen } from './LicenseScreen';
import type { SettingsParamList } from './routes';
import { SettingsListScreen } from './SettingsListScreen';

const Stack = createStackNavigator<SettingsParamList>();

export function SettingsTab(): ReactElement {
  return (
    <Stack.Navigator screenOptions={useStackOptions()}>
      <Stack.Screen name="SettingsList" component={SettingsListScreen} />
      <Stack.Screen name="KeyboardLayout" component={KeyboardLayoutScreen} />
      <Stack.Screen name="About" component={AboutAndPrivacyScreen} />
      <Stack.Screen name="Credits" component={CreditsScreen} />
      <Stack.Screen name="License" component={LicenseScreen} />
    </Stack.Navigator>
  );
}

import { useNavigation, type NavigationProp } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ProgressBar } from '../../components/ProgressBar';
import { usePlatform } from '../../context/PlatformContext';
import { useTheme } from '../../context/ThemeContext';
import { useToast } from '../../context/ToastContext';
import { useStrings, useUiLanguage } from '../../context/UiLanguageContext';
import { homeStrings } from '../../localization/homeStrings';
import { formatNumber } from '../../localization/numbers';
import type { TabParamList } from '../../navigation/routes';
import type { InputMethodStatus } from '../../services/platform';
import { SetupStep } from './SetupStep';

const STEP_COUNT = 2;

interface SetupCardProps {
  status: InputMethodStatus;
  onFocusTestField: () => void;
}

export function SetupCard({
  status,
  onFocusTestField,
}: SetupCardProps): ReactElement {
  const { tw } = useTheme();
  const { platform, inputMethod } = usePlatform();
  const navigation = useNavigation<NavigationProp<TabParamList>>();
  const strings = useStrings(homeStrings);
  const uiLanguage = useUiLanguage();
  const showToast = useToast();
  const { isEnabled, isSelected } = status;
  const completedCount = Number(isEnabled) + Number(isSelected);
  const isReady = completedCount === STEP_COUNT;
  const title = isReady ? strings.readyTitle : strings.setupTitle;

  function reportFailure(): void {
    showToast(strings.openFailed);
  }

  function selectKeyboard(): void {
    if (platform === 'ios') {
      // An iOS app cannot open the picker; the user switches from any keyboard.
      onFocusTestField();
    } else {
      inputMethod.showPicker().catch(reportFailure);
    }
  }

  return (
    <Card style={tw`gap-3 p-4`}>
      <View style={tw`flex-row items-center gap-2`}>
        <AppText role="heading" isBold style={tw`flex-1`}>
          {title}
        </AppText>
        <AppText variant="secondary">
          {strings.stepCount(
            formatNumber(completedCount, uiLanguage),
            formatNumber(STEP_COUNT, uiLanguage),
          )}
        </AppText>
      </View>
      <ProgressBar label={title} value={completedCount} maxValue={STEP_COUNT} />
      <SetupStep
        stepNumber={1}
        title={strings.enableTitle}
        hint={strings.enableHint[platform]}
        isDone={isEnabled}
      />
      {!isEnabled && (
        <Button
          label={strings.enableButton}
          onPress={() => inputMethod.openSystemSettings().catch(reportFailure)}
        />
      )}
      <SetupStep
        stepNumber={2}
        title={strings.selectTitle}
        hint={strings.selectHint[platform]}
        isDone={isSelected}
      />
      {!isSelected && (
        <Button
          label={strings.selectButton[platform]}
          isDisabled={!isEnabled}
          onPress={selectKeyboard}
        />
      )}
      {isReady && (
        <Button
          icon="school"
          label={strings.learnButton}
          onPress={() => navigation.navigate('Learn')}
        />
      )}
    </Card>
  );
}

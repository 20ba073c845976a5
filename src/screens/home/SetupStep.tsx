import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { IconTile } from '../../components/IconTile';
import { useTheme } from '../../context/ThemeContext';
import { useStrings, useUiLanguage } from '../../context/UiLanguageContext';
import { homeStrings } from '../../localization/homeStrings';
import { formatNumber } from '../../localization/numbers';

interface SetupStepProps {
  stepNumber: number;
  title: string;
  hint: string;
  isDone: boolean;
}

export function SetupStep({
  stepNumber,
  title,
  hint,
  isDone,
}: SetupStepProps): ReactElement {
  const { tw } = useTheme();
  const strings = useStrings(homeStrings);
  const uiLanguage = useUiLanguage();
  const detail = isDone ? strings.done : hint;
  return (
    <View
      accessible
      role="listitem"
      aria-label={`${title}: ${detail}`}
      style={tw`flex-row items-start gap-3`}
    >
      {isDone ? (
        <IconTile icon="checkmark" tone="success" />
      ) : (
        <View
          style={tw`min-w-10 min-h-10 items-center justify-center rounded-tile bg-primaryTint`}
        >
          <AppText isBold color="onPrimaryTint">
            {formatNumber(stepNumber, uiLanguage)}
          </AppText>
        </View>
      )}
      <View style={tw`flex-1`}>
        <AppText isBold>{title}</AppText>
        <AppText variant="secondary">{detail}</AppText>
      </View>
    </View>
  );
}

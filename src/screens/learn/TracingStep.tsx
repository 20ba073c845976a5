import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { useTheme } from '../../context/ThemeContext';
import { useStrings } from '../../context/UiLanguageContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsShortLandscape } from '../../hooks/useIsShortLandscape';
import { lessonStrings } from '../../localization/lessonStrings';
import { EMPTY_TRACING } from '../../services/lessons/tracing';
import { StepFooter } from './StepFooter';
import { StepTitle } from './StepTitle';
import { TracingCanvas } from './TracingCanvas';
import { useAutoPlay } from './useAutoPlay';
import { useGuardedPress } from './useGuardedPress';

const VERDICT_STYLES = {
  incomplete: {
    icon: 'brush',
    color: 'textSecondary',
    background: 'background',
  },
  offGlyph: {
    icon: 'refresh-circle',
    color: 'warning',
    background: 'warningTint',
  },
  passed: {
    icon: 'checkmark-circle',
    color: 'success',
    background: 'successTint',
  },
} as const;

const MAX_HINT_SCALE = 1.3;

interface TracingStepProps {
  character: string;
  onContinue: () => void;
}

export function TracingStep({
  character,
  onContinue,
}: TracingStepProps): ReactElement {
  const { tw } = useTheme();
  const strings = useStrings(lessonStrings);
  const isShortLandscape = useIsShortLandscape();
  const guardPress = useGuardedPress();
  const [tracing, setTracing] = useState(EMPTY_TRACING);
  const isPassed = tracing.verdict === 'passed';
  const { icon, color, background } = VERDICT_STYLES[tracing.verdict];
  useAutoPlay(isPassed ? character : '', isPassed);
  const hint = strings.traceVerdicts[tracing.verdict];
  useAnnouncement(tracing.verdict === 'incomplete' ? null : hint);

  const header = (
    <View style={tw`flex-row items-center pl-4 pr-2 pb-1`}>
      <View style={tw`flex-1`}>
        <StepTitle title={strings.traceTitle} />
      </View>
      <IconButton
        icon="refresh"
        label={strings.clear}
        color="primary"
        isDisabled={tracing.strokes.length === 0}
        onPress={() => setTracing(EMPTY_TRACING)}
      />
    </View>
  );
  const canvas = (
    <View style={tw`flex-1 pb-3`}>
      <TracingCanvas
        character={character}
        tracing={tracing}
        onUpdate={setTracing}
      />
    </View>
  );
  const footer = (
    <StepFooter background={background}>
      {/* A fixed height keeps the canvas still when the hint changes during a stroke. */}
      <View style={tw`flex-row items-center gap-2 h-14 -my-2`}>
        <Icon name={icon} size={26} color={color} />
        <AppText
          isBold={isPassed}
          size={isPassed ? 20 : 15}
          color={color}
          maxFontSizeMultiplier={MAX_HINT_SCALE}
          style={tw`flex-1`}
        >
          {hint}
        </AppText>
      </View>
      <Button
        variant={isPassed ? 'success' : 'tinted'}
        icon="arrow-forward"
        label={isPassed ? strings.continue : strings.skip}
        onPress={guardPress(onContinue)}
      />
    </StepFooter>
  );

  // In landscape a column would leave the canvas too small for a finger.
  return isShortLandscape ? (
    <View style={tw`flex-1 flex-row`}>
      {canvas}
      <View style={tw`flex-1 justify-between`}>
        {header}
        {footer}
      </View>
    </View>
  ) : (
    <>
      {header}
      {canvas}
      {footer}
    </>
  );
}

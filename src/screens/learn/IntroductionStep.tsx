import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { useStrings } from '../../context/UiLanguageContext';
import { lessonStrings } from '../../localization/lessonStrings';
import { getSymbol } from '../../services/lessons/course';
import type { Introduction } from '../../services/lessons/courseSchema';
import { ComparisonCard } from './ComparisonCard';
import { StepFooter } from './StepFooter';
import { SymbolCard } from './SymbolCard';
import { useGuardedPress } from './useGuardedPress';
import { WordCard } from './WordCard';

interface IntroductionStepProps {
  introduction: Introduction;
  onContinue: () => void;
}

function IntroductionCard({ type, text }: Introduction): ReactElement {
  const { badges } = useStrings(lessonStrings);
  switch (type) {
    case 'symbol': {
      const symbol = getSymbol(text);
      return <SymbolCard symbol={symbol} badge={badges[symbol.kind]} />;
    }
    case 'comparison':
      return <ComparisonCard letters={text} />;
    case 'finalSound':
    case 'word':
      return <WordCard text={text} isFinalSoundShown={type === 'finalSound'} />;
  }
}

export function IntroductionStep({
  introduction,
  onContinue,
}: IntroductionStepProps): ReactElement {
  const strings = useStrings(lessonStrings);
  const guardPress = useGuardedPress();
  return (
    <>
      <IntroductionCard {...introduction} />
      <StepFooter>
        <Button
          icon="arrow-forward"
          label={strings.continue}
          onPress={guardPress(onContinue)}
        />
      </StepFooter>
    </>
  );
}

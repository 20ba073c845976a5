import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { useTheme } from '../../context/ThemeContext';
import { useStrings } from '../../context/UiLanguageContext';
import { useCopyText } from '../../hooks/useCopyText';
import { createSearchKey } from '../../language/spelling';
import { dictionaryStrings } from '../../localization/dictionaryStrings';
import { clampValue } from '../../math/numbers';
import type { DictionaryEntry } from '../../services/dictionary/dictionaryEntry';

const MAX_HEADWORD_SIZE = 44;
const MIN_HEADWORD_SIZE = 20;
const MAX_HEADWORD_SCALE = 1.3;
/** Font size times letter count that fits one line of a 320 dp screen at the largest scale. */
const LINE_CAPACITY = 260;

/** Shrinks a long headword, which would otherwise break inside a word. */
function getHeadwordSize(headword: string): number {
  const letterCount = Math.max(
    ...headword.split(' ').map(word => createSearchKey(word).length),
  );
  const fittingSize = Math.floor(LINE_CAPACITY / letterCount);
  return clampValue(fittingSize, MIN_HEADWORD_SIZE, MAX_HEADWORD_SIZE);
}

export function HeadwordCard({
  entry,
}: {
  entry: DictionaryEntry;
}): ReactElement {
  const { tw } = useTheme();
  const strings = useStrings(dictionaryStrings);
  const copyText = useCopyText();

  return (
    <Card style={tw`p-5`}>
      <AppText
        role="heading"
        selectable
        isBold
        size={getHeadwordSize(entry.headword)}
        maxFontSizeMultiplier={MAX_HEADWORD_SCALE}
      >
        {entry.headword}
      </AppText>
      <View style={tw`flex-row flex-wrap items-center gap-x-3 gap-y-1 mb-4`}>
        <AppText size={18} color="textSecondary" style={tw`shrink`}>
          {entry.romanized}
        </AppText>
        {entry.pos !== '' && <Badge label={strings.partsOfSpeech[entry.pos]} />}
      </View>
      <Button
        variant="tinted"
        icon="copy-outline"
        label={strings.copyWord}
        onPress={() => copyText(entry.headword)}
      />
    </Card>
  );
}

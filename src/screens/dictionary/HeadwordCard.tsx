import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { useStrings } from '../../context/LocalizationContext';
import { usePlatform } from '../../context/PlatformContext';
import { useTheme } from '../../context/ThemeContext';
import { useToast } from '../../context/ToastContext';
import { commonStrings } from '../../localization/commonStrings';
import { dictionaryStrings } from '../../localization/dictionaryStrings';
import type { DictionaryEntry } from '../../services/dictionary/dictionaryEntry';

/** A longer headword does not fit a 320 dp screen at the large size. */
const MAX_LARGE_HEADWORD_LENGTH = 8;
const MAX_HEADWORD_SCALE = 1.3;

export function HeadwordCard({
  entry,
}: {
  entry: DictionaryEntry;
}): ReactElement {
  const { tw } = useTheme();
  const strings = useStrings(dictionaryStrings);
  const { copied } = useStrings(commonStrings);
  const { clipboard } = usePlatform();
  const showToast = useToast();

  function copyHeadword(): void {
    clipboard.copyText(entry.headword);
    showToast(copied);
  }

  return (
    <Card style={tw`p-5`}>
      <AppText
        role="heading"
        selectable
        isBold
        size={entry.headword.length > MAX_LARGE_HEADWORD_LENGTH ? 30 : 44}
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
        onPress={copyHeadword}
      />
    </Card>
  );
}

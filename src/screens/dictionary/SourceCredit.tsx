import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { useTheme } from '../../context/ThemeContext';
import { useStrings } from '../../context/UiLanguageContext';
import { dictionaryStrings } from '../../localization/dictionaryStrings';
import {
  SOURCE_NAMES,
  type SourceId,
} from '../../services/dictionary/dictionaryEntry';

export function SourceCredit({
  sourceIds,
}: {
  sourceIds: SourceId[];
}): ReactElement {
  const { tw } = useTheme();
  const strings = useStrings(dictionaryStrings);
  const sourceNames = sourceIds
    .filter(id => id !== 'model')
    .map(id => SOURCE_NAMES[id]);
  return (
    <View style={tw`gap-2 mt-4`}>
      {sourceNames.length > 0 && (
        <AppText variant="secondary">{`${strings.source}: ${sourceNames.join(
          ', ',
        )}`}</AppText>
      )}
      {sourceIds.includes('model') && (
        <AppText variant="secondary">{strings.modelLabelledNotice}</AppText>
      )}
    </View>
  );
}

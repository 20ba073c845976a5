import { Fragment, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionTitle } from '../../components/SectionTitle';
import { Touchable } from '../../components/Touchable';
import { useTheme } from '../../context/ThemeContext';
import { useStrings, useUiLanguage } from '../../context/UiLanguageContext';
import { VOWELS } from '../../language/olChiki';
import { courseStrings } from '../../localization/lessonStrings';
import { getCourse } from '../../services/lessons/course';
import {
  getLatinText,
  getSymbolName,
} from '../../services/lessons/symbolLabels';
import { CARD_SHADOW } from '../../styles/shadows';
import { Glyph } from './Glyph';
import type { LearnScreenProps } from './routes';

interface SymbolTileProps {
  text: string;
  onPress: () => void;
}

/** Five tiles fill a row, as in the traditional table. The vowel that heads each row is tinted. */
function SymbolTile({ text, onPress }: SymbolTileProps): ReactElement {
  const { tw } = useTheme();
  const isVowel = VOWELS.includes(text);
  return (
    <View style={tw`w-1/5 p-1`}>
      <Touchable
        aria-label={getSymbolName(text, useUiLanguage())}
        onPress={onPress}
        style={[
          tw`grow items-center py-1 rounded-tile bg-${
            isVowel ? 'primaryTint' : 'surface'
          }`,
          CARD_SHADOW,
        ]}
      >
        <Glyph
          text={text}
          size={28}
          maxSize={28}
          color={isVowel ? 'onPrimaryTint' : 'text'}
        />
        <AppText
          variant="secondary"
          color={isVowel ? 'onPrimaryTint' : 'textSecondary'}
          numberOfLines={1}
        >
          {getLatinText(text)}
        </AppText>
      </Touchable>
    </View>
  );
}

export function AlphabetChartScreen({
  navigation,
}: LearnScreenProps<'AlphabetChart'>): ReactElement {
  const { tw } = useTheme();
  const strings = useStrings(courseStrings);
  const { symbols } = getCourse();
  const kinds = [...new Set(symbols.map(({ kind }) => kind))];
  return (
    <Screen>
      <ScreenHeader title={strings.alphabetChart} onBack={navigation.goBack} />
      <ScrollView contentContainerStyle={tw`px-4 pb-4`}>
        <AppText color="textSecondary">{strings.chartHint}</AppText>
        {kinds.map(kind => (
          <Fragment key={kind}>
            <SectionTitle title={strings.sections[kind]} />
            <View style={tw`flex-row flex-wrap -m-1`}>
              {symbols.map(
                (symbol, symbolIndex) =>
                  symbol.kind === kind && (
                    <SymbolTile
                      key={symbol.id}
                      text={symbol.text}
                      onPress={() =>
                        navigation.navigate('Symbol', { symbolIndex })
                      }
                    />
                  ),
              )}
            </View>
          </Fragment>
        ))}
      </ScrollView>
    </Screen>
  );
}

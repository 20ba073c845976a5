import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useTheme } from '../../context/ThemeContext';
import { useStrings } from '../../context/UiLanguageContext';
import { courseStrings } from '../../localization/lessonStrings';
import { getCourse } from '../../services/lessons/course';
import type { LearnScreenProps } from './routes';
import { SymbolCard } from './SymbolCard';

/** One symbol of the alphabet chart, with arrows to its neighbours. */
export function SymbolScreen({
  route,
  navigation,
}: LearnScreenProps<'Symbol'>): ReactElement {
  const { tw } = useTheme();
  const strings = useStrings(courseStrings);
  const { symbols } = getCourse();
  const { symbolIndex } = route.params;
  const symbol = symbols[symbolIndex];
  return (
    <Screen>
      <ScreenHeader
        title={strings.sections[symbol.kind]}
        onBack={navigation.goBack}
      >
        <IconButton
          icon="chevron-back"
          label={strings.previous}
          color="primary"
          isDisabled={symbolIndex === 0}
          onPress={() => navigation.setParams({ symbolIndex: symbolIndex - 1 })}
        />
        <IconButton
          icon="chevron-forward"
          label={strings.next}
          color="primary"
          isDisabled={symbolIndex === symbols.length - 1}
          onPress={() => navigation.setParams({ symbolIndex: symbolIndex + 1 })}
        />
      </ScreenHeader>
      <View style={tw`flex-1 pb-4`}>
        <SymbolCard key={symbol.id} symbol={symbol} />
      </View>
    </Screen>
  );
}

import { useEffect, type ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { NoticeStrip } from '../../components/NoticeStrip';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionTitle } from '../../components/SectionTitle';
import { useTheme } from '../../context/ThemeContext';
import { useStrings } from '../../context/UiLanguageContext';
import { commonStrings } from '../../localization/commonStrings';
import { dictionaryStrings } from '../../localization/dictionaryStrings';
import { ExampleCard } from './ExampleCard';
import { HeadwordCard } from './HeadwordCard';
import type { DictionaryScreenProps } from './routes';
import { SenseList } from './SenseList';
import { SourceCredit } from './SourceCredit';
import { useRecentLookupService } from './useRecentLookupService';

export function EntryScreen({
  navigation,
  route,
  dictionary,
}: DictionaryScreenProps<'Entry'>): ReactElement {
  const { tw } = useTheme();
  const strings = useStrings(dictionaryStrings);
  const { tabs } = useStrings(commonStrings);
  const { addLookup } = useRecentLookupService();
  const [entry] = dictionary.getEntries([route.params.entryId]);

  useEffect(() => addLookup(entry.id), [addLookup, entry.id]);

  return (
    <Screen>
      <ScreenHeader title={tabs.Dictionary} onBack={navigation.goBack} />
      <ScrollView contentContainerStyle={tw`px-4 pt-1 pb-6`}>
        <HeadwordCard entry={entry} />
        {!entry.isSpellingConfirmed && (
          <NoticeStrip
            icon="help-circle-outline"
            message={strings.unconfirmedNotice}
            style={tw`mt-3`}
          />
        )}
        <SectionTitle title={strings.meanings} />
        <SenseList senses={entry.senses} />
        {entry.example !== null && (
          <>
            <SectionTitle title={strings.example} />
            <ExampleCard
              words={dictionary.glossPhrase(entry.example)}
              currentEntryId={entry.id}
              onOpenEntry={entryId => navigation.push('Entry', { entryId })}
            />
          </>
        )}
        {entry.variants.length > 0 && (
          <>
            <SectionTitle title={strings.variants} />
            <Card style={tw`px-4 py-3`}>
              <AppText size={18} selectable>
                {entry.variants.join(',  ')}
              </AppText>
            </Card>
          </>
        )}
        <SourceCredit sourceIds={entry.sourceIds} />
      </ScrollView>
    </Screen>
  );
}

import { useEffect, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { createServiceHook } from '../../context/PlatformContext';
import { useTheme } from '../../context/ThemeContext';
import { useStrings } from '../../context/UiLanguageContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useIsShortLandscape } from '../../hooks/useIsShortLandscape';
import { useObservable } from '../../hooks/useObservable';
import { voiceStrings } from '../../localization/voiceStrings';
import type { RootScreenProps } from '../../navigation/routes';
import { createDictationController } from '../../services/voice/dictationController';
import { LanguageChips } from './LanguageChips';
import { useDictationView } from './useDictationView';

const useDictationController = createServiceHook(platform => {
  if (!platform.dictation) {
    throw new Error('The Dictation route requires platform.dictation');
  }
  return createDictationController(platform.dictation, platform);
});

/** Records for the iOS keyboard, which has no microphone. */
export function DictationScreen({
  navigation,
  route,
}: RootScreenProps<'Dictation'>): ReactElement {
  const { tw } = useTheme();
  const strings = useStrings(voiceStrings);
  const controller = useDictationController();
  const state = useObservable(controller.state);
  const { icon, transcript, message, actions } = useDictationView(state);
  const isDone = state.result?.isWritten ?? false;
  const isCompact = useIsCompact();
  const isShortLandscape = useIsShortLandscape();

  // Each request from the keyboard brings new params, and starts a new recording.
  useEffect(() => {
    controller.start(route.params.language);
    return () => controller.performAction('cancel');
  }, [controller, route.params]);

  // While listening, the recognizer would transcribe the announcement.
  useAnnouncement(
    state.phase === 'listening' || state.phase === 'checking' ? null : message,
  );

  const chips = (
    <LanguageChips
      selectedLanguage={state.language}
      onSelect={controller.start}
    />
  );
  const card = (
    <Card style={tw`flex-1`}>
      <ScrollView
        contentContainerStyle={tw`grow items-center justify-center ${
          isCompact ? 'gap-1 px-4 py-2' : 'gap-4 p-6'
        }`}
      >
        <View
          style={tw`${
            isCompact ? 'p-1 rounded-[20px]' : 'p-3 rounded-[40px]'
          } border-4 border-${
            state.phase === 'listening' ? 'primary' : 'transparent'
          }`}
        >
          <IconTile
            icon={icon ?? 'mic'}
            tone={isDone ? 'success' : 'primary'}
            size={isCompact ? 40 : 80}
          />
        </View>
        {transcript !== '' && (
          <AppText
            selectable
            size={isCompact ? 18 : 22}
            style={tw`text-center`}
          >
            {transcript}
          </AppText>
        )}
        <AppText
          color={transcript === '' ? 'text' : 'textSecondary'}
          style={tw`text-center`}
        >
          {message}
        </AppText>
      </ScrollView>
    </Card>
  );
  const buttons = (
    <View style={tw`gap-2`}>
      {actions.map((name, index) => (
        <Button
          key={name}
          label={strings.actions[name]}
          variant={index === 0 && !isDone ? 'primary' : 'tinted'}
          onPress={() => controller.performAction(name)}
        />
      ))}
      {/* Back also cancels, so a short window has no third button. */}
      {!isDone && !(isCompact && actions.length > 1) && (
        <Button
          variant="plain"
          label={strings.actions.cancel}
          onPress={navigation.goBack}
        />
      )}
    </View>
  );

  return (
    <Screen hasBottomInset>
      <ScreenHeader title={strings.title} onBack={navigation.goBack} />
      {isShortLandscape ? (
        <View style={tw`flex-1 flex-row gap-4 px-4 pb-4`}>
          <View style={tw`flex-1`}>{card}</View>
          <View style={tw`flex-1 justify-between`}>
            {chips}
            {buttons}
          </View>
        </View>
      ) : (
        <View style={tw`flex-1 gap-3 px-4 pb-4`}>
          {chips}
          {card}
          {buttons}
        </View>
      )}
    </Screen>
  );
}

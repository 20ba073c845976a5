import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, ScrollView, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useStrings } from '../../context/LocalizationContext';
import { createServiceHook } from '../../context/PlatformContext';
import { useTheme } from '../../context/ThemeContext';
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

  // Each request from the keyboard brings new params, and starts a new recording.
  useEffect(() => {
    controller.start(route.params.language);
    return () => controller.performAction('cancel');
  }, [controller, route.params]);

  // While listening, the recognizer would transcribe the announcement.
  const announcement =
    state.phase === 'listening' || state.phase === 'checking' ? null : message;
  useEffect(() => {
    if (announcement) {
      AccessibilityInfo.announceForAccessibility(announcement);
    }
  }, [announcement]);

  return (
    <Screen hasBottomInset>
      <ScreenHeader title={strings.title} onBack={navigation.goBack} />
      <View style={tw`flex-1 gap-3 px-4 pb-4`}>
        <LanguageChips
          selectedLanguage={state.language}
          onSelect={controller.start}
        />
        <Card style={tw`flex-1`}>
          <ScrollView
            contentContainerStyle={tw`grow items-center justify-center gap-4 p-6`}
          >
            <View
              style={tw`p-3 rounded-[36px] border-4 border-${
                state.phase === 'listening' ? 'primary' : 'transparent'
              }`}
            >
              <IconTile
                icon={icon ?? 'mic'}
                tone={isDone ? 'success' : 'primary'}
                size={80}
              />
            </View>
            {transcript !== '' && (
              <AppText selectable size={22} style={tw`text-center`}>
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
        {actions.map((name, index) => (
          <Button
            key={name}
            label={strings.actions[name]}
            variant={index === 0 && !isDone ? 'primary' : 'tinted'}
            onPress={() => controller.performAction(name)}
          />
        ))}
        {!isDone && (
          <Button
            variant="plain"
            label={strings.actions.cancel}
            onPress={navigation.goBack}
          />
        )}
      </View>
    </Screen>
  );
}

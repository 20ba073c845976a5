import { useRef, type ComponentRef, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { AppTextInput } from '../../components/AppTextInput';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { LanguageSwitch } from '../../components/LanguageSwitch';
import { Screen } from '../../components/Screen';
import { useTheme } from '../../context/ThemeContext';
import { useStrings } from '../../context/UiLanguageContext';
import { useSetupStatus } from '../../hooks/useSetupStatus';
import { homeStrings } from '../../localization/homeStrings';
import { DictationButton } from './DictationButton';
import { GreetingBanner } from './GreetingBanner';
import { SetupCard } from './SetupCard';

const FIELD_MARGIN_DP = 12;

export function HomeScreen(): ReactElement {
  const { tw } = useTheme();
  const strings = useStrings(homeStrings);
  const status = useSetupStatus();
  const scrollView = useRef<ComponentRef<typeof ScrollView>>(null);
  const testField = useRef<ComponentRef<typeof AppTextInput>>(null);

  /** The system keyboard shortens the page, in landscape to little more than the field. */
  function revealFocusedField(): void {
    const content = scrollView.current?.getInnerViewRef();
    if (content && testField.current?.isFocused()) {
      testField.current.measureLayout(content, (_x, y) =>
        scrollView.current?.scrollTo({
          y: y - FIELD_MARGIN_DP,
          animated: false,
        }),
      );
    }
  }

  return (
    <Screen>
      <ScrollView
        ref={scrollView}
        keyboardShouldPersistTaps="handled"
        onLayout={revealFocusedField}
        onContentSizeChange={revealFocusedField}
        contentContainerStyle={tw`gap-3 px-4 py-3`}
      >
        <GreetingBanner />
        <Card style={tw`p-1`}>
          <LanguageSwitch />
        </Card>
        {status && (
          <SetupCard
            status={status}
            onFocusTestField={() => testField.current?.focus()}
          />
        )}
        <Card style={tw`gap-3 p-4`}>
          <AppText role="heading" isBold>
            {strings.testFieldTitle}
          </AppText>
          <AppTextInput
            ref={testField}
            multiline
            aria-label={strings.testFieldTitle}
            placeholder={strings.testFieldPlaceholder}
            textAlignVertical="top"
            style={tw`min-h-13 max-h-28 px-4 py-3 rounded-tile bg-surfaceMuted`}
          />
          <DictationButton />
        </Card>
        <View style={tw`flex-row items-center gap-3 px-2`}>
          <Icon name="shield-checkmark" size={20} color="success" />
          <AppText variant="secondary" style={tw`flex-1`}>
            {strings.privacy}
          </AppText>
        </View>
      </ScrollView>
    </Screen>
  );
}

import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../components/AppText';
import { Icon, type IconName } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { useTheme } from '../context/ThemeContext';
import { useStrings } from '../context/UiLanguageContext';
import { commonStrings } from '../localization/commonStrings';
import type { TabName } from './routes';

/** Five labels share the width, so they cannot grow as far as other text. */
const MAX_LABEL_SCALE = 1.2;

const TAB_ICONS = {
  Home: 'home',
  Dictionary: 'book',
  Notepad: 'document-text',
  Learn: 'school',
  Settings: 'settings',
} as const satisfies Record<TabName, IconName>;

interface TabBarProps {
  tabNames: TabName[];
  selectedIndex: number;
  onSelect: (index: number) => void;
}

export function TabBar({
  tabNames,
  selectedIndex,
  onSelect,
}: TabBarProps): ReactElement {
  const { tw } = useTheme();
  const { tabs } = useStrings(commonStrings);
  const { bottom, left, right } = useSafeAreaInsets();
  return (
    <View
      role="tablist"
      style={[
        tw`flex-row bg-surface border-t border-border`,
        { paddingBottom: bottom, paddingLeft: left, paddingRight: right },
      ]}
    >
      {tabNames.map((name, index) => {
        const isSelected = index === selectedIndex;
        const color = isSelected ? 'primary' : 'textSecondary';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-label={tabs[name]}
            aria-selected={isSelected}
            onPress={() => onSelect(index)}
            style={tw`flex-1 items-center gap-0.5 pt-2 pb-1.5`}
          >
            <View
              style={tw`w-14 h-8 items-center justify-center rounded-2xl bg-${
                isSelected ? 'primaryTint' : 'surface'
              }`}
            >
              <Icon
                name={
                  isSelected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`
                }
                size={22}
                color={color}
              />
            </View>
            <AppText
              aria-hidden
              adjustsFontSizeToFit
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_LABEL_SCALE}
              size={12}
              isBold={isSelected}
              color={color}
            >
              {tabs[name]}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

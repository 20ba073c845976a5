import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { useTheme } from '../context/ThemeContext';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import type { Tone } from './tones';

interface EmptyStateProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
}

/** Fills its parent with an icon and a sentence. `children` are the next actions. */
export function EmptyState({
  icon,
  title,
  message,
  tone,
  children,
}: EmptyStateProps): ReactElement {
  const { tw } = useTheme();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={tw`grow items-center justify-center gap-4 p-6`}
    >
      <IconTile icon={icon} tone={tone} size={80} />
      <View style={tw`gap-1`}>
        <AppText role="heading" variant="heading" style={tw`text-center`}>
          {title}
        </AppText>
        {message !== undefined && (
          <AppText color="textSecondary" style={tw`text-center`}>
            {message}
          </AppText>
        )}
      </View>
      {children}
    </ScrollView>
  );
}
